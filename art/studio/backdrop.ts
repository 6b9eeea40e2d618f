import sharp, { type Sharp } from 'sharp';
import type { Layer } from '../scene/layer';
import { blend, mix } from '../scene/maths';
import { parseColour, toDisplay, toLinear, type Hex } from '../sitter/colour';
import { blurPlane, samplePlane } from '../sitter/maths/plane';
import { MOTIFS, type Motif } from './motifs';

const WALLS = {
  blush: '#f4cdcb',
  rose: '#eebfcd',
  coral: '#f9c3ac',
  peach: '#f8d8bd',
  sand: '#e9dac2',
  champagne: '#ecd9ac',
  butter: '#f6e1a0',
  lime: '#dde7ab',
  sage: '#cbdabf',
  mint: '#bfe3d3',
  aqua: '#b4dfe0',
  sky: '#c2dbef',
  steel: '#c5cfd9',
  periwinkle: '#c9cef0',
  lilac: '#dbcaec',
  mauve: '#dfc6d5',
  stone: '#dad6cf',
  ivory: '#eae5de',
} satisfies Record<string, Hex>;

export type Wall = keyof typeof WALLS;

export interface Backdrop {
  wall: Wall;
  motif: Motif;
}

/** The wall is this tall in the motifs' units, with their origin this far from its top. */
const WALL_HEIGHT = 400;
const ORIGIN_Y = 160;
/** In a landscape picture, where the motif is centred and where it has faded out for a title. */
const GROUP_CENTRE = 0.69;
const TITLE_EDGE = 0.38;
const SHADOW_STRENGTH = 0.5;
/** The wall is slightly out of focus, which sets the hair off and saves bytes. */
const DEFOCUS = 0.002;

const shaded = (channel: number): number => 0.9 * channel * Math.sqrt(channel);
const css = (colour: readonly number[]): string =>
  `rgb(${colour.map((channel) => Math.round(255 * channel)).join()})`;

function wallSvg({ wall, motif }: Backdrop, width: number, height: number): string {
  const colour = parseColour(WALLS[wall]);
  const inks = {
    light: css(blend(colour, [1, 0.99, 0.97], 0.5)),
    deep: css(colour.map((channel) => 0.97 * channel ** 1.7)),
  };
  const landscape = width > height;
  const zoom = height / WALL_HEIGHT;
  const originX = width * (landscape ? GROUP_CENTRE : 0.5);
  const titleWash = `<linearGradient id="wash">
      <stop offset="${TITLE_EDGE}" stop-color="${inks.light}"/>
      <stop offset="${GROUP_CENTRE}" stop-color="${inks.light}" stop-opacity="0"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#wash)"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="${WALLS[wall]}"/>
    <g transform="translate(${originX} ${ORIGIN_Y * zoom}) scale(${zoom})">${MOTIFS[motif](inks)}</g>
    ${landscape ? titleWash : ''}
  </svg>`;
}

/** Stands a subject before a painted wall, on which it casts a soft shadow. */
export async function onBackdrop({ width, height, rgba }: Layer, backdrop: Backdrop): Promise<Sharp> {
  const pixels = await sharp(Buffer.from(wallSvg(backdrop, width, height)))
    .removeAlpha()
    .blur(Math.max(height * DEFOCUS, 0.3))
    .raw()
    .toBuffer();
  const silhouette = new Float32Array(width * height).map((_, pixel) => rgba[pixel * 4 + 3]);
  blurPlane(silhouette, width, Math.ceil(height * 0.017));
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const pixel = row * width + column;
      const shadow =
        SHADOW_STRENGTH * samplePlane(silhouette, width, column - height * 0.032, row - height * 0.028);
      const clear = 1 - rgba[pixel * 4 + 3];
      for (let channel = 0; channel < 3; channel++) {
        const paint = pixels[pixel * 3 + channel] / 255;
        const behind = toLinear(mix(paint, shaded(paint), shadow));
        pixels[pixel * 3 + channel] = Math.round(255 * toDisplay(rgba[pixel * 4 + channel] + clear * behind));
      }
    }
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}
