import { DatabaseSync } from 'node:sqlite';

/**
 * Implements the used subset of expo-sqlite's asynchronous interface over node:sqlite.
 * iOS binds every number as REAL; Android binds whole numbers as INTEGER.
 */
export async function openNodeDatabase(path = ':memory:', { platform = process.env.EXPO_OS } = {}) {
  const connection = new DatabaseSync(path, { enableForeignKeyConstraints: false });

  function convertValue(value) {
    const isInteger =
      typeof value === 'boolean' || (platform !== 'ios' && Number.isSafeInteger(value));
    return isInteger ? BigInt(value) : (value ?? null);
  }

  function convertParameters(parameters = []) {
    if (Array.isArray(parameters)) return parameters.map(convertValue);
    const entries = Object.entries(parameters).map(([name, value]) => [name, convertValue(value)]);
    return [Object.fromEntries(entries)];
  }

  function prepareStatement(sql) {
    const statement = connection.prepare(sql);
    // As in expo-sqlite, a name needs its prefix and an unused name is ignored.
    statement.setAllowBareNamedParameters(false);
    statement.setAllowUnknownNamedParameters(true);
    return statement;
  }

  return {
    execAsync: async (sql) => connection.exec(sql),
    async runAsync(sql, parameters) {
      const result = prepareStatement(sql).run(...convertParameters(parameters));
      return { changes: result.changes, lastInsertRowId: result.lastInsertRowid };
    },
    // Rows are copied because node:sqlite returns objects without a prototype, from another realm.
    getAllAsync: async (sql, parameters) =>
      Array.from(prepareStatement(sql).all(...convertParameters(parameters)), (row) => ({
        ...row,
      })),
    closeAsync: async () => connection.close(),
  };
}
