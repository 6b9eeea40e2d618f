// Stands in for expo-image-manipulator on real pixels. Like Android's, it turns transparency black in a
// JPEG, and like iOS's, it writes Exif of its own.
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { CACHE, device } from './device';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' } as const;

/** The images and contexts that still hold native memory. */
export const unreleased = new Set<object>();

type Pixels = Awaited<ReturnType<typeof pixelsOf>>;

const pixelsOf = (image: sharp.Sharp) =>
  image.toColourspace('srgb').ensureAlpha().raw().toBuffer({ resolveWithObject: true });
const imageOf = ({ data, info: { width, height } }: Pixels) =>
  sharp(data, { raw: { width, height, channels: 4 } });

/** Phones read BMP and sharp does not. Read backwards, a 24-bit one is an RGB picture in a mirror. */
function fromBmp(file: Buffer) {
  const width = file.readInt32LE(18);
  const height = file.readInt32LE(22);
  const body = file.subarray(file.readUInt32LE(10));
  const rows = Array.from({ length: height }, (_, row) =>
    body.subarray((row * body.length) / height).subarray(0, width * 3),
  );
  return sharp(Buffer.concat(rows).reverse(), { raw: { width, height, channels: 3 } }).flop();
}

async function load(uri: string) {
  const file = device.files.get(uri) ?? Buffer.from(uri.split(',')[1], 'base64');
  return pixelsOf(file.toString('latin1', 0, 2) === 'BM' ? fromBmp(file) : sharp(file).autoOrient());
}

class NativeObject {
  constructor() {
    unreleased.add(this);
  }

  release() {
    unreleased.delete(this);
  }
}

class ImageRef extends NativeObject {
  width: number;
  height: number;

  constructor(private held: Pixels) {
    super();
    this.width = held.info.width;
    this.height = held.info.height;
  }

  get pixels() {
    if (!unreleased.has(this)) throw new Error('The image was used after its release');
    return this.held;
  }

  async saveAsync({ format = 'jpeg' }: { format?: 'jpeg' | 'png' }) {
    const image = imageOf(this.pixels);
    const encoded =
      format === 'png'
        ? image.png()
        : image
            .flatten()
            .withExif({ IFD0: { Software: 'ImageIO' } })
            .jpeg();
    const content = await encoded.toBuffer();
    const uri = `${CACHE}/ImageManipulator/${randomUUID()}.${format}`;
    device.step();
    if (device.isFull) throw new Error('write failed: ENOSPC (No space left on device)');
    device.files.set(uri, content);
    return { width: this.width, height: this.height, uri };
  }
}

class Context extends NativeObject {
  constructor(private pixels: Promise<Pixels>) {
    super();
  }

  crop({ originX, originY, width, height }: Record<string, number>) {
    return this.apply((image) => image.extract({ left: originX, top: originY, width, height }));
  }

  resize(size: { width: number; height?: number }) {
    return this.apply((image) => image.resize({ ...size, fit: size.height ? 'fill' : 'cover' }));
  }

  async renderAsync() {
    return new ImageRef(await this.pixels);
  }

  private apply(step: (image: sharp.Sharp) => sharp.Sharp) {
    this.pixels = this.pixels.then((pixels) => pixelsOf(step(imageOf(pixels))));
    return this;
  }
}

export const ImageManipulator = {
  manipulate: (source: string | ImageRef) =>
    new Context(typeof source === 'string' ? load(source) : Promise.resolve(source.pixels)),
};
