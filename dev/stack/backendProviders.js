import { TEST_TODAY } from '../fixtures';
import { startMemoryApi } from '../memory-api/startMemoryApi';
import { createShiftedClock } from './clock';
import { startStack } from './startStack';

// A provider lends one backend at a time, always in its initial state.

export async function startMemoryProvider(options) {
  let backend;
  return {
    async acquireBackend() {
      backend = await startMemoryApi({ getNow: createShiftedClock(TEST_TODAY).getNow, ...options });
      return backend;
    },
    releaseBackend: () => backend.stop(),
    async stop() {},
  };
}

export async function startStackProvider(options) {
  const stack = await startStack(options);
  const initialSnapshotId = await stack.saveDatabase();
  return {
    acquireBackend: async () => stack,
    releaseBackend: () => stack.reset(initialSnapshotId),
    stop: stack.stop,
  };
}
