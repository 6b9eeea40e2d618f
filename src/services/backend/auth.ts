import {
  createClient,
  isAuthSessionMissingError,
  type AuthResponse,
  type SupabaseClient,
} from '@supabase/supabase-js';
import { AppError } from '@/types/failure';
import { axiosFetch, refusedWith } from './transport';
import type { Project } from './types';

const AUTH_TIMEOUT_MS = 8_000;
const BAD_REQUEST = 400;

/** With a 400, Auth's ways of saying that a refresh token will never work again. */
const SESSION_ENDED = [
  'refresh_token_not_found',
  'refresh_token_already_used',
  'session_expired',
  'user_not_found',
  'validation_failed',
];

export interface Session {
  anonId: string;
  accessToken: string;
  refreshToken: string;
  /** By the device's own clock, so that a wrong clock does no harm. */
  expiresAt: number;
}

let clientCount = 0;

/**
 * One request to Auth, on a client of its own that remembers nothing. A lasting client would retry an outage
 * for 25 s, repeat that failure for another minute, and delete the session on a 429.
 * Null means that the session has ended for good.
 */
async function askAuth(
  { url, anonKey, realtime }: Project,
  ask: (auth: SupabaseClient['auth']) => Promise<AuthResponse>,
): Promise<Session | null> {
  const send = axiosFetch({ timeoutMs: AUTH_TIMEOUT_MS });
  let status = 0;
  let unanswered: unknown;

  const sendOnce: typeof fetch = async (...request) => {
    try {
      const response = await send(...request);
      status = response.status;
      if (status < 500 && response.headers.get('content-type')?.includes('json')) return response;
    } catch (error) {
      unanswered = error;
    }
    // An answer that the SDK does not retry.
    return new Response('{}', { status: 408 });
  };

  const { auth } = createClient(url, anonKey, {
    realtime,
    global: { fetch: sendOnce },
    auth: {
      persistSession: false,
      autoRefreshToken: false,
      detectSessionInUrl: false,
      storageKey: `auth-${clientCount++}`,
    },
  });
  const { data, error } = await ask(auth);
  await auth.dispose();

  if (data.session) {
    return {
      anonId: data.session.user.id,
      accessToken: data.session.access_token,
      refreshToken: data.session.refresh_token,
      expiresAt: Date.now() + data.session.expires_in * 1000,
    };
  }
  const ended = isAuthSessionMissingError(error) || SESSION_ENDED.includes(error?.code ?? '');
  if (status === BAD_REQUEST && ended) return null;
  throw unanswered ?? refusedWith(status);
}

export async function signIn(project: Project): Promise<Session> {
  const session = await askAuth(project, (auth) => auth.signInAnonymously());
  if (!session) throw new AppError({ kind: 'unauthenticated' });
  return session;
}

export function refresh(project: Project, { refreshToken }: Session): Promise<Session | null> {
  return askAuth(project, (auth) => auth.refreshSession({ refresh_token: refreshToken }));
}
