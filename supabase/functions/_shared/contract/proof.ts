import * as v from 'valibot';

import type { HairColour } from './hair-colours.ts';

const Token = v.pipe(v.string(), v.nonEmpty(), v.maxLength(16_384));

/** The base64 of a SHA-256, as iOS names a key. */
export const KeyIdSchema = v.pipe(v.string(), v.length(44), v.base64());

/** What shows that a request comes from the real app on a real phone. */
export const ProofSchema = v.variant('kind', [
  v.object({ kind: v.literal('playIntegrity'), token: Token }),
  v.object({ kind: v.literal('appAttest'), keyId: KeyIdSchema, assertion: Token }),
]);
export type Proof = v.InferOutput<typeof ProofSchema>;

export interface ProvenRequest {
  anonId: string;
  requestId: string;
  styleId: string;
  colour: HairColour;
  /** The same base64 that the request carries. */
  photo: string;
}

/**
 * The text that a proof is bound to: Play Integrity's request hash, and App Attest's client data.
 * It is a digest, so Google learns nothing from it. `sha256Hex` is the platform's own, in lower case.
 */
export function proofText(
  { anonId, requestId, styleId, colour, photo }: ProvenRequest,
  sha256Hex: (text: string) => Promise<string>,
): Promise<string> {
  return sha256Hex(['forelock/generate/1', anonId, requestId, styleId, colour, photo].join('\n'));
}
