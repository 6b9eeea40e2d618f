/** What the stand-ins for files, SQLite and the photo library keep, and the faults that they can have. */
class Device {
  files = new Map<string, Buffer>();
  folders = new Set<string>();
  /** Each database's file, as of its last commit. */
  databases = new Map<string, () => Uint8Array>();
  photoLibrary: Buffer[] = [];
  allowsSaving = true;
  isFull = false;
  /** The writes that the app has left before it is killed. None after that has any effect. */
  stepsLeft = Infinity;

  get wasKilled() {
    return this.stepsLeft < 0;
  }

  step() {
    if (--this.stepsLeft < 0) throw new Error('The app was killed');
  }

  /** The paths of all files under a folder's address, relative to it. */
  filesUnder(folder: string) {
    return [...this.files.keys()]
      .filter((uri) => uri.startsWith(`${folder}/`))
      .map((uri) => uri.slice(folder.length + 1))
      .sort();
  }

  reset() {
    Object.assign(this, new Device());
  }
}

export const DOCUMENTS = 'file:///documents';
export const CACHE = 'file:///cache';

// It outlives jest.resetModules(), as a phone outlives a launch of the app.
const globals = globalThis as { device?: Device };
export const device = (globals.device ??= new Device());
