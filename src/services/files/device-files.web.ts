import { fromByteArray, toByteArray } from 'base64-js';
import { type FileStore, pathInside, ROOT_FOLDER } from './file-store';
import { storageError } from './storage-error';

type Place = { folder: FileSystemDirectoryHandle; name: string };

async function folderAt(names: string[], create = false): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of [ROOT_FOLDER, ...names]) folder = await folder.getDirectoryHandle(name, { create });
  return folder;
}

async function placeOf(path: string, create = false): Promise<Place> {
  const names = path.split('/');
  return { folder: await folderAt(names.slice(0, -1), create), name: names[names.length - 1] };
}

async function unlessMissing<T>(work: () => Promise<T>): Promise<T | null> {
  try {
    return await work();
  } catch (cause) {
    if (cause instanceof DOMException && cause.name === 'NotFoundError') return null;
    throw storageError(cause);
  }
}

async function bytesIn(entry: FileSystemDirectoryHandle | FileSystemFileHandle): Promise<number> {
  if (entry.kind === 'file') return (await unlessMissing(() => entry.getFile()))?.size ?? 0;
  const sizes = await Promise.all((await Array.fromAsync(entry.values())).map(bytesIn));
  return sizes.reduce((sum, size) => sum + size, 0);
}

/** The browser's private file system stands in for the documents folder. */
export const files: FileStore = {
  async write(path, base64) {
    try {
      const { folder, name } = await placeOf(path, true);
      const stream = await (await folder.getFileHandle(name, { create: true })).createWritable();
      await stream.write(toByteArray(base64) as Uint8Array<ArrayBuffer>);
      await stream.close();
    } catch (cause) {
      throw storageError(cause);
    }
  },

  read: (path) =>
    unlessMissing(async () => {
      const { folder, name } = await placeOf(path);
      const file = await (await folder.getFileHandle(name)).getFile();
      // A new file stays empty until its first write has finished.
      return file.size === 0 ? null : fromByteArray(new Uint8Array(await file.arrayBuffer()));
    }),

  // An object URL would keep a deleted photo readable until someone revoked it.
  async uri(path) {
    const base64 = await files.read(path);
    return base64 && `data:image/${path.endsWith('.png') ? 'png' : 'jpeg'};base64,${base64}`;
  },

  async remove(path) {
    await unlessMissing(async () => {
      const { folder, name } = await placeOf(path);
      await folder.removeEntry(name, { recursive: true });
    });
  },

  async list(path) {
    const names = await unlessMissing(async () => {
      const folder = await folderAt(path.split('/').filter(Boolean));
      return Array.fromAsync(folder.keys());
    });
    return (names ?? []).map((name) => pathInside(path, name));
  },

  bytesUsed: async () => (await unlessMissing(async () => bytesIn(await folderAt([])))) ?? 0,

  // A browser's picker and image views keep no copies on disk.
  clearCaches: () => Promise.resolve(),
};
