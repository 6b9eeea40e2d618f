import { createRequire } from 'node:module';
import sharp from 'sharp';
import { INK } from './mark';

const FIGTREE = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf',
);

/** A line of Figtree Bold as a PNG, trimmed to its ink. `size` is in pixels. */
export function lettering(words: string, size: number): Promise<Buffer> {
  const text = `<span foreground="${INK}" letter_spacing="${-16 * size}">${words}</span>`;
  return sharp({ text: { text, font: `Figtree Bold ${size}`, fontfile: FIGTREE, dpi: 72, rgba: true } })
    .png()
    .toBuffer();
}
