import * as v from 'valibot';

import { ChallengeSchema, RegisterResponseSchema } from '@contract/attest';
import { ErrorBodySchema } from '@contract/error-body';
import { FlagsSchema } from '@contract/flags';
import { CancelResponseSchema, GenerateResponseSchema } from '@contract/generate';
import { type Proof, proofText } from '@contract/proof';
import { RecoverResponseSchema, RecoveryCodeSchema, VerifyResponseSchema } from '@contract/purchase';
import { ActivitySchema, QuotaSchema } from '@contract/quota';
import { integrityToken, packToken } from '../../../dev/google-play/tokens';
import { testCard } from '../../../dev/image-model/test-card';
import type { Stack } from '../../../dev/stack';
import { sha256Hex } from '../../../supabase/functions/_shared/digest';

export const ANSWER_SCHEMAS = {
  generate: GenerateResponseSchema,
  'generate/cancel': CancelResponseSchema,
  quota: QuotaSchema,
  'quota/activity': ActivitySchema,
  flags: FlagsSchema,
  'attest/challenge': ChallengeSchema,
  'attest/register': RegisterResponseSchema,
  'purchase/verify': VerifyResponseSchema,
  'purchase/recovery-code': RecoveryCodeSchema,
  'purchase/recover': RecoverResponseSchema,
};

export const PHOTO = Buffer.from(await testCard(48, 64)).toString('base64');

export const playProof = (text: string, changes = {}): Proof => ({
  kind: 'playIntegrity',
  token: integrityToken(text, changes),
});

/** A new anonymous user, who can also send what the app never would. Every answer is held to the contract. */
export async function signIn(stack: Stack, functionsUrl = `${stack.url}/functions/v1`) {
  const appHeaders = { apikey: stack.anonKey, 'Content-Type': 'application/json' };
  const signUp = await fetch(`${stack.url}/auth/v1/signup`, {
    method: 'POST',
    headers: appHeaders,
    body: '{}',
  });
  const session = await signUp.json();
  const anonId: string = session.user.id;
  const headers = { ...appHeaders, Authorization: `Bearer ${session.access_token}` };

  async function call(name: keyof typeof ANSWER_SCHEMAS, body?: object | string): Promise<any> {
    const text = typeof body === 'string' ? body : JSON.stringify(body);
    const response = await fetch(`${functionsUrl}/${name}`, { method: 'POST', headers, body: text });
    return v.parse(response.ok ? ANSWER_SCHEMAS[name] : ErrorBodySchema, await response.json());
  }

  /** A sound request but for `changes`, with a proof that is bound to it. */
  async function request(changes: object = {}, prove: (text: string) => Proof = playProof) {
    const sound = { requestId: crypto.randomUUID(), styleId: 'flapper-bob', colour: 'keep' as const };
    const fields = { ...sound, promptHints: '', consent: true, photo: PHOTO, ...changes };
    return {
      ...fields,
      proof: prove(await proofText({ ...fields, anonId }, async (text) => sha256Hex(text))),
    };
  }

  return {
    anonId,
    headers,
    call,
    request,
    tryOn: async (...options: Parameters<typeof request>) => call('generate', await request(...options)),
    cancel: (requestId: string, reason = 'cancelled') => call('generate/cancel', { requestId, reason }),
    buy: (receipt = packToken(crypto.randomUUID()), store = 'google') =>
      call('purchase/verify', { store, productId: 'pack5', receipt }),
    restore: (receipt: string, store = 'google') =>
      call('purchase/verify', { store, productId: 'plus', receipt }),
  };
}

export type User = Awaited<ReturnType<typeof signIn>>;

/** How often each value occurs. */
export function tally(values: string[]) {
  const counts: Record<string, number> = {};
  for (const value of values) counts[value] = (counts[value] ?? 0) + 1;
  return counts;
}

export const atOnce = <Result>(length: number, send: (index: number) => Promise<Result>) =>
  Promise.all(Array.from({ length }, (_, index) => send(index)));
