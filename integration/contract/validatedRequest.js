import { readFileSync } from 'node:fs';
import path from 'node:path';

import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import { parse } from 'yaml';

import { sendRequest } from '../../dev/stack/apiSession';
import { SERVER_DIRECTORY } from '../../dev/stack/paths';

const document = parse(readFileSync(path.join(SERVER_DIRECTORY, 'openapi.yaml'), 'utf8'));
const ajv = addFormats(new Ajv({ strict: false, formats: { decimal: /^-?\d+\.\d+$/ } }));
ajv.addSchema({ components: document.components }, 'openapi');

function findOperation(method, pathname) {
  const template = Object.keys(document.paths).find((candidate) =>
    new RegExp(`^${candidate.replace(/{\w+}/g, '[^/]+')}$`).test(pathname),
  );
  return document.paths[template]?.[method.toLowerCase()];
}

/** `sendRequest` that throws unless server/openapi.yaml describes the status and the body. */
export async function sendValidatedRequest(url, options = {}) {
  const response = await sendRequest(url, options);
  const method = options.method ?? (options.json === undefined ? 'GET' : 'POST');
  const { pathname } = new URL(url);
  const label = `${method} ${pathname} answered ${response.status}`;

  const description = findOperation(method, pathname)?.responses[response.status];
  if (!description) throw new Error(`${label}, which openapi.yaml does not describe.`);
  const schema = description.content?.['application/json']?.schema;
  if (schema && !ajv.validate(`openapi${schema.$ref}`, response.body)) {
    throw new Error(`${label} with an invalid body: ${ajv.errorsText()}`);
  }
  return response;
}
