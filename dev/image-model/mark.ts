import type { OverlayOptions } from 'sharp';

/** Pen strokes on a baseline at 0, and how far each moves the pen on. Drawn, so that no font need be installed. */
const LETTERS: Record<string, [path: string, advance: number]> = {
  P: ['M0 0V-14H4.5a4 4 0 0 1 0 8H0', 11.5],
  d: ['M9 0V-15M9 -5a4.5 5 0 1 0 -9 0a4.5 5 0 1 0 9 0', 12.5],
  e: ['M0 -5H9a4.5 5 0 1 0 -1 3.2', 12.2],
  i: ['M0 0V-10M0 -14v-0.2', 3.6],
  n: ['M0 0V-10M0 -6a4 4 0 0 1 8 0V0', 11.5],
  r: ['M0 0V-10M0 -5q0.5 -5 5 -5', 7.4],
  v: ['M0 -10L4.2 0L8.4 -10', 11.8],
  w: ['M-0.5 -10L2.8 0L6.3 -9.5L9.8 0L13.1 -10', 15],
  ' ': ['', 6.5],
};

const TEXT = 'Preview renderer';
const PILL = { width: 194, height: 32, padding: 14, baseline: 23 };
const SHARE_OF_SHORT_SIDE = 0.21;
/** The centre of the mark, as a fraction of the picture's height. */
const CENTRE_Y_RATIO = 0.68;
/** As a fraction of the picture's width. The order card and the side-by-side view crop up to 0.05. */
const RIGHT_MARGIN_RATIO = 0.06;

/** A small label saying that no AI made the picture. It runs up the right edge, clear of the app's labels and buttons. */
export function createPreviewMark(picture: { width: number; height: number }): OverlayOptions {
  const scale = (SHARE_OF_SHORT_SIDE * Math.min(picture.width, picture.height)) / PILL.width;
  const width = Math.ceil(PILL.height * scale);
  const height = Math.ceil(PILL.width * scale);
  const margin = Math.round(RIGHT_MARGIN_RATIO * picture.width);

  let pen = PILL.padding;
  let strokes = '';
  for (const letter of TEXT) {
    const [path, advance] = LETTERS[letter];
    strokes += `<path transform="translate(${pen} ${PILL.baseline})" d="${path}"/>`;
    pen += advance;
  }
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${PILL.height} ${PILL.width}">
    <g transform="translate(0 ${PILL.width}) rotate(-90)">
      <rect width="${PILL.width}" height="${PILL.height}" rx="${PILL.height / 2}" fill-opacity="0.5"/>
      <g fill="none" stroke="#fff" stroke-width="1.8" stroke-linecap="round" stroke-linejoin="round">${strokes}</g>
    </g>
  </svg>`;
  return {
    input: Buffer.from(drawing),
    left: picture.width - width - margin,
    top: Math.round(CENTRE_Y_RATIO * picture.height - height / 2),
  };
}
