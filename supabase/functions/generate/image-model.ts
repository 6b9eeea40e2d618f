import { Buffer } from 'node:buffer';
import * as v from 'valibot';

import { ApiError, demand, refusingAs } from '../_shared/api-error.ts';
import type { GenerateResponse } from '../_shared/contract/generate.ts';
import { MODEL_TIMEOUT_MS } from '../_shared/contract/limits.ts';
import type { Settings } from '../_shared/settings.ts';
import { pictureType } from './pictures.ts';

export interface ImageModel {
  endpoint: string;
  key?: string;
  name?: string;
  size?: string;
  timeoutMs: number;
}

export type Picture = Pick<GenerateResponse, 'image' | 'imageType'>;

const JsonText = v.pipe(v.string(), v.parseJson());
const PicturesSchema = v.pipe(JsonText, v.object({ data: v.tuple([v.object({ b64_json: v.string() })]) }));
const SafetyRefusalSchema = v.pipe(
  JsonText,
  v.object({ error: v.object({ code: v.picklist(['moderation_blocked', 'content_policy_violation']) }) }),
);

export function imageModelFrom(settings: Settings): ImageModel {
  // Servers' manuals give their address with or without the API's path.
  const base = settings.required('IMAGE_MODEL_URL').replace(/(\/v1(\/images\/edits)?)?\/*$/, '');
  const isAddress = /^https?:\/\//i.test(base) && URL.canParse(base);
  demand(isAddress, 'serverError', 'The setting IMAGE_MODEL_URL is not an http(s) address.');

  const timeoutMs = Number(settings.optional('IMAGE_MODEL_TIMEOUT_MS') ?? MODEL_TIMEOUT_MS);
  const inRange = Number.isInteger(timeoutMs) && timeoutMs > 0 && timeoutMs <= MODEL_TIMEOUT_MS;
  demand(inRange, 'serverError', `The setting IMAGE_MODEL_TIMEOUT_MS is not from 1 to ${MODEL_TIMEOUT_MS}.`);

  return {
    endpoint: `${base}/v1/images/edits`,
    key: settings.optional('IMAGE_MODEL_KEY'),
    name: settings.optional('IMAGE_MODEL_NAME'),
    size: settings.optional('IMAGE_MODEL_SIZE'),
    timeoutMs,
  };
}

/** The time limit covers the answer's body as well as its headers. */
async function post(model: ImageModel, body: FormData): Promise<{ response: Response; text: string }> {
  const signal = AbortSignal.timeout(model.timeoutMs);
  const headers = model.key ? { Authorization: `Bearer ${model.key}` } : undefined;
  try {
    const response = await fetch(model.endpoint, { method: 'POST', headers, body, signal });
    return { response, text: await response.text() };
  } catch {
    demand(!signal.aborted, 'timeout', `The image model took over ${model.timeoutMs} ms.`);
    throw new ApiError('modelError', 'The image model cannot be reached.');
  }
}

/** Asks the model for one edit. Throws `timeout`, `safetyRefusal` or `modelError`. */
export async function editPhoto(model: ImageModel, photo: Uint8Array, prompt: string): Promise<Picture> {
  const form = new FormData();
  form.set('image', new Blob([new Uint8Array(photo)], { type: 'image/jpeg' }), 'photo.jpg');
  form.set('prompt', prompt);
  form.set('n', '1');
  form.set('output_format', 'jpeg');
  if (model.name) form.set('model', model.name);
  if (model.size) form.set('size', model.size);

  const { response, text } = await post(model, form);
  if (!response.ok) {
    demand(!v.is(SafetyRefusalSchema, text), 'safetyRefusal', 'The image model declined the photo.');
    throw new ApiError('modelError', `The image model answered ${response.status}.`);
  }

  const answer = v.safeParse(PicturesSchema, text);
  demand(answer.success, 'modelError', 'The image model returned no picture.');
  const bytes = refusingAs('modelError', () => Buffer.from(answer.output.data[0].b64_json, 'base64'));
  const imageType = pictureType(bytes);
  demand(imageType, 'modelError', 'The image model returned a broken picture.');
  return { image: bytes.toString('base64'), imageType };
}
