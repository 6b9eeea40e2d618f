export const GENDERS = ['men', 'women', 'unisex'] as const;
export const CATEGORIES = [
  'classic',
  'impression',
  'date',
  'retro',
  'ageGroup',
  'individual',
  'fun',
  'creative',
] as const;
export const ERAS = [1920, 1930, 1940, 1950, 1960, 1970, 1980, 1990, 2000, 2010] as const;
export const AGE_GROUPS = ['teens', '20s', '30s', '40s', '50plus'] as const;
export const LENGTHS = ['veryShort', 'short', 'medium', 'long'] as const;
export const MOODS = ['natural', 'cool', 'cute', 'elegant', 'edgy'] as const;
export const FAMILIES = [
  'bob',
  'shortCut',
  'wolf',
  'centrePart',
  'faceFraming',
  'perm',
  'updo',
  'curly',
] as const;
export const HAIR_TYPES = ['straight', 'wavy', 'curly', 'coily'] as const;
export const NEEDS = ['no', 'optional', 'yes'] as const;

export type Gender = (typeof GENDERS)[number];
export type Category = (typeof CATEGORIES)[number];
export type Era = (typeof ERAS)[number];
export type AgeGroup = (typeof AGE_GROUPS)[number];
export type Length = (typeof LENGTHS)[number];
export type Mood = (typeof MOODS)[number];
export type Family = (typeof FAMILIES)[number];
export type HairType = (typeof HAIR_TYPES)[number];
export type Need = (typeof NEEDS)[number];

export interface Features {
  /** Starts with "None" in English when the forehead is bare. */
  bangs: string;
  flow: string;
  texture: string;
}

/** What is written about a style, in one language. */
export interface StyleNotes {
  description: string;
  /** Other names that people search by. */
  aliases: string[];
  /** Lengths for a hairdresser, by landmark or in mm. */
  cut: { top: string; sides: string; back: string };
  styling: string;
  /** Where a retro style came from. */
  origin?: string;
  /** Why it is suggested, for each of the style's age groups. */
  ageNotes: Partial<Record<AgeGroup, string>>;
}

export interface StyleText extends StyleNotes {
  name: string;
  features: Features;
}

export interface Style {
  id: string;
  name: string;
  gender: Gender;
  categories: Category[];
  era: Era | null;
  /** The first is the age group of the sitter in the pictures. */
  ageGroups: AgeGroup[];
  length: Length;
  moods: Mood[];
  stylingMinutes: number;
  features: Features;
  /** Describes the cut to the image model. It names no colour, which is the user's choice. */
  promptHints: string;
  isCreative: boolean;
  thumbnail: string;
  families: Family[];
  hairTypes: HairType[];
  perm: Need;
  extensions: Need;
  /** Weeks between salon visits; null for a shape that exists only as a picture. */
  upkeepWeeks: number | null;
  /** The shortest hair that the style can be made from, root to tip. */
  minimumMm: { top: number; nape: number };
  en: StyleNotes;
  ja: StyleText;
}
