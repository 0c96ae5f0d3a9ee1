/**
 * @typedef {object} Database
 * @property {(sql: string, parameters?: unknown[] | object) => Promise<object[]>} getAll
 * @property {(sql: string, parameters?: unknown[] | object) => Promise<object | null>} getFirst
 * @property {(sql: string, parameters?: unknown[] | object) => Promise<{ changes: number }>} run
 * @property {(sql: string) => Promise<void>} execute Runs several statements without parameters.
 * @property {(work: (transaction: Database) => Promise<unknown>, options?: { isSilent?: boolean })
 *   => Promise<unknown>} transaction Inside `work`, use only its argument: the outer object waits
 *   for the transaction to end. `isSilent` commits without notifying subscribers.
 * @property {{ now: () => Date }} clock The source of the timestamps that writes store.
 */

function createTransaction({ connection, clock, onChange }) {
  const transaction = {
    clock,
    getAll: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    getFirst: async (sql, parameters) => (await transaction.getAll(sql, parameters))[0] ?? null,
    async run(sql, parameters = []) {
      const result = await connection.runAsync(sql, parameters);
      if (result.changes > 0) onChange();
      return result;
    },
    execute: (sql) => connection.execAsync(sql),
    transaction: (work) => work(transaction),
  };
  return transaction;
}

/**
 * Serializes all access to an expo-sqlite connection. Its own transaction helpers let statements
 * of other callers run inside an open transaction.
 */
export function createDatabase(connection, clock) {
  const listeners = new Set();
  const reader = createTransaction({ connection, clock, onChange() {} });
  let queueTail = Promise.resolve();

  function enqueue(task) {
    const result = queueTail.then(task);
    queueTail = result.catch(() => {});
    return result;
  }

  async function runAtomically(work, onChange) {
    await connection.execAsync('BEGIN IMMEDIATE');
    try {
      const result = await work(createTransaction({ connection, clock, onChange }));
      await connection.execAsync('COMMIT');
      return result;
    } catch (error) {
      // After some errors, such as a full disk, SQLite has rolled back and ROLLBACK itself fails.
      await connection.execAsync('ROLLBACK').catch(() => {});
      throw error;
    }
  }

  function notifySubscribers() {
    [...listeners].forEach((listener) => listener());
  }

  async function transaction(work, { isSilent = false } = {}) {
    let hasChanges = false;
    const result = await enqueue(() => runAtomically(work, () => (hasChanges = true)));
    if (hasChanges && !isSilent) notifySubscribers();
    return result;
  }

  return {
    clock,
    getAll: (sql, parameters) => enqueue(() => reader.getAll(sql, parameters)),
    getFirst: (sql, parameters) => enqueue(() => reader.getFirst(sql, parameters)),
    run: (sql, parameters) => transaction((writer) => writer.run(sql, parameters)),
    execute: (sql) => enqueue(() => reader.execute(sql)),
    transaction,
    notifySubscribers,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => enqueue(() => connection.closeAsync()),
  };
}
