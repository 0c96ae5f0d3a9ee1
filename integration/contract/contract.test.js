import { describeAuthentication } from './authentication';
import { BACKEND_NAMES, setUpBackend } from './backends';
import { describeDownload } from './download';
import { describeOnlineRoutes } from './onlineRoutes';
import { describeUpload } from './upload';

// One file runs all the parts, so the real server starts only once.
describe.each(BACKEND_NAMES)('%s', (backendName) => {
  const backend = setUpBackend(backendName);

  describe('authentication', () => describeAuthentication(backend));
  describe('download', () => describeDownload(backend));
  describe('upload', () => describeUpload(backend));
  describe('online routes', () => describeOnlineRoutes(backend));
});
