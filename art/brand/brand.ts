import sharp, { type Sharp } from 'sharp';
import { projectFile, save } from '../book/files';
import { lettering } from './lettering';
import { emblemSvg, type Emblem } from './mark';

/** Android may mask an adaptive icon down to a circle 61% as wide as the picture. */
const ADAPTIVE: Emblem = { size: 1024, ground: 'clear', fill: 0.46 };

export const EMBLEMS: Record<string, Emblem> = {
  icon: { size: 1024, ground: 'square', fill: 0.7 },
  'adaptive-foreground': ADAPTIVE,
  'adaptive-monochrome': ADAPTIVE,
  splash: { size: 768, ground: 'disc', fill: 0.66 },
  favicon: { size: 48, ground: 'disc', fill: 0.76 },
  mark: { size: 96, ground: 'disc', fill: 0.7 },
};

/** The mark and the name on a white pill, which reads on light and dark pages alike. */
async function wordmark(): Promise<Sharp> {
  const disc = 200;
  const margin = 40;
  const name = await lettering('Forelock', 160);
  const letters = await sharp(name).metadata();
  const height = disc + 2 * margin;
  const width = disc + letters.width + 4 * margin;
  const pill = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" rx="${height / 2}" fill="white"/>
  </svg>`;
  return sharp(Buffer.from(pill)).composite([
    { input: emblemSvg({ ...EMBLEMS.mark, size: disc }), left: margin, top: margin },
    { input: name, left: disc + 2 * margin, top: Math.round((height - letters.height) / 2) },
  ]);
}

export async function writeBrand(): Promise<void> {
  for (const [name, emblem] of Object.entries(EMBLEMS)) {
    const picture = sharp(emblemSvg(emblem));
    // The App Store refuses an icon that has an alpha channel.
    if (emblem.ground === 'square') picture.removeAlpha();
    await save(
      projectFile(`assets/brand/${name}.png`),
      await picture.png({ compressionLevel: 9 }).toBuffer(),
    );
  }
  await save(projectFile('docs/images/wordmark.png'), await (await wordmark()).png().toBuffer());
}
