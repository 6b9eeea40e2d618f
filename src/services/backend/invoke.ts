import { createClient, FunctionsFetchError } from '@supabase/supabase-js';
import { safeParse, type GenericSchema } from 'valibot';
import { ErrorBodySchema } from '@contract/error-body';
import { AppError } from '@/types/failure';
import { axiosFetch, refusedWith, type TransportOptions } from './transport';
import type { Project } from './types';

export interface Invocation<T> extends TransportOptions {
  name: string;
  body: object;
  answer: GenericSchema<unknown, T>;
  accessToken: string;
}

async function refusal(response: Response): Promise<AppError> {
  const body = safeParse(ErrorBodySchema, await response.json().catch(() => null));
  if (!body.success) return refusedWith(response.status);
  const { code, credit, message } = body.output;
  return new AppError({ kind: code, noCreditUsed: credit !== undefined }, { cause: message });
}

/** Calls one Edge Function, and checks its answer against the contract. */
export async function invoke<T>(
  { url, anonKey, realtime }: Project,
  { name, body, answer, accessToken, ...transport }: Invocation<T>,
): Promise<T> {
  // Given its token, a client keeps no state, and one for each call gives each its own progress and timeout.
  const supabase = createClient(url, anonKey, {
    realtime,
    accessToken: async () => accessToken,
    global: { fetch: axiosFetch(transport) },
  });
  const { data, error, response } = await supabase.functions.invoke(name, { body });

  if (error instanceof FunctionsFetchError) throw error.context;
  if (error && response) throw await refusal(response);
  const parsed = safeParse(answer, data);
  if (!parsed.success) throw new AppError({ kind: 'serverError' });
  return parsed.output;
}
