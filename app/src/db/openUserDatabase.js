import { createDatabase } from './connection';
import { migrateDatabase } from './migrate';
import { createViews } from './views';

// `synchronous = FULL`: a saved order must also survive a power loss.
const CONNECTION_PRAGMAS = `
  PRAGMA page_size = 16384;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA journal_size_limit = 8000000;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -16000;`;

/** 64-bit FNV-1a. File names must be short and free of URL characters. */
function hashText(text) {
  let hash = 0xcbf29ce484222325n;
  for (const character of text) {
    hash = BigInt.asUintN(64, (hash ^ BigInt(character.codePointAt(0))) * 0x100000001b3n);
  }
  return hash.toString(16);
}

export function createDatabaseName({ apiBaseUrl, userId }) {
  return `routebook-${hashText(`${apiBaseUrl.replace(/\/+$/, '')} ${userId}`)}.db`;
}

/** Opens and migrates the database file of one user on one server. */
export async function openUserDatabase({ openDatabase, apiBaseUrl, userId, clock }) {
  const connection = await openDatabase(createDatabaseName({ apiBaseUrl, userId }));
  const database = createDatabase(connection, clock);
  try {
    await database.execute(CONNECTION_PRAGMAS);
    await migrateDatabase(database);
    await createViews(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
