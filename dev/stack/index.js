export { openApiSession } from './apiSession';
export { queryDatabase } from './databases';
export { findFreePort } from './httpServer';
export { startStack } from './startStack';
