import { Router } from 'express';

import { sendError } from '../stack/httpServer';
import { createCataloguePdf, readProductPhoto } from './productFiles';

/** The photo and PDF routes, which have the same paths in the ERP contract and in the API. */
export function createFileRoutes(getErp) {
  const router = Router();

  router.get('/photos/:id', async (request, response) => {
    const photo = await readProductPhoto(getErp().store.getRow('products', request.params));
    if (!photo) return sendError(response, 404, 'not_found', 'The product has no photo.');
    return response.type('image/webp').send(photo);
  });

  router.get('/catalogue.pdf', async (request, response) => {
    if (getErp().getCatalogueVersion() === null) {
      return sendError(response, 404, 'not_found', 'There is no catalogue.');
    }
    return response.type('application/pdf').send(await createCataloguePdf(getErp()));
  });

  return router;
}
