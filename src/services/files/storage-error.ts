import { AppError } from '@/types/failure';

/** As Android, a browser and SQLite word it. */
const NO_ROOM = /ENOSPC|QuotaExceededError|disk is full/;
const DAMAGED_DATABASE = /file is not a database|disk image is malformed/;

/** Names the cause of a failed read or write, as far as the user can do something about it. */
export function storageError(cause: unknown): AppError {
  if (cause instanceof AppError) return cause;
  if (NO_ROOM.test(String(cause))) return new AppError({ kind: 'diskFull' }, { cause });
  if (DAMAGED_DATABASE.test(String(cause))) return new AppError({ kind: 'damagedRecords' }, { cause });
  return new AppError({ kind: 'storageUnavailable' }, { cause });
}
