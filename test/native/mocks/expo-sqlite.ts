import initSqlJs, { type BindParams } from 'sql.js';
import { device } from './device';

/** Real SQLite, behind the part of expo-sqlite's API that the app uses. */
export async function openDatabaseAsync(name: string) {
  const { Database } = await initSqlJs();
  const db = new Database(device.databases.get(name)?.());
  let inTransaction = false;

  function committedFile() {
    if (inTransaction) db.run('ROLLBACK');
    inTransaction = false;
    return db.export();
  }

  async function getAllAsync<Row>(sql: string, params?: BindParams) {
    const statement = db.prepare(sql, params);
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    statement.free();
    return rows;
  }

  function beforeWrite() {
    device.step();
    if (device.isFull) throw new Error('Error code 13: database or disk is full');
  }

  return {
    getAllAsync,
    getFirstAsync: async <Row>(sql: string, params?: BindParams) =>
      (await getAllAsync<Row>(sql, params))[0] ?? null,
    async runAsync(sql: string, params?: BindParams) {
      beforeWrite();
      return { changes: db.run(sql, params).getRowsModified() };
    },
    async execAsync(sql: string) {
      for (const statement of db.iterateStatements(sql)) {
        device.step();
        statement.step();
        const keyword = /^\s*(BEGIN|COMMIT)/.exec(statement.getSQL())?.[1];
        if (keyword) inTransaction = keyword === 'BEGIN';
        device.databases.set(name, committedFile);
      }
    },
    async closeAsync() {},
  };
}

export async function deleteDatabaseAsync(name: string) {
  device.step();
  device.databases.delete(name);
}
