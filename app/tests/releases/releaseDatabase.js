import path from 'node:path';

import { openUserDatabase } from '../../src/db/openUserDatabase';
import { TEST_NOW } from '../support/downloadPages';
import { openNodeDatabase } from '../support/openNodeDatabase';

/** Opens the test user's file in `directory`, under the name that the app gives it. */
export function openReleaseDatabase(directory) {
  return openUserDatabase({
    openDatabase: (name) => openNodeDatabase(path.join(directory, name)),
    apiBaseUrl: 'https://routebook.test',
    userId: 'user-1',
    clock: { now: () => TEST_NOW },
  });
}
