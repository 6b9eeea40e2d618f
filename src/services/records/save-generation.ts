import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { files } from '@/services/files';
import { resizePicture } from '@/services/files/resize-picture';
import type { Generation, PendingGeneration } from '@/types/generation';
import type { Jpeg } from '@/types/jpeg';
import { change, inTurn } from './connection';
import { historyPath, sweepFiles } from './history-files';

/** A History row's picture at three pixels a point. */
const THUMBNAIL_WIDTH = 192;

type Request = Omit<PendingGeneration, 'createdAt'> & { before: Jpeg };
type Outcome = Pick<Generation, 'creditSource'> & { after: Jpeg };

/** Notes a try-on before it is sent, so that an app killed on the way knows to settle up. */
export function beginGeneration({ id, styleId, colour, before }: Request): Promise<void> {
  return inTurn(async (db) => {
    // Named by its content, so that tries of one photo share a file. Writing it again mends a damaged
    // copy, and finds a full disk before a credit is spent.
    const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, before.base64);
    const beforePath = historyPath(`before-${digest}.jpg`);
    await files.write(beforePath, before.base64);
    await db.runAsync(
      `INSERT INTO generations (id, style_id, colour, created_at, status, before_path)
       VALUES (?, ?, ?, ?, 'pending', ?)`,
      [id, styleId, colour, Date.now(), beforePath],
    );
  });
}

async function writeThumbnail(id: string, after: Jpeg): Promise<string> {
  const path = historyPath(`thumbnail-${id}.jpg`);
  const size = { width: THUMBNAIL_WIDTH, height: Math.round((THUMBNAIL_WIDTH * after.height) / after.width) };
  await files.write(path, await resizePicture(after.base64, { ...size, format: 'jpg' }));
  return path;
}

/** Puts the picture into History. If this fails, the try-on is still pending. */
export function finishGeneration(id: string, { after, creditSource }: Outcome): Promise<void> {
  return change(async (db) => {
    const afterPath = historyPath(`after-${id}.jpg`);
    await files.write(afterPath, after.base64);
    // A picture that cost a credit is not given up for want of a thumbnail.
    const thumbnailPath = await writeThumbnail(id, after).catch(() => afterPath);
    const { changes } = await db.runAsync(
      `UPDATE generations
       SET status = 'done', credit_source = ?, after_path = ?, thumbnail_path = ?, width = ?, height = ?
       WHERE id = ? AND status = 'pending' AND before_path NOT NULL`,
      [creditSource, afterPath, thumbnailPath, after.width, after.height, id],
    );
    if (changes === 0) {
      await sweepFiles(db);
      throw new Error('The try-on was settled, or its photo deleted, before its picture arrived');
    }
  });
}

/** Closes a try-on that is settled with the server and brought no picture. */
export function failGeneration(id: string, errorCode: string): Promise<void> {
  return inTurn(async (db) => {
    await db.runAsync(
      `UPDATE generations SET status = 'failed', error_code = ?, before_path = NULL
       WHERE id = ? AND status = 'pending'`,
      [errorCode, id],
    );
    await sweepFiles(db);
  });
}
