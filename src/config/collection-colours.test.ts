import { COLLECTION_COLOURS } from './collection-colours';
import { PALETTES } from './theme';

function luminance(hex: string) {
  const [red, green, blue] = [...Buffer.from(hex.slice(1), 'hex')]
    .map((byte) => byte / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair: string[]) {
  const levels = pair.map((hex) => luminance(hex) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

test.each(Object.entries(COLLECTION_COLOURS))('all text reaches 4.5:1 in the colours of %s', (_, colours) => {
  const pairs = [
    [colours.deep, colours.bright],
    [colours.deep, colours.light],
    [colours.bright, colours.dark],
    ...['light', 'dark'].flatMap((scheme) =>
      ['ink', 'muted', 'info', 'accent-ink', 'success'].map((token) => [
        PALETTES[scheme][token],
        colours[scheme],
      ]),
    ),
  ];
  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});
