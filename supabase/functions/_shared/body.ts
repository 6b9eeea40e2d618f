import { Buffer } from 'node:buffer';
import * as v from 'valibot';

import { ApiError, demand } from './api-error.ts';

/**
 * A client that is refused in mid-upload can hang and never see why.
 * So this much of an oversized body is still read, and dropped.
 */
const MAX_DRAINED_BYTES = 32 * 1024 * 1024;

export async function readBody(request: Request, maxBytes: number): Promise<string> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of request.body ?? []) {
    size += chunk.length;
    if (size <= maxBytes) chunks.push(chunk);
    if (size > MAX_DRAINED_BYTES) break;
  }
  demand(size <= maxBytes, 'tooLarge', `The body is over ${maxBytes} bytes.`);
  return new TextDecoder().decode(Buffer.concat(chunks));
}

/** Names the field at fault and not its value, as the schema's own message would. */
export function parseBody<Body>(schema: v.GenericSchema<unknown, Body>, text: string): Body {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text, { abortEarly: true });
  if (result.success) return result.output;

  const field = v.getDotPath(result.issues[0]);
  const message = field ? `The field ${field} is missing or not valid.` : 'The body is not a JSON object.';
  throw new ApiError('invalidRequest', message);
}
