import type { Sharp } from 'sharp';

const BEST_QUALITY = 76;
/** Below this, strands turn to smears. */
const WORST_QUALITY = 46;
const QUALITY_STEP = 5;

/**
 * Encodes pictures as WebP, at the best quality at which they weigh at most `target` bytes together.
 * Those that cannot, such as tight coils, come out heavier rather than spoilt.
 */
export async function encodeNear(
  target: number,
  pictures: readonly Sharp[],
  quality = BEST_QUALITY,
): Promise<Buffer[]> {
  const files = await Promise.all(
    pictures.map((picture) => picture.clone().webp({ quality, effort: 6, smartSubsample: true }).toBuffer()),
  );
  const fits = files.reduce((bytes, file) => bytes + file.length, 0) <= target;
  return fits || quality <= WORST_QUALITY ? files : encodeNear(target, pictures, quality - QUALITY_STEP);
}
