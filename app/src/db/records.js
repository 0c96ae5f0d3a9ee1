import { listColumns, toWireRow } from './columns';
import { RECORD_KINDS } from './recordKinds';

/**
 * Returns the wire-shaped record as the user last saved it, with its `status` and the flags
 * `isEditable`, `isEffective`, `wasSent` and `hasConflict`. Returns null for an unknown `id` and
 * for a deleted remark or visit.
 */
export async function getRecord(database, { kind, id }) {
  const { name, table } = RECORD_KINDS[kind];
  const row = await database.getFirst(`SELECT * FROM ${name} WHERE id = ?`, [id]);
  if (!row) return null;
  return {
    ...toWireRow(row, await listColumns(database, table)),
    isEditable: row.isEditable === 1,
    isEffective: row.isEffective === 1,
    wasSent: row.wasSent === 1,
    hasConflict: row.hasConflict === 1,
  };
}
