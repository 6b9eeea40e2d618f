import type { SQLiteDatabase } from 'expo-sqlite';
import { storageError } from '@/services/files';

type Work<T> = (db: SQLiteDatabase) => Promise<T>;

const listeners = new Set<() => void>();
let connection: Promise<SQLiteDatabase> | undefined;
let lastTurn: Promise<unknown> = Promise.resolve();

function connect(): Promise<SQLiteDatabase> {
  connection ??= import('./database')
    .then(({ openDatabase }) => openDatabase())
    .catch((error: unknown) => {
      connection = undefined;
      throw error;
    });
  return connection;
}

export async function read<T>(work: Work<T>): Promise<T> {
  try {
    return await work(await connect());
  } catch (cause) {
    throw storageError(cause);
  }
}

/** Runs after all earlier turns, so that a sweep never meets a file whose row is still to come. */
export function inTurn<T>(work: Work<T>): Promise<T> {
  const turn = lastTurn.then(() => read(work));
  lastTurn = turn.catch(() => undefined);
  return turn;
}

/** Takes a turn, then tells the screens, also when it failed half-way. */
export function change<T>(work: Work<T>): Promise<T> {
  return inTurn(work).finally(() => listeners.forEach((listener) => listener()));
}

export function onRecordsChanged(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
