import * as v from 'valibot';

import { HAIR_COLOUR_CHOICES } from './hair-colours.ts';
import { MAX_PROMPT_HINTS_LENGTH } from './limits.ts';
import { ProofSchema } from './proof.ts';
import { CreditSourceSchema, QuotaSchema } from './quota.ts';

const RequestId = v.pipe(v.string(), v.uuid());

export const GenerateRequestSchema = v.object({
  requestId: RequestId,
  styleId: v.pipe(v.string(), v.maxLength(80)),
  /** Accepted and never used: the prompt comes from the server's own catalogue. */
  promptHints: v.pipe(v.string(), v.maxLength(MAX_PROMPT_HINTS_LENGTH)),
  colour: v.picklist(HAIR_COLOUR_CHOICES),
  consent: v.boolean(),
  /** A JPEG in base64. */
  photo: v.string(),
  proof: ProofSchema,
});
export type GenerateRequest = v.InferOutput<typeof GenerateRequestSchema>;

export const GenerateResponseSchema = v.object({
  /** The picture in base64, at the size that the model chose. */
  image: v.string(),
  /** Models are asked for a JPEG, and not all of them listen. */
  imageType: v.picklist(['image/jpeg', 'image/png', 'image/webp']),
  creditSource: CreditSourceSchema,
  quota: QuotaSchema,
});
export type GenerateResponse = v.InferOutput<typeof GenerateResponseSchema>;

/** What became of a request's credit: never taken, taken and given back, or gone. */
export const CreditOutcomeSchema = v.picklist(['unused', 'refunded', 'spent']);
export type CreditOutcome = v.InferOutput<typeof CreditOutcomeSchema>;

/**
 * `generate/cancel` settles a request for good, even one that has not arrived yet.
 * Asking again gives the same answer.
 */
export const CancelRequestSchema = v.object({
  requestId: RequestId,
  reason: v.picklist(['cancelled', 'undelivered']),
});
export type CancelRequest = v.InferOutput<typeof CancelRequestSchema>;

export const CancelResponseSchema = v.object({ credit: CreditOutcomeSchema, quota: QuotaSchema });
export type CancelResponse = v.InferOutput<typeof CancelResponseSchema>;
