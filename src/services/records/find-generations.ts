import { files } from '@/services/files';
import type { Generation, PendingGeneration } from '@/types/generation';
import { inTurn, read } from './connection';

type Row = Omit<Generation, 'hasCard'> & { hasCard: 0 | 1 };

const REQUEST_COLUMNS = 'id, style_id AS styleId, colour, created_at AS createdAt';
const IN_HISTORY = `FROM generations WHERE status = 'done' AND discarded = 0`;
const SELECT_HISTORY = `
  SELECT ${REQUEST_COLUMNS}, before_path AS beforePath, after_path AS afterPath,
    thumbnail_path AS thumbnailPath, width, height, credit_source AS creditSource,
    EXISTS (
      SELECT 1 FROM order_cards
      WHERE generation_id = generations.id AND (exported_path NOT NULL OR shape || avoid || styling <> '')
    ) AS hasCard
  ${IN_HISTORY}`;

const fromRow = (row: Row): Generation => ({ ...row, hasCard: row.hasCard === 1 });

/** The newest entries of History. */
export async function listGenerations(limit: number): Promise<Generation[]> {
  const sql = `${SELECT_HISTORY} ORDER BY created_at DESC, rowid DESC LIMIT ?`;
  return (await read((db) => db.getAllAsync<Row>(sql, [limit]))).map(fromRow);
}

export async function findGeneration(id: string): Promise<Generation | null> {
  const row = await read((db) => db.getFirstAsync<Row>(`${SELECT_HISTORY} AND id = ?`, [id]));
  return row && fromRow(row);
}

/** The entries in History, and the size of all the app's pictures. */
export function measureStorage(): Promise<{ generations: number; bytes: number }> {
  return inTurn(async (db) => {
    const row = await db.getFirstAsync<{ count: number }>(`SELECT count(*) AS count ${IN_HISTORY}`);
    return { generations: row?.count ?? 0, bytes: await files.bytesUsed() };
  });
}

/** Oldest first. A try-on that is under way right now is among them. */
export function pendingGenerations(): Promise<PendingGeneration[]> {
  const sql = `SELECT ${REQUEST_COLUMNS} FROM generations WHERE status = 'pending' ORDER BY created_at`;
  return inTurn((db) => db.getAllAsync<PendingGeneration>(sql));
}
