import { files } from './device-files';

const listeners = new Set<() => void>();

/** Tells whoever holds a photo in memory that the user has deleted everything. */
export function onFilesErased(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Removes every cache, and every file outside one folder. */
export async function eraseFilesOutside(folder: string): Promise<void> {
  for (const path of await files.list('')) {
    if (path !== folder) await files.remove(path);
  }
  await files.clearCaches();
  listeners.forEach((listener) => listener());
}
