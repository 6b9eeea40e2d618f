// Expo gives no access to an image's pixels, so they come out through PNG and go back in through BMP.
import UPNG from '@pdf-lib/upng';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { RgbaImage } from '../../face-check/types';
import { toBmp } from './bmp';
import { encode, releasing, render, renderRegion } from './native-image';

/** A PNG is decoded in one go, so small strips keep the JavaScript thread answering. */
const PIXELS_PER_STRIP = 16_384;
const OPAQUE = 255;
const WHITE = 255;

export interface PixelsOnWhite extends RgbaImage {
  wasTransparent: boolean;
}

export async function pixelsOnWhite(image: ImageRef): Promise<PixelsOnWhite> {
  const { width, height } = image;
  const rgba = new Uint8Array(width * height * 4);
  const rowsPerStrip = Math.ceil(PIXELS_PER_STRIP / width);
  let wasTransparent = false;
  for (let y = 0; y < height; y += rowsPerStrip) {
    const region = { x: 0, y, width, height: Math.min(rowsPerStrip, height - y) };
    const png = await releasing(await renderRegion(image, region, region), (strip) =>
      encode(strip, SaveFormat.PNG),
    );
    const [decoded] = UPNG.toRGBA8(UPNG.decode(png.slice().buffer));
    const strip = new Uint8Array(decoded);
    if (layOnWhite(strip)) wasTransparent = true;
    rgba.set(strip, y * width * 4);
  }
  return { width, height, rgba, wasTransparent };
}

export async function imageOf(pixels: RgbaImage): Promise<ImageRef> {
  const file = new File(Paths.cache, `${randomUUID()}.bmp`);
  try {
    file.write(toBmp(pixels));
    return await render(ImageManipulator.manipulate(file.uri));
  } finally {
    if (file.exists) file.delete();
  }
}

/** Returns whether any white shows through. */
function layOnWhite(rgba: Uint8Array): boolean {
  let showsThrough = false;
  for (let alphaAt = 3; alphaAt < rgba.length; alphaAt += 4) {
    if (rgba[alphaAt] === OPAQUE) continue;
    const cover = rgba[alphaAt] / OPAQUE;
    for (let at = alphaAt - 3; at < alphaAt; at++) rgba[at] = WHITE - (WHITE - rgba[at]) * cover;
    showsThrough = true;
  }
  return showsThrough;
}
