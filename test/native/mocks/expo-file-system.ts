import { CACHE, device, DOCUMENTS } from './device';

const parentOf = (uri: string) => uri.slice(0, uri.lastIndexOf('/'));

class Entry {
  uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = parts
      .map((part) => (typeof part === 'string' ? part : part.uri))
      .filter(Boolean)
      .join('/');
  }

  get name() {
    return this.uri.slice(parentOf(this.uri).length + 1);
  }

  get parentDirectory() {
    return new Directory(parentOf(this.uri));
  }
}

export class File extends Entry {
  private get content() {
    const content = device.files.get(this.uri);
    if (!content) throw new Error(`No such file: ${this.uri}`);
    return content;
  }

  get exists() {
    return device.files.has(this.uri);
  }

  get size() {
    return this.exists ? this.content.length : 0;
  }

  async base64() {
    return this.content.toString('base64');
  }

  async bytes() {
    return new Uint8Array(this.content);
  }

  /** In two steps, since a real write can be cut off half-way. */
  write(text: string, { encoding }: { encoding?: 'base64' } = {}) {
    if (!this.parentDirectory.exists) throw new Error(`No folder for ${this.uri}`);
    const content = Buffer.from(text, encoding);
    device.step();
    device.files.set(this.uri, content.subarray(0, content.length / 2));
    if (device.isFull) throw new Error('ボリュームの空き領域が不足しています');
    device.step();
    device.files.set(this.uri, content);
  }

  moveSync(target: File, { overwrite = false } = {}) {
    if (!target.parentDirectory.exists) throw new Error(`No folder for ${target.uri}`);
    if (target.exists && !overwrite) throw new Error(`${target.uri} exists`);
    const { content } = this;
    this.delete();
    device.files.set(target.uri, content);
    this.uri = target.uri;
  }

  delete() {
    device.step();
    if (!device.files.delete(this.uri)) throw new Error(`No such file: ${this.uri}`);
  }
}

export class Directory extends Entry {
  private get allFiles() {
    return device.filesUnder(this.uri).map((path) => new File(this, path));
  }

  get exists() {
    return [DOCUMENTS, CACHE].includes(this.uri) || device.folders.has(this.uri) || this.allFiles.length > 0;
  }

  get size() {
    return this.allFiles.reduce((sum, file) => sum + file.size, 0);
  }

  create() {
    for (let folder = new Directory(this); !folder.exists; folder = folder.parentDirectory) {
      device.folders.add(folder.uri);
    }
  }

  list() {
    const names = new Set(device.filesUnder(this.uri).map((path) => path.split('/')[0]));
    return [...names].map((name) =>
      new File(this, name).exists ? new File(this, name) : new Directory(this, name),
    );
  }

  delete() {
    this.allFiles.forEach((file) => file.delete());
    device.folders.delete(this.uri);
  }
}

export const Paths = {
  document: new Directory(DOCUMENTS),
  cache: new Directory(CACHE),
  get availableDiskSpace() {
    return device.isFull ? 0 : 2 ** 33;
  },
};
