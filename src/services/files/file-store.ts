/** The app's folder inside the device's documents. scripts/no-icloud-backup.cjs names it too. */
export const ROOT_FOLDER = 'pictures';

/** Holds a file while it is written, and a picture on its way to the photo library or the share sheet. */
export const SCRATCH_FOLDER = 'scratch';

/**
 * Files that stay on the device. Paths are relative, since iOS moves the app's folder at each update,
 * and contents are base64, as pictures travel to and from the server.
 */
export interface FileStore {
  /** Replaces the file whole or not at all. */
  write(path: string, base64: string): Promise<void>;
  /** Null when the file is missing. */
  read(path: string): Promise<string | null>;
  /** An address that an image view can show, or null when the file is missing. */
  uri(path: string): Promise<string | null>;
  /** Removes a file, or a folder with all it holds. A missing one is no error. */
  remove(path: string): Promise<void>;
  /** The paths of the files and folders directly inside a folder; '' is the top one. */
  list(folder: string): Promise<string[]>;
  bytesUsed(): Promise<number>;
  /** Drops the copies that the picker, the image editor and image views leave behind. */
  clearCaches(): Promise<void>;
}

export function pathInside(folder: string, name: string): string {
  return folder === '' ? name : `${folder}/${name}`;
}
