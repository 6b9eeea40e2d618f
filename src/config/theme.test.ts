import { PALETTES, type ColourToken } from './theme';

function luminance(hex: string) {
  const [red, green, blue] = [...Buffer.from(hex.slice(1), 'hex')].map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const GROUNDS = [
  'canvas',
  'surface',
  'fill',
  'fill-strong',
  'wash-peach',
  'wash-rose',
  'wash-lilac',
  'wash-sky',
];
const PAIRS = [
  ...GROUNDS.flatMap((ground) => ['ink', 'muted', 'accent-ink', 'danger'].map((text) => [text, ground])),
  ...['danger', 'success', 'info', 'fun'].map((tone) => [tone, `${tone}-soft`]),
  ...['accent', 'credit'].map((tone) => [`${tone}-ink`, `${tone}-soft`]),
  ['on-primary', 'primary'],
  ['on-accent', 'accent'],
  ['paper-muted', 'paper-fill'],
] as ColourToken[][];

test.each(Object.entries(PALETTES))('all text reaches 4.5:1 in %s', (_scheme, palette) => {
  const tooFaint = PAIRS.filter((pair) => {
    const [darker, lighter] = pair.map((token) => luminance(palette[token])).sort((a, b) => a - b);
    return (lighter + 0.05) / (darker + 0.05) < 4.5;
  });
  expect(tooFaint).toEqual([]);
});
