import { createDemoCompany, LOGINS, TEST_TODAY } from '../../dev/fixtures';
import { openApiSession } from '../../dev/stack';
import { startMemoryProvider, startStackProvider } from '../../dev/stack/backendProviders';
import { sendValidatedRequest } from './validatedRequest';

const PAGE_ROWS = 1000;

const START_PROVIDER = {
  'in-memory API': (company) =>
    startMemoryProvider({ company, pageRows: PAGE_ROWS, replyDelayMs: 0 }),
  'real server': (company) =>
    startStackProvider({ company, withFiles: true, env: { SYNC_PAGE_ROWS: String(PAGE_ROWS) } }),
};

export const BACKEND_NAMES = Object.keys(START_PROVIDER);

/** Registers the hooks that give each test of a describe block a backend in its initial state. */
export function setUpBackend(backendName) {
  let provider;
  const context = {
    company: createDemoCompany({ today: TEST_TODAY, historyMonths: 2 }),
    request: (path, options) => sendValidatedRequest(`${context.apiUrl}${path}`, options),
    signIn: (login = LOGINS.marta) => openApiSession(context.apiUrl, login, sendValidatedRequest),
  };

  beforeAll(async () => {
    provider = await START_PROVIDER[backendName](context.company);
  });
  beforeEach(async () => {
    Object.assign(context, await provider.acquireBackend());
  });
  afterEach(() => provider?.releaseBackend());
  afterAll(() => provider?.stop());
  return context;
}
