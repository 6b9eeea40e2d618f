import { createClient, type SupabaseClient } from '@supabase/supabase-js';

import { ApiError, demand } from './api-error.ts';
import type { Database } from './database.ts';
import { type Settings, settingsFrom } from './settings.ts';

/** All that is ever logged. */
export interface LogLine {
  anonId: string | null;
  styleId: string | null;
  outcome: string;
  latencyMs: number;
}

/** What the functions need of the place where they run. */
export interface Platform {
  settings: Settings;
  authenticate(token: string): Promise<{ anonId: string; database: Database }>;
  log(line: LogLine): void;
}

/** Auth's answers to a bad token. Any other failure is an outage, and says nothing about the user. */
const BAD_TOKEN_STATUSES = [400, 401, 403, 404];

async function userOf(client: SupabaseClient, token: string): Promise<string> {
  // The SDK throws, and does not answer, when a token is not even JSON.
  const answer = await client.auth.getClaims(token).catch(() => null);
  if (answer?.error && !BAD_TOKEN_STATUSES.includes(answer.error.status ?? 0)) {
    throw new ApiError('serverError', 'Auth could not check the session.');
  }
  const claims = answer?.data?.claims;
  demand(claims?.role === 'authenticated', 'unauthenticated', 'The session is not valid.');
  return claims.sub;
}

function databaseOf(client: SupabaseClient, anonId: string): Database {
  return async (name, ...[args]) => {
    const { data, error, status } = await client.rpc(name, { ...args, p_anon_id: anonId });
    demand(!error, 'serverError', `The database failed in ${name} (${error?.code || status}).`);
    return data;
  };
}

export function supabasePlatform(settings = settingsFrom((name) => Deno.env.get(name))): Platform {
  const secretKey: string = JSON.parse(settings.required('SUPABASE_SECRET_KEYS')).default;
  const client = createClient(settings.required('SUPABASE_URL'), secretKey, {
    auth: { persistSession: false, autoRefreshToken: false },
  });

  return {
    settings,
    async authenticate(token) {
      const anonId = await userOf(client, token);
      return { anonId, database: databaseOf(client, anonId) };
    },
    log: (line) => console.log(JSON.stringify(line)),
  };
}
