import * as v from 'valibot';
import {
  AGE_GROUPS,
  CATEGORIES,
  ERAS,
  FAMILIES,
  GENDERS,
  HAIR_TYPES,
  LENGTHS,
  MOODS,
  NEEDS,
  type Style,
} from './types';

const MAX_HINTS_LENGTH = 300;
const COLOUR_WORDS =
  /\b(blonde?|brunette|black|brown|red|auburn|ginger|copper|gr[ae]y|silver|white|platinum|pink|blue|green|purple|balayage|bleached|frosted)\b/i;

const text = v.pipe(
  v.string(),
  v.nonEmpty('is empty'),
  v.check((value) => value === value.trim(), 'starts or ends with a space'),
);
const amount = v.pipe(v.number(), v.integer(), v.minValue(0));

function setOf<T extends string>(options: readonly T[], atLeast = 1): v.GenericSchema<T[]> {
  return v.pipe(
    v.array(v.picklist(options)),
    v.minLength(atLeast, 'is empty'),
    v.check((items) => new Set(items).size === items.length, 'repeats a value'),
  );
}

const features = v.strictObject({ bangs: text, flow: text, texture: text });
const notes = {
  description: text,
  aliases: v.pipe(v.array(text), v.nonEmpty('is empty')),
  cut: v.strictObject({ top: text, sides: text, back: text }),
  styling: text,
  origin: v.optional(text),
  ageNotes: v.record(v.picklist(AGE_GROUPS), text),
};

const StyleSchema: v.GenericSchema<Style> = v.strictObject({
  id: v.pipe(v.string(), v.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'must be lower-case words joined by hyphens')),
  name: text,
  gender: v.picklist(GENDERS),
  categories: setOf(CATEGORIES),
  era: v.nullable(v.picklist(ERAS)),
  ageGroups: v.pipe(
    setOf(AGE_GROUPS),
    v.maxLength(AGE_GROUPS.length - 1, 'lists every group, which suggests nothing'),
  ),
  length: v.picklist(LENGTHS),
  moods: setOf(MOODS),
  stylingMinutes: amount,
  features,
  promptHints: v.pipe(
    text,
    v.maxLength(MAX_HINTS_LENGTH),
    v.check((hints) => !COLOUR_WORDS.test(hints), "names a colour, which is the user's choice"),
  ),
  isCreative: v.boolean(),
  thumbnail: text,
  families: setOf(FAMILIES, 0),
  hairTypes: setOf(HAIR_TYPES),
  perm: v.picklist(NEEDS),
  extensions: v.picklist(NEEDS),
  upkeepWeeks: v.nullable(v.pipe(amount, v.minValue(1))),
  minimumMm: v.strictObject({ top: amount, nape: amount }),
  en: v.strictObject(notes),
  ja: v.strictObject({ name: text, features, ...notes }),
});

function* contradictionsIn(style: Style, earlier: readonly Style[]): Generator<string> {
  const { id, era, categories, isCreative } = style;
  if (earlier.some((other) => other.id === id)) yield 'id: is used twice';
  if (earlier.some((other) => other.name === style.name)) yield 'name: is used twice';
  if (style.thumbnail !== `${id}-front.webp`) yield `thumbnail: must be "${id}-front.webp"`;
  if (categories.includes('retro') !== (era !== null))
    yield 'era: goes with the category "retro", and only with it';
  if (categories.includes('creative') !== isCreative)
    yield 'isCreative: goes with the category "creative", and only with it';
  if ((style.upkeepWeeks === null) !== isCreative)
    yield 'upkeepWeeks: is null for a creative style, and only for one';

  for (const language of ['en', 'ja'] as const) {
    const { origin, ageNotes } = style[language];
    if (era !== null && origin === undefined)
      yield `${language}.origin: a retro style says where it came from`;
    for (const group of AGE_GROUPS) {
      if (style.ageGroups.includes(group) !== group in ageNotes)
        yield `${language}.ageNotes.${group}: does not agree with ageGroups`;
    }
  }
}

function describe(issue: v.GenericIssue): string {
  const field = v.getDotPath(issue) ?? 'entry';
  if (issue.expected === 'never') return `${field}: is not a known field`;
  return `${field}: ${issue.input === undefined ? 'is missing' : issue.message}`;
}

/** Every mistake in the entries of styles.json, each as "id: field: what is wrong". */
export function problemsIn(entries: unknown): string[] {
  if (!Array.isArray(entries) || entries.length === 0) return ['The file must hold a list of styles.'];

  const sound: Style[] = [];
  return entries.flatMap((entry, place) => {
    const result = v.safeParse(StyleSchema, entry);
    const problems = result.success
      ? [...contradictionsIn(result.output, sound)]
      : result.issues.map(describe);
    if (result.success) sound.push(result.output);
    return problems.map((problem) => `${entry?.id || `entry ${place + 1}`}: ${problem}`);
  });
}
