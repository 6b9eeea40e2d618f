import { randomUUID } from 'expo-crypto';
import type { SQLiteDatabase } from 'expo-sqlite';
import { files } from '@/services/files';
import type { CardDraft } from '@/types/order-card';
import { change, inTurn } from './connection';
import { historyPath } from './history-files';

type Row = Omit<CardDraft, 'phrases'> & { phrases: string };

/** Waits its turn, so that an editor opened again at once finds the last keystroke. */
export function findCard(generationId: string): Promise<CardDraft | null> {
  return inTurn(async (db) => {
    const row = await db.getFirstAsync<Row>(
      'SELECT shape, avoid, styling, phrases, language FROM order_cards WHERE generation_id = ?',
      [generationId],
    );
    return row && { ...row, phrases: JSON.parse(row.phrases) as CardDraft['phrases'] };
  });
}

async function putCard(
  db: SQLiteDatabase,
  generationId: string,
  draft: CardDraft,
  path: string | null,
): Promise<void> {
  const { shape, avoid, styling, phrases, language } = draft;
  await db.runAsync(
    `INSERT INTO order_cards
       (id, generation_id, shape, avoid, styling, phrases, language, exported_path, updated_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (generation_id) DO UPDATE SET
       shape = excluded.shape, avoid = excluded.avoid, styling = excluded.styling,
       phrases = excluded.phrases, language = excluded.language, updated_at = excluded.updated_at,
       exported_path = coalesce(excluded.exported_path, exported_path)`,
    [randomUUID(), generationId, shape, avoid, styling, JSON.stringify(phrases), language, path, Date.now()],
  );
}

export function saveCard(generationId: string, draft: CardDraft): Promise<void> {
  return change((db) => putCard(db, generationId, draft, null));
}

/** Keeps the card's PNG with its Generation, in place of any earlier one, and gives its path. */
export function saveExportedCard(generationId: string, draft: CardDraft, png: string): Promise<string> {
  return change(async (db) => {
    const path = historyPath(`order-card-${generationId}.png`);
    await files.write(path, png);
    await putCard(db, generationId, draft, path);
    return path;
  });
}
