import sharp from 'sharp';
import type * as Records from '@/services/records';
import { device, DOCUMENTS } from '../mocks/device';

export const PICTURES = `${DOCUMENTS}/pictures`;

export const storedFiles = () => device.filesUnder(PICTURES);
export const storedFile = (path: string) => device.files.get(`${PICTURES}/${path}`);
export const databaseFile = () => Buffer.from(device.databases.get('records.db')!());
export const setDatabaseFile = (content: Uint8Array) =>
  device.databases.set('records.db', () => Uint8Array.from(content));

export async function plainJpeg(colour: string, width = 240, height = 320) {
  const jpeg = await sharp({ create: { width, height, channels: 3, background: colour } })
    .jpeg()
    .toBuffer();
  return { base64: jpeg.toString('base64'), width, height };
}

/** Records a whole try-on. Those with the same `photo` start from the same picture. */
export async function addTryOn(
  records: typeof Records,
  id: string,
  { photo = 'grey', styleId = 'french-bob' } = {},
) {
  await records.beginGeneration({ id, styleId, colour: 'copper', before: await plainJpeg(photo) });
  await records.finishGeneration(id, { after: await plainJpeg('orange'), creditSource: 'free' });
}
