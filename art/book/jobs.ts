import { CATEGORIES, type Style } from '@/catalogue/types';
import { writeBrand } from '../brand/brand';
import { RECIPES } from '../recipes';
import { writeCover } from './covers';
import { writeSamples, writeWelcomePair } from './selfies';
import { writeStylePictures } from './style-pictures';

export interface Job {
  name: string;
  run(): Promise<void>;
}

const EXTRAS: Job[] = [
  ...CATEGORIES.map((category) => ({ name: `cover:${category}`, run: () => writeCover(category) })),
  { name: 'welcome', run: writeWelcomePair },
  { name: 'samples', run: writeSamples },
  { name: 'brand', run: writeBrand },
];

/** The jobs with these names, or all of them if none is named. Throws before any is run if one cannot be. */
export function planJobs(names: readonly string[], catalogue: readonly Style[]): Job[] {
  const withoutRecipe = catalogue.map(({ id }) => id).filter((id) => !Object.hasOwn(RECIPES, id));
  if (withoutRecipe.length > 0)
    throw new Error(`Add a recipe to art/recipes for: ${withoutRecipe.join(', ')}`);

  const styleJobs = catalogue.map((style) => ({
    name: style.id,
    run: () => writeStylePictures(style, catalogue),
  }));
  const jobs = [...styleJobs, ...EXTRAS];
  const unknown = names.find((name) => !jobs.some((job) => job.name === name));
  if (unknown !== undefined) {
    const extras = EXTRAS.map(({ name }) => name).join(', ');
    throw new Error(`Nothing is called "${unknown}". Name an id from styles.json, or one of: ${extras}`);
  }
  return names.length === 0 ? jobs : jobs.filter(({ name }) => names.includes(name));
}
