export async function getSetting(database, key, defaultValue = null) {
  const row = await database.getFirst('SELECT value FROM settings WHERE key = ?', [key]);
  return row ? JSON.parse(row.value) : defaultValue;
}

/** Stores any JSON `value`. */
export async function setSetting(database, key, value) {
  await database.run(
    `INSERT INTO settings (key, value) VALUES (?, ?)
     ON CONFLICT DO UPDATE SET value = excluded.value WHERE value != excluded.value`,
    [key, JSON.stringify(value)],
  );
}
