import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { AppError } from '@/types/failure';
import { type FileStore, pathInside, ROOT_FOLDER, SCRATCH_FOLDER } from './file-store';
import { storageError } from './storage-error';

/** Bundled fonts and weights that Expo has unpacked into the cache, and expects to stay there. */
const UNPACKED_ASSET = /^ExponentAsset-/;

const fileAt = (path: string): File => new File(Paths.document, ROOT_FOLDER, path);
const folderAt = (path: string): Directory => new Directory(Paths.document, ROOT_FOLDER, path);

function withFolder(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const files: FileStore = {
  async write(path, base64) {
    try {
      const draft = withFolder(fileAt(pathInside(SCRATCH_FOLDER, 'draft')));
      draft.write(base64, { encoding: 'base64' });
      draft.moveSync(withFolder(fileAt(path)), { overwrite: true });
    } catch (cause) {
      // iOS words its errors in the user's language, so ask the disk instead.
      const isFull = Paths.availableDiskSpace < base64.length;
      throw isFull ? new AppError({ kind: 'diskFull' }, { cause }) : storageError(cause);
    }
  },

  async read(path) {
    const file = fileAt(path);
    return file.exists ? file.base64() : null;
  },

  async uri(path) {
    const file = fileAt(path);
    return file.exists ? file.uri : null;
  },

  async remove(path) {
    [fileAt(path), folderAt(path)].find((entry) => entry.exists)?.delete();
  },

  async list(path) {
    const folder = folderAt(path);
    return folder.exists ? folder.list().map((entry) => pathInside(path, entry.name)) : [];
  },

  async bytesUsed() {
    const root = folderAt('');
    return root.exists ? (root.size ?? 0) : 0;
  },

  async clearCaches() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    for (const entry of Paths.cache.list()) {
      try {
        if (!UNPACKED_ASSET.test(entry.name)) entry.delete();
      } catch {
        // The system keeps folders of its own here, which an app may not remove.
      }
    }
  },
};
