import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { RECIPES } from '../../art/recipes';
import { analysePhoto, decodePhoto, restyle, runWithKernelCaching, toSharp } from '../preview-renderer';
import { createPreviewMark } from './mark';
import { readPrompt } from './read-prompt';
import type { RenderJob, RenderOutcome } from './render-pool';

/** Code that is optimised during the first job is specific to its closures, so only a second job fills the kernel cache. */
const WARM_UP_JOBS = [
  { sample: 'bob-woman', prompt: '"Flapper bob"' },
  { sample: 'long-hair-woman', prompt: '"Classic side part"' },
];

// No photo is decoded twice, so the cache would only hold memory.
sharp.cache(false);

export async function render({ photo, prompt }: RenderJob): Promise<RenderOutcome> {
  const wish = readPrompt(prompt);
  if (!wish) return { code: 'unknown_style', message: 'The prompt names no hairstyle from the catalogue.' };
  const before = await decodePhoto(photo).catch(() => undefined);
  if (!before) return { code: 'invalid_image', message: 'The image cannot be read.' };
  const analysis = await analysePhoto(before);
  if (!analysis) return { code: 'no_face', message: 'There is no face in the image.' };

  const after = restyle(analysis, RECIPES[wish.styleId], wish.swatch);
  const marked = toSharp(after).composite([createPreviewMark(after)]);
  return { jpeg: await marked.jpeg({ quality: 93, chromaSubsampling: '4:4:4' }).toBuffer() };
}

/** Try-ons of the drawn samples load the networks, and let the compiler optimise the hot loops. */
export async function warmUp(): Promise<void> {
  for (const { sample, prompt } of WARM_UP_JOBS) {
    const photo = await readFile(new URL(`../samples/${sample}.jpg`, import.meta.url));
    await runWithKernelCaching(() => render({ photo, prompt }));
  }
}
