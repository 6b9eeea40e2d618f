import { readdirSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { HAIR_COLOUR_CHOICES, type HairColour } from '@contract/hair-colours';
import { findStyle, type PromptStyle } from '../../supabase/functions/generate/prompt';

const SAMPLES_DIRECTORY = resolve(import.meta.dirname, '../samples');
const DEFAULT_STYLE_IDS = ['textured-crop', 'french-bob', 'hollywood-waves'];
const DEFAULT_REPORT_PATH = 'out/model-check.html';
/** HEIC cannot be decoded. It is listed so that such a photo is reported instead of skipped silently. */
const PHOTO_FILE_NAME = /^[^.].*\.(jpe?g|png|webp|avif|hei[cf])$/i;

export const USAGE = `Usage: npm run model:check -- [--style ID]... [--colour COLOUR] [--out FILE] [DIRECTORY]

  DIRECTORY  The portraits to send. Default: the drawn ones in dev/samples.
  --style    A style id. Repeatable. Default: ${DEFAULT_STYLE_IDS.join(', ')}.
  --colour   ${HAIR_COLOUR_CHOICES.join(', ')}
  --out      The HTML file to write. Default: ${DEFAULT_REPORT_PATH}.`;

export interface CheckOptions {
  photoPaths: string[];
  styles: PromptStyle[];
  colour: HairColour;
  reportPath: string;
}

function listPhotos(directory: string): string[] {
  if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory())
    throw new Error(`${directory} is not a directory.`);
  const names = readdirSync(directory).filter((name) => PHOTO_FILE_NAME.test(name));
  if (names.length === 0) throw new Error(`${directory} contains no JPEG, PNG, WebP or AVIF file.`);
  return names.sort().map((name) => join(directory, name));
}

function parseStyle(styleId: string): PromptStyle {
  const style = findStyle(styleId);
  if (!style) throw new Error(`--style "${styleId}" is not an id in src/catalogue/styles.json.`);
  return style;
}

function parseColour(value: string): HairColour {
  const colour = HAIR_COLOUR_CHOICES.find((choice) => choice === value);
  if (!colour) throw new Error(`--colour "${value}" is not one of: ${HAIR_COLOUR_CHOICES.join(', ')}.`);
  return colour;
}

/** Paths in `args` are relative to `workingDirectory`. Throws an error that names the invalid argument. */
export function parseOptions(args: string[], workingDirectory: string): CheckOptions {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      style: { type: 'string', multiple: true, default: DEFAULT_STYLE_IDS },
      colour: { type: 'string', default: 'keep' },
      out: { type: 'string', default: DEFAULT_REPORT_PATH },
    },
  });
  if (positionals.length > 1)
    throw new Error(`Expected at most one directory, got ${positionals.length} paths.\n\n${USAGE}`);
  // This also keeps a mistyped command from overwriting a photo.
  if (!values.out.endsWith('.html')) throw new Error(`--out "${values.out}" must end in .html.`);

  return {
    photoPaths: listPhotos(resolve(workingDirectory, positionals[0] ?? SAMPLES_DIRECTORY)),
    styles: [...new Set(values.style)].map(parseStyle),
    colour: parseColour(values.colour),
    reportPath: resolve(workingDirectory, values.out),
  };
}
