import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { CACHE, device } from './device';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' } as const;

type SaveOptions = { format?: 'jpeg' | 'png' };

/** Really resizes, and leaves its output in the cache as the real one does. */
export const ImageManipulator = {
  manipulate(uri: string) {
    const image = sharp(device.files.get(uri) ?? Buffer.from(uri.split(',')[1], 'base64'));
    return {
      resize(size: { width: number; height?: number }) {
        image.resize({ ...size, fit: size.height ? 'fill' : 'cover' });
        return this;
      },
      async renderAsync() {
        const { info } = await image.clone().raw().toBuffer({ resolveWithObject: true });
        const size = { width: info.width, height: info.height };
        async function saveAsync({ format = 'jpeg' }: SaveOptions) {
          const saved = `${CACHE}/ImageManipulator/${randomUUID()}.${format}`;
          const content = await image.toFormat(format).toBuffer();
          device.step();
          device.files.set(saved, content);
          return { ...size, uri: saved };
        }
        return { ...size, saveAsync };
      },
    };
  },
};
