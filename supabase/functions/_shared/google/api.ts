import { importPKCS8, SignJWT } from 'jose';
import * as v from 'valibot';

import { ApiError, demand } from '../api-error.ts';
import type { Settings } from '../settings.ts';

/** Each is an API's host name, and also its OAuth scope. */
type GoogleApi = 'playintegrity' | 'androidpublisher';

interface AccessToken {
  value: string;
  renewAt: number;
}

const TIMEOUT_MS = 10_000;
const RENEW_EARLY_SECONDS = 300;

/** How Google says that it does not know a token. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

const ServiceAccountSchema = v.object({
  client_email: v.string(),
  private_key: v.string(),
  token_uri: v.pipe(v.string(), v.url()),
});
const GrantSchema = v.object({ access_token: v.string(), expires_in: v.number() });

const accessTokens = new Map<GoogleApi, AccessToken>();

async function send(url: string, init: RequestInit): Promise<{ status: number; text: string }> {
  try {
    const response = await fetch(url, { ...init, signal: AbortSignal.timeout(TIMEOUT_MS) });
    return { status: response.status, text: await response.text() };
  } catch {
    throw new ApiError('serverError', 'Google did not answer.');
  }
}

async function signIn(settings: Settings, api: GoogleApi): Promise<string> {
  const account = await settings.parsed('GOOGLE_SERVICE_ACCOUNT', async (text) => {
    const file = v.parse(ServiceAccountSchema, JSON.parse(text));
    return { ...file, key: await importPKCS8(file.private_key, 'RS256') };
  });
  const assertion = await new SignJWT({ scope: `https://www.googleapis.com/auth/${api}` })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(account.client_email)
    .setAudience(account.token_uri)
    .setIssuedAt()
    .setExpirationTime('1h')
    .sign(account.key);

  const body = new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion });
  const { status, text } = await send(account.token_uri, { method: 'POST', body });
  demand(status === 200, 'serverError', `Google answered ${status} to GOOGLE_SERVICE_ACCOUNT.`);

  const grant = v.parse(GrantSchema, JSON.parse(text));
  const renewAt = Date.now() + (grant.expires_in - RENEW_EARLY_SECONDS) * 1000;
  accessTokens.set(api, { value: grant.access_token, renewAt });
  return grant.access_token;
}

/**
 * Asks Google about a token, as the service account: a GET, or a POST where there is a body.
 * Null means that Google does not know the token. An outage is never mistaken for that.
 */
export async function askGoogle(
  settings: Settings,
  api: GoogleApi,
  path: string,
  body?: object,
): Promise<object | null> {
  const url = new URL(path, settings.optional('GOOGLE_API_URL') ?? `https://${api}.googleapis.com`).href;
  const ask = (token: string): ReturnType<typeof send> =>
    send(url, {
      method: body ? 'POST' : 'GET',
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
      body: body && JSON.stringify(body),
    });

  const kept = accessTokens.get(api);
  let answer = kept && kept.renewAt > Date.now() ? await ask(kept.value) : null;
  if (!answer || answer.status === 401) answer = await ask(await signIn(settings, api));

  if (UNKNOWN_TOKEN_STATUSES.includes(answer.status)) return null;
  demand(answer.status < 300, 'serverError', `Google's ${api} answered ${answer.status}.`);
  return JSON.parse(answer.text || '{}');
}
