import { toByteArray } from 'base64-js';
import { files } from '@/services/files';
import type { Jpeg } from '@/types/jpeg';
import { jpegSize } from './jpeg-segments';

const PATH = 'remembered/photo.jpg';

/** Never rejects: a try-on goes ahead without this convenience, and reports a full disk itself. */
export async function keepLastPhoto(base64: string): Promise<void> {
  await files.write(PATH, base64).catch(() => undefined);
}

/** The photo that was last confirmed, byte for byte, or null if it is gone or cannot be read. */
export async function loadLastPhoto(): Promise<Jpeg | null> {
  const base64 = await files.read(PATH).catch(() => null);
  if (!base64) return null;
  const size = jpegSize(toByteArray(base64));
  return size ? { ...size, base64 } : null;
}

export function forgetLastPhoto(): Promise<void> {
  return files.remove(PATH);
}
