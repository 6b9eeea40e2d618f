import sharp from 'sharp';

/** What models with fixed sizes do to a photo that has another shape. */
export const RESHAPINGS = { stretches: 'fill', crops: 'cover', pads: 'contain' } as const;

export function reshape(photo: Buffer, fit: keyof sharp.FitEnum) {
  return sharp(photo).resize(900, 900, { fit }).jpeg().toBuffer();
}

/** The mean difference, 0 to 255, between two pictures that each fill a frame of the After's shape. */
export async function misalignment(before: Buffer, after: Buffer) {
  const { width, height } = await sharp(after).metadata();
  const [was, is] = await Promise.all(
    [before, after].map((picture) =>
      sharp(picture)
        .resize(width >> 2, height >> 2)
        .removeAlpha()
        .raw()
        .toBuffer(),
    ),
  );
  return was.reduce((sum, value, at) => sum + Math.abs(value - is[at]), 0) / was.length;
}
