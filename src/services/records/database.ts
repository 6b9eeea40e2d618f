import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { AppError } from '@/types/failure';
import { FORMAT_VERSION, MIGRATIONS } from './migrations';
import { claimSoleAccess } from './sole-access';

const DATABASE_NAME = 'records.db';

async function migrate(db: SQLiteDatabase): Promise<void> {
  const row = await db.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  const found = row?.user_version ?? 0;
  if (found > FORMAT_VERSION) throw new AppError({ kind: 'newerRecords' });

  for (let version = found; version < FORMAT_VERSION; version++) {
    await db.execAsync(`BEGIN; ${MIGRATIONS[version]} PRAGMA user_version = ${version + 1}; COMMIT;`);
  }
}

export async function openDatabase(): Promise<SQLiteDatabase> {
  await claimSoleAccess();
  const db = await openDatabaseAsync(DATABASE_NAME);
  try {
    await migrate(db);
    // Without secure_delete, a deleted card's text would linger in the file's free pages.
    await db.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;');
    return db;
  } catch (error) {
    await db.closeAsync();
    throw error;
  }
}

export async function openEmptyDatabase(): Promise<SQLiteDatabase> {
  await deleteDatabaseAsync(DATABASE_NAME);
  return openDatabase();
}
