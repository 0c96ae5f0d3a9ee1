import syncedTables from './001_syncedTables';
import customers from './002_customers';
import orderDrafts from './003_orderDrafts';
import reports from './004_reports';
import collections from './005_collections';

/** SQL scripts in order. `PRAGMA user_version` holds how many a database has run. */
export const MIGRATIONS = [syncedTables, customers, orderDrafts, reports, collections];
