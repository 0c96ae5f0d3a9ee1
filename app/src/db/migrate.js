import { discardStagedDownload } from './download/staging';
import { MIGRATIONS } from './migrations';

/** Runs the migrations that `database` lacks, all or none. */
export function migrateDatabase(database, migrations = MIGRATIONS) {
  return database.transaction(async (transaction) => {
    const { user_version: version } = await transaction.getFirst('PRAGMA user_version');
    if (version > migrations.length) {
      throw new Error(`Database version ${version} exceeds supported version ${migrations.length}`);
    }
    if (version === migrations.length) return;

    for (const script of migrations.slice(version)) await transaction.execute(script);
    // Staging tables have the columns of the previous schema.
    await discardStagedDownload(transaction);
    await transaction.execute(`PRAGMA user_version = ${migrations.length}`);
  });
}
