import type { Sharp } from 'sharp';

const BEST_QUALITY = 78;
const WORST_QUALITY = 36;
const QUALITY_STEP = 6;

/** Encodes pictures as WebP, at the best quality at which they fit in `budget` bytes together. */
export async function encodeWithin(budget: number, pictures: readonly Sharp[]): Promise<Buffer[]> {
  for (let quality = BEST_QUALITY; quality >= WORST_QUALITY; quality -= QUALITY_STEP) {
    const files = await Promise.all(
      pictures.map((picture) =>
        picture.clone().webp({ quality, effort: 5, smartSubsample: true }).toBuffer(),
      ),
    );
    if (files.reduce((bytes, file) => bytes + file.length, 0) <= budget) return files;
  }
  throw new Error(`The pictures do not fit in ${budget} bytes. Choose a plainer print or motif.`);
}
