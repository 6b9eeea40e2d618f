import { statSync } from 'node:fs';
import { join, parse, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { HAIR_COLOUR_CHOICES, type HairColour } from '@contract/hair-colours';
import { STYLES } from '@/catalogue/styles';
import type { Style } from '@/catalogue/types';

export const USAGE = `Usage: npm run try-on -- --style ID [--colour COLOUR] --out DIR PHOTO...

  --style    A style's id. Repeat it, or say "all", to write DIR/<style>/<name>.jpg.
  --colour   ${HAIR_COLOUR_CHOICES.join(', ')}
  --out      The folder for the results, each written as DIR/<name>.jpg.`;

const OPTIONS = {
  style: { type: 'string', multiple: true },
  colour: { type: 'string' },
  color: { type: 'string' },
  out: { type: 'string' },
} as const;

export interface PlannedPhoto {
  /** As it was typed. */
  label: string;
  path: string;
  results: { style: Style; path: string }[];
}

export interface Plan {
  colour: HairColour;
  photos: PlannedPhoto[];
  /** Says which results could not take their photo's name. */
  renamings: string[];
}

/** "Honey blonde", "honey-blonde" and "honeyBlonde" are one name. */
function loosely(name: string): string {
  return name.toLowerCase().replace(/[\s_-]/g, '');
}

function choose<T>(what: string, typed: string, choices: readonly T[], idOf: (choice: T) => string): T {
  const found = choices.find((choice) => loosely(idOf(choice)) === loosely(typed));
  if (found) return found;
  const ids = choices.map(idOf);
  const near = ids.filter((id) => loosely(id).includes(loosely(typed)));
  throw new Error(
    `There is no ${what} "${typed}". Choose from: ${(near.length > 0 ? near : ids).join(', ')}.`,
  );
}

function chooseStyles(typed: string[]): Style[] {
  const named = typed.flatMap((id) =>
    loosely(id) === 'all' ? STYLES : choose('style', id, STYLES, (style) => style.id),
  );
  return [...new Set(named)];
}

/** Many disks do not tell case or Unicode forms apart. */
function onDisk(name: string): string {
  return name.normalize().toLowerCase();
}

/** Each photo's own name, numbered from the second that has it. */
function distinctNames(paths: string[]): string[] {
  const own = paths.map((path) => parse(path).name);
  const reserved = new Set(own.map(onDisk));
  const given = new Set<string>();
  return own.map((name) => {
    let distinct = name;
    for (
      let copy = 2;
      given.has(onDisk(distinct)) || (distinct !== name && reserved.has(onDisk(distinct)));
      copy++
    ) {
      distinct = `${name}-${copy}`;
    }
    given.add(onDisk(distinct));
    return distinct;
  });
}

/** The same for every path that leads to one file. */
function fileId(path: string): string | undefined {
  const file = statSync(path, { throwIfNoEntry: false, bigint: true });
  return file && `${file.dev}:${file.ino}`;
}

function protectOriginals(photos: PlannedPhoto[]): void {
  const overwritten = new Set(
    photos.flatMap(({ results }) => results.flatMap(({ path }) => fileId(path) ?? [])),
  );
  const atRisk = photos.find(({ path }) => overwritten.has(fileId(path) ?? ''));
  if (atRisk)
    throw new Error(`A result would replace the photo ${atRisk.label}. Choose another folder for --out.`);
}

/** Reads the command line, whose paths are relative to `folder`. Throws what is wrong with it. */
export function planTryOns(args: string[], folder: string): Plan {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  const { style: typedStyles, out, color = 'keep', colour = color } = values;
  if (!typedStyles) throw new Error(`--style is missing.\n\n${USAGE}`);
  if (!out) throw new Error(`--out is missing.\n\n${USAGE}`);
  if (positionals.length === 0) throw new Error(`Name at least one photo.\n\n${USAGE}`);

  const styles = chooseStyles(typedStyles);
  const labels = [...new Set(positionals)];
  const names = distinctNames(labels);
  const photos = labels.map((label, index) => ({
    label,
    path: resolve(folder, label),
    results: styles.map((style) => ({
      style,
      path: join(resolve(folder, out), styles.length > 1 ? style.id : '', `${names[index]}.jpg`),
    })),
  }));
  protectOriginals(photos);

  return {
    colour: choose('colour', colour, HAIR_COLOUR_CHOICES, String),
    photos,
    renamings: labels.flatMap((label, index) =>
      names[index] === parse(label).name
        ? []
        : `${label} shares its name with another photo, so it becomes ${names[index]}.jpg.`,
    ),
  };
}
