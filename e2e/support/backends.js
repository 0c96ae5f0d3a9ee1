import { createDemoCompany, TEST_TODAY } from '../../dev/fixtures';
import { startMemoryApi } from '../../dev/memory-api/startMemoryApi';
import { startStack } from '../../dev/stack';
import { createShiftedClock } from '../../dev/stack/clock';

function createMemoryProvider(company) {
  return {
    async useBackend(callback) {
      const { getNow } = createShiftedClock(TEST_TODAY);
      const backend = await startMemoryApi({ company, getNow });
      await callback(backend);
      await backend.stop();
    },
    async stop() {},
  };
}

async function createStackProvider(company) {
  const env = { CORS_ALLOWED_ORIGINS: new URL(process.env.E2E_PREVIEW_URL).origin };
  const stack = await startStack({ company, withWorker: true, env });
  const initialSnapshotId = await stack.saveDatabase();
  return {
    async useBackend(callback) {
      await callback(stack);
      await stack.reset(initialSnapshotId);
    },
    stop: stack.stop,
  };
}

/** Lends each test of a worker a backend in its initial state, starting one per set of options. */
export function createBackendPool() {
  const createProvider =
    process.env.E2E_BACKEND === 'memory' ? createMemoryProvider : createStackProvider;
  const providers = new Map();

  return {
    async useBackend(companyOptions, callback) {
      const key = JSON.stringify(companyOptions);
      if (!providers.has(key)) {
        const company = createDemoCompany({ today: TEST_TODAY, ...companyOptions });
        providers.set(key, await createProvider(company));
      }
      await providers.get(key).useBackend(callback);
    },
    stop: () => Promise.all([...providers.values()].map((provider) => provider.stop())),
  };
}
