import * as v from 'valibot';

import { KeyIdSchema } from './proof.ts';

/** The answer of `attest/challenge`, which takes no body. It works once, for five minutes. */
export const ChallengeSchema = v.object({ challenge: v.pipe(v.string(), v.uuid()) });
export type Challenge = v.InferOutput<typeof ChallengeSchema>;

/** `attest/register` binds a new App Attest key to the caller. */
export const RegisterRequestSchema = v.object({
  ...ChallengeSchema.entries,
  keyId: KeyIdSchema,
  /** Apple's attestation object in base64. */
  attestation: v.pipe(v.string(), v.nonEmpty(), v.maxLength(24_000)),
});
export type RegisterRequest = v.InferOutput<typeof RegisterRequestSchema>;

export const RegisterResponseSchema = v.object({ keyId: KeyIdSchema });
export type RegisterResponse = v.InferOutput<typeof RegisterResponseSchema>;
