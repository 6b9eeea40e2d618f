import { eraseFilesOutside, files, SCRATCH_FOLDER } from '@/services/files';
import { failureOf } from '@/types/failure';
import { change, inTurn, replaceDatabase } from './connection';
import { HISTORY_FOLDER, sweepFiles } from './history-files';

const AMONG_IDS = 'id IN (SELECT value FROM json_each(?))';

function setDiscarded(ids: string[], discarded: boolean): Promise<void> {
  return change(async (db) => {
    const sql = `UPDATE generations SET discarded = ? WHERE status = 'done' AND ${AMONG_IDS}`;
    await db.runAsync(sql, [Number(discarded), JSON.stringify(ids)]);
  });
}

/** Takes entries out of History. They can be restored until they are purged, at the next launch at latest. */
export const discardGenerations = (ids: string[]): Promise<void> => setDiscarded(ids, true);
export const restoreGenerations = (ids: string[]): Promise<void> => setDiscarded(ids, false);

/** Deletes discarded entries for good, with their cards and files. */
export function purgeGenerations(ids: string[]): Promise<void> {
  return change(async (db) => {
    await db.runAsync(`DELETE FROM generations WHERE discarded AND ${AMONG_IDS}`, [JSON.stringify(ids)]);
    await sweepFiles(db);
    await files.remove(SCRATCH_FOLDER);
  });
}

/**
 * Finishes whatever the last run was killed in. Call it once a launch. It never rejects: where the
 * records cannot be opened it touches nothing, and the screens that need them say why.
 */
export function tidyRecords(): Promise<void> {
  return inTurn(async (db) => {
    await db.runAsync(`DELETE FROM generations WHERE status = 'done' AND discarded = 1`);
    await files.remove(SCRATCH_FOLDER);
    await sweepFiles(db);
  }).catch(() => undefined);
}

function eraseRecords(): Promise<void> {
  return change(async (db) => {
    // No sweep would remove these, so they go first: once History is empty, no photo can stay behind.
    await eraseFilesOutside(HISTORY_FOLDER);
    await db.runAsync(`UPDATE generations SET before_path = NULL WHERE status = 'pending'`);
    await db.runAsync(`DELETE FROM generations WHERE status <> 'pending'`);
    await sweepFiles(db);
  });
}

/**
 * Deletes all history, cards, photos and caches, and replaces a damaged database. A pending try-on keeps
 * its row, without the photo, since a credit may depend on it.
 */
export async function deleteEverything(): Promise<void> {
  try {
    await eraseRecords();
  } catch (error) {
    const { kind } = failureOf(error);
    if (kind === 'damagedRecords') await replaceDatabase();
    // SQLite needs room even to delete, so on a full disk the pictures go before their rows.
    else if (kind === 'diskFull') await files.remove(HISTORY_FOLDER);
    else throw error;
    await eraseRecords();
  }
}
