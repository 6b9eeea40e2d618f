import type { Keychain } from '@/services/keychain/types';
import { refresh, signIn, type Session } from './auth';
import type { Project } from './types';

/** Long enough for a slow upload to finish on the token that it started with. */
const EXPIRY_MARGIN_MS = 120_000;

export interface Sessions {
  stored: () => Promise<Session | null>;
  /** A session to call with. Pass one that the server has refused to have it renewed early. */
  usable: (refused?: Session) => Promise<Session>;
}

/** Keeps the anonymous session. It holds paid credits, so only Auth's word that it has ended replaces it. */
export function keepSessions(project: Project, keychain: Keychain): Sessions {
  let loading: Promise<Session> | null = null;

  async function stored(): Promise<Session | null> {
    const text = await keychain.read('session');
    return text ? (JSON.parse(text) as Session) : null;
  }

  async function load(refused?: Session): Promise<Session> {
    const known = await stored();
    const isFresh = known && known.expiresAt - Date.now() > EXPIRY_MARGIN_MS;
    if (isFresh && known.accessToken !== refused?.accessToken) return known;

    const renewed = (known && (await refresh(project, known))) ?? (await signIn(project));
    await keychain.write('session', JSON.stringify(renewed));
    return renewed;
  }

  // Calls that start together share one load, or each would sign in as someone else.
  function usable(refused?: Session): Promise<Session> {
    loading ??= load(refused).finally(() => {
      loading = null;
    });
    return loading;
  }

  return { stored, usable };
}
