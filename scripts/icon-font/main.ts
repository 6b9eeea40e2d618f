// Subsets the Material Design Icons font to ICON_NAMES. The full font and glyph map weigh 1.5 MB.
import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';
import { ICON_NAMES } from './icon-names';

const FONT_OUTPUT = new URL('../../src/config/icons.generated.ttf', import.meta.url);
const GLYPH_MAP_OUTPUT = new URL('../../src/config/icons.generated.json', import.meta.url);

const { resolve } = createRequire(import.meta.url);

function findCodePoint(stylesheet: string, iconName: string): number {
  const match = stylesheet.match(new RegExp(`\\.mdi-${iconName}::before\\s*{\\s*content: "\\\\(\\w+)"`));
  if (!match) throw new Error(`ICON_NAMES contains "${iconName}", which @mdi/font does not define.`);
  return parseInt(match[1], 16);
}

const stylesheet = await readFile(resolve('@mdi/font/css/materialdesignicons.css'), 'utf8');
const fullFont = await readFile(resolve('@mdi/font/fonts/materialdesignicons-webfont.ttf'));
const glyphMap = Object.fromEntries(ICON_NAMES.map((name) => [name, findCodePoint(stylesheet, name)]));
const characters = String.fromCodePoint(...Object.values(glyphMap));

await writeFile(FONT_OUTPUT, await subsetFont(fullFont, characters, { targetFormat: 'sfnt' }));
await writeFile(GLYPH_MAP_OUTPUT, JSON.stringify(glyphMap));
