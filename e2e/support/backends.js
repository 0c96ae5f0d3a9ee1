import { createDemoCompany, TEST_TODAY } from '../../dev/fixtures';
import { startMemoryProvider, startStackProvider } from '../../dev/stack/backendProviders';

function startProvider(companyOptions) {
  const company = createDemoCompany({ today: TEST_TODAY, ...companyOptions });
  if (process.env.E2E_BACKEND === 'memory') return startMemoryProvider({ company });
  const env = { CORS_ALLOWED_ORIGINS: new URL(process.env.E2E_PREVIEW_URL).origin };
  return startStackProvider({ company, withWorker: true, env });
}

/** Lends each test of a worker a backend, starting one provider per set of company options. */
export function createBackendPool() {
  const providers = new Map();

  return {
    async lendBackend(companyOptions, callback) {
      const key = JSON.stringify(companyOptions);
      if (!providers.has(key)) providers.set(key, await startProvider(companyOptions));
      const provider = providers.get(key);
      await callback(await provider.acquireBackend());
      await provider.releaseBackend();
    },
    stop: () => Promise.all([...providers.values()].map((provider) => provider.stop())),
  };
}
