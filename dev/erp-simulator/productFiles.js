import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { PageSizes, PDFDocument, rgb, StandardFonts } from 'pdf-lib';

const PHOTO_DIRECTORY = path.resolve(
  __dirname,
  '../../node_modules/@lobehub/fluent-emoji-3d/assets',
);

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const MARGIN = 48;
const HEADER_HEIGHT = 110;
const ROW_HEIGHT = 20;
const ROWS_PER_PAGE = 32;
const FONT_SIZE = 10;
const BRAND_COLOUR = rgb(0.14, 0.25, 0.71);
const STRIPE_COLOUR = rgb(0.95, 0.96, 0.98);
const WHITE = rgb(1, 1, 1);

/** Returns the WebP picture that `photoVersion` names, or null for a product without one. */
export async function readProductPhoto(product) {
  if (!product?.photoVersion) return null;
  return readFile(path.join(PHOTO_DIRECTORY, `${path.basename(product.photoVersion)}.webp`));
}

function drawPage({ page, fonts, company, title, products }) {
  const top = PAGE_HEIGHT - HEADER_HEIGHT;
  const drawText = (text, options) =>
    page.drawText(text, { x: MARGIN, font: fonts.regular, size: FONT_SIZE, ...options });
  page.drawRectangle({ y: top, width: PAGE_WIDTH, height: HEADER_HEIGHT, color: BRAND_COLOUR });
  drawText(title, { y: top + 50, font: fonts.bold, size: 26, color: WHITE });
  drawText(`${company.name} · List prices in ${company.currency}, before tax`, {
    y: top + 28,
    color: WHITE,
  });
  products.forEach((product, index) => {
    const y = top - 40 - index * ROW_HEIGHT;
    if (index % 2 === 0) {
      const size = { width: PAGE_WIDTH - 2 * MARGIN + 16, height: ROW_HEIGHT };
      page.drawRectangle({ x: MARGIN - 8, y: y - 6, ...size, color: STRIPE_COLOUR });
    }
    const price = Number(product.price).toFixed(2);
    const priceWidth = fonts.bold.widthOfTextAtSize(price, FONT_SIZE);
    drawText(product.code, { y });
    drawText(product.name, { x: MARGIN + 60, y });
    drawText(product.packaging ?? '', { x: MARGIN + 340, y });
    drawText(price, { x: PAGE_WIDTH - MARGIN - priceWidth, y, font: fonts.bold });
  });
}

/** Renders the active products as a price list, each product group on its own pages. */
export async function createCataloguePdf({ company, store }) {
  const document = await PDFDocument.create({ updateMetadata: false });
  document.setTitle(`${company.name} catalogue`);
  const fonts = {
    regular: await document.embedFont(StandardFonts.Helvetica),
    bold: await document.embedFont(StandardFonts.HelveticaBold),
  };
  const activeProducts = store.listRows('products').filter(({ isActive }) => isActive);
  for (const group of store.listRows('productGroups')) {
    const groupProducts = activeProducts.filter(({ groupId }) => groupId === group.id);
    for (let offset = 0; offset < groupProducts.length; offset += ROWS_PER_PAGE) {
      const products = groupProducts.slice(offset, offset + ROWS_PER_PAGE);
      const page = document.addPage(PageSizes.A4);
      drawPage({ page, fonts, company, title: group.name, products });
    }
  }
  return Buffer.from(await document.save());
}
