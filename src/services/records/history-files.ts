import type { SQLiteDatabase } from 'expo-sqlite';
import { files } from '@/services/files';

/** A file is written here before the row that names it, and removed after it. */
export const HISTORY_FOLDER = 'history';

export const historyPath = (name: string): string => `${HISTORY_FOLDER}/${name}`;

/** Removes the files that no row names. A photo that several rows share goes with the last of them. */
export async function sweepFiles(db: SQLiteDatabase): Promise<void> {
  const rows = await db.getAllAsync<{ path: string | null }>(
    `SELECT before_path AS path FROM generations
     UNION SELECT after_path FROM generations
     UNION SELECT thumbnail_path FROM generations
     UNION SELECT exported_path FROM order_cards`,
  );
  const inUse = new Set(rows.map((row) => row.path));
  for (const path of await files.list(HISTORY_FOLDER)) {
    if (!inUse.has(path)) await files.remove(path);
  }
}
