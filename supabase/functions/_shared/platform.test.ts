import assert from 'node:assert/strict';
import { SignJWT } from 'jose';

import { supabasePlatform } from './platform.ts';
import { settingsFrom } from './settings.ts';

async function authenticate(role: string, authStatus: number) {
  const auth = Deno.serve({ hostname: '127.0.0.1', port: 0, onListen() {} }, () =>
    Response.json({}, { status: authStatus }),
  );
  const values: Record<string, string> = {
    SUPABASE_URL: `http://127.0.0.1:${auth.addr.port}`,
    SUPABASE_SECRET_KEYS: '{"default":"key"}',
  };
  const token = await new SignJWT({ role, sub: 'me' })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime('1h')
    .sign(new Uint8Array(32));
  try {
    return await supabasePlatform(settingsFrom((name) => values[name])).authenticate(token);
  } finally {
    await auth.shutdown();
  }
}

Deno.test("only a user's token that Auth accepts names a user", async () => {
  assert.equal((await authenticate('authenticated', 200)).anonId, 'me');
  await assert.rejects(authenticate('anon', 200), { code: 'unauthenticated' });
  await assert.rejects(authenticate('authenticated', 403), { code: 'unauthenticated' });
});

// The SDK leaves the body of a 5xx unread.
Deno.test('an outage of Auth is never blamed on the session', { sanitizeResources: false }, async () => {
  for (const status of [429, 500, 503, 540]) {
    await assert.rejects(authenticate('authenticated', status), { code: 'serverError' });
  }
});
