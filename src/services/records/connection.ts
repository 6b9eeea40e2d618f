import type { SQLiteDatabase } from 'expo-sqlite';
import { storageError } from '@/services/files';

type Work<T> = (db: SQLiteDatabase) => Promise<T>;

const listeners = new Set<() => void>();
let connection: Promise<SQLiteDatabase> | undefined;
let lastTurn: Promise<unknown> = Promise.resolve();

/** Remembers a connection unless it fails, so that the next use tries again. */
function hold(opening: Promise<SQLiteDatabase>): Promise<SQLiteDatabase> {
  connection = opening;
  opening.catch(() => {
    if (connection === opening) connection = undefined;
  });
  return opening;
}

function connect(): Promise<SQLiteDatabase> {
  return connection ?? hold(import('./database').then(({ openDatabase }) => openDatabase()));
}

/** Swaps a damaged database for an empty one. */
export function replaceDatabase(): Promise<unknown> {
  const closed = connection?.then((db) => db.closeAsync()).catch(() => undefined);
  return hold(
    Promise.all([import('./database'), closed]).then(([{ openEmptyDatabase }]) => openEmptyDatabase()),
  );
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
