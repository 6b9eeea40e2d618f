/**
 * What is painted on the wall behind a sitter, as SVG. The origin lies behind the head, and a
 * portrait shows x from -150 to 150 and y from -160 to 240.
 */
import { hash, signedHash } from '../scene/maths';

export interface Inks {
  light: string;
  deep: string;
}

type Painter = (inks: Inks) => string;

const PARTY = ['#ff8fa8', '#ffd45e', '#63cfc6', '#ffffff', '#a995ee'];
const SPARKLE = 'M0-12Q1.5-1.5 12 0Q1.5 1.5 0 12Q-1.5 1.5-12 0Q-1.5-1.5 0-12Z';
const HEART = 'M0 10C-17-2-8-15 0-6C8-15 17-2 0 10Z';

const repeat = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');
const shape = (path: string, fill: string): string => `<path d="${path}" fill="${fill}"/>`;
const line = (path: string, stroke: string, width: number): string =>
  `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
const circle = (radius: number): string =>
  `M${-radius} 0a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
const archway = (radius: number): string => `M${-radius} 300V0a${radius} ${radius} 0 0 1 ${2 * radius} 0V300`;
const turned = (degrees: number, content: string): string =>
  `<g transform="rotate(${degrees})">${content}</g>`;

/** Strews small shapes over the wall on a loose brick grid. */
function strewn(spacing: number, draw: (index: number) => string): string {
  const columns = 13;
  return repeat(columns * 10, (index) => {
    const row = Math.floor(index / columns);
    const x = ((index % columns) - 7 + (row % 2) / 2 + 0.2 * signedHash(index, 1)) * spacing;
    const y = (row - 3 + 0.2 * signedHash(index, 2)) * spacing;
    return `<g transform="translate(${x} ${y}) scale(${0.7 + 0.55 * hash(index, 3)})">${draw(index)}</g>`;
  });
}

function memphisShape(index: number): string {
  const colour = PARTY[index % PARTY.length];
  const shapes = [
    shape('M-15 11H15L0-15Z', colour),
    line('M-20 4l8-9 8 9 8-9 8 9 8-9', colour, 4.5),
    line(circle(10), colour, 5),
  ];
  return turned(360 * hash(index), shapes[index % shapes.length]);
}

export const MOTIFS = {
  window: ({ light }) =>
    `<g opacity=".55">${shape('M-400-290L200-50V60L-400-180ZM-400-165L200 75V130L-400-110Z', light)}</g>`,
  halo: ({ light }) => `<g transform="translate(0 40)">${shape(circle(138), light)}</g>`,
  arch: ({ light }) => `<g transform="translate(0 30)">${shape(archway(132), light)}</g>`,
  sunburst: ({ light }) => {
    const ray = shape('M0 0L-34-700H34Z', light) + line('M0 0L68-700', '#c9a24f', 0.8);
    return `<g transform="translate(0 215)">${repeat(17, (i) => turned(11 * (i - 8), ray))}</g>`;
  },
  proscenium: ({ light, deep }) =>
    shape(archway(118), light) +
    repeat(5, (i) => line(archway(130 + 15 * i), i % 2 ? light : deep, 5 - 0.6 * i)),
  blinds: ({ light }) =>
    turned(
      -17,
      repeat(15, (i) => shape(`M-500 ${38 * i - 290}H500v21H-500Z`, light)),
    ),
  starbursts: ({ light, deep }) =>
    strewn(66, (i) =>
      i % 2
        ? shape('M0-13L8 0 0 13-8 0Z', deep)
        : repeat(4, (arm) => turned(45 * arm, line(arm % 2 ? 'M-11 0H11' : 'M-19 0H19', light, 2.8))),
    ),
  target: ({ light }) => repeat(9, (i) => line(circle(70 + 46 * i), light, 23)),
  rainbow: () =>
    ['#fcf0d6', '#f9dc9c', '#f5bd85', '#e89c78']
      .map((colour, i) => line(archway(98 + 21 * i), colour, 21.5))
      .join(''),
  memphis: () => strewn(62, memphisShape),
  chequers: ({ light }) =>
    turned(
      -10,
      repeat(98, (i) =>
        shape(
          `M${(i % 7) * 96 + (Math.floor(i / 7) % 2) * 48 - 360} ${Math.floor(i / 7) * 48 - 300}h48v48h-48Z`,
          light,
        ),
      ),
    ),
  sparkles: ({ light }) =>
    strewn(56, (i) => (i % 3 ? shape(SPARKLE, '#ffffff') : line(circle(11), light, 3))),
  chevrons: ({ light }) =>
    repeat(11, (i) => line(`M-420 ${46 * i - 190}${'l35 24 35-24'.repeat(10)}`, light, 9)),
  slashes: ({ light, deep }) =>
    shape('M-260 250L90-200H215L-135 250Z', light) +
    shape('M-105 250L245-200H275L-75 250ZM-300 250L50-200H60L-290 250Z', deep),
  confetti: () =>
    strewn(46, (i) =>
      turned(360 * hash(i), line(i % 3 ? 'M-5 0H5' : circle(1.5), PARTY[i % PARTY.length], 5.5)),
    ),
  hearts: ({ light, deep }) =>
    strewn(58, (i) => turned(25 * signedHash(i), shape(HEART, i % 3 ? light : deep))),
} satisfies Record<string, Painter>;

export type Motif = keyof typeof MOTIFS;
