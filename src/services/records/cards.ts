import { randomUUID } from 'expo-crypto';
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

export function saveCard(generationId: string, draft: CardDraft): Promise<void> {
  const { shape, avoid, styling, phrases, language } = draft;
  return change(async (db) => {
    await db.runAsync(
      `INSERT INTO order_cards (id, generation_id, shape, avoid, styling, phrases, language, updated_at)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?)
       ON CONFLICT (generation_id) DO UPDATE SET
         shape = excluded.shape, avoid = excluded.avoid, styling = excluded.styling,
         phrases = excluded.phrases, language = excluded.language, updated_at = excluded.updated_at`,
      [randomUUID(), generationId, shape, avoid, styling, JSON.stringify(phrases), language, Date.now()],
    );
  });
}

/** Keeps a saved card's PNG in place of any earlier one, and gives its path. */
export function saveCardPicture(generationId: string, png: string): Promise<string> {
  return change(async (db) => {
    const path = historyPath(`order-card-${generationId}.png`);
    await files.write(path, png);
    await db.runAsync('UPDATE order_cards SET exported_path = ? WHERE generation_id = ?', [
      path,
      generationId,
    ]);
    return path;
  });
}
