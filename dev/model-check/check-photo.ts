import { basename } from 'node:path';
import sharp from 'sharp';
import { editPhoto, type ImageModel } from '../../supabase/functions/generate/image-model';
import { buildPrompt } from '../../supabase/functions/generate/prompt';
import { explain } from '../commands/explain';
import { readPhoto } from '../commands/read-photo';
import type { CheckOptions } from './options';
import { createReference, measureSimilarity, type Reference, type Similarity } from './similarity';

const THUMBNAIL_WIDTH = 600;

export interface Failure {
  error: string;
}

export interface Edit extends Similarity {
  thumbnail: Buffer;
  latencyMs: number;
}

export type StyleResult = { styleName: string } & (Edit | Failure);
export type PhotoResult = { fileName: string } & ({ thumbnail: Buffer; styles: StyleResult[] } | Failure);

interface Original {
  jpeg: Buffer;
  reference: Reference;
}

function toFailure(error: unknown): Failure {
  return { error: explain(error) };
}

function createThumbnail(image: Buffer): Promise<Buffer> {
  return sharp(image, { autoOrient: true }).resize(THUMBNAIL_WIDTH).jpeg({ quality: 88 }).toBuffer();
}

async function loadOriginal(path: string): Promise<Original> {
  const jpeg = Buffer.from(await readPhoto(path), 'base64');
  return { jpeg, reference: await createReference(jpeg) };
}

async function measureEdit(model: ImageModel, { jpeg, reference }: Original, prompt: string): Promise<Edit> {
  const startTime = performance.now();
  const response = await editPhoto(model, jpeg, prompt);
  const latencyMs = performance.now() - startTime;
  const image = Buffer.from(response.image, 'base64');
  return {
    latencyMs,
    thumbnail: await createThumbnail(image),
    ...(await measureSimilarity(reference, image)),
  };
}

/** Sends one request at a time, so that latency includes no queueing. Failures are returned, not thrown. */
export async function checkPhoto(
  model: ImageModel,
  path: string,
  { styles, colour }: Pick<CheckOptions, 'styles' | 'colour'>,
): Promise<PhotoResult> {
  const fileName = basename(path);
  const original = await loadOriginal(path).catch(toFailure);
  if ('error' in original) return { fileName, ...original };

  const results: StyleResult[] = [];
  for (const style of styles) {
    const outcome = await measureEdit(model, original, buildPrompt(style, colour)).catch(toFailure);
    results.push({ styleName: style.name, ...outcome });
  }
  return { fileName, thumbnail: await createThumbnail(original.jpeg), styles: results };
}
