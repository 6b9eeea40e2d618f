import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { createAppStore } from '../../dev/apple/app-store';
import { packToken, plusToken } from '../../dev/google-play/tokens';
import { supabase } from '../../dev/stack/cli';
import { startHostedDeno } from './support/hosted-deno';
import { appleRoot, startSuiteStack } from './support/stack';
import { ANSWER_SCHEMAS, atOnce, PHOTO, signIn, tally } from './support/user';

const stack = await startSuiteStack('guards');
after(stack.close);

const { sql } = stack;
const tables = (await sql`select tablename from pg_tables where schemaname = 'private'`).map(
  (row) => row.tablename,
);
const keyHeaders = (key: string) => ({
  apikey: key,
  Authorization: `Bearer ${key}`,
  'Content-Type': 'application/json',
});

test('the SQL tests in supabase/tests pass', async (t) => {
  const report = await supabase(stack.port, 'test', 'db');
  assert.match(report, /Result: PASS/);
  t.diagnostic(report.match(/Files=\d+, Tests=\d+/)![0]);
});

test("no function answers without a user's own token", async () => {
  const { headers: own } = await signIn(stack);
  const claims = { role: 'authenticated', sub: crypto.randomUUID(), exp: Date.now() };
  const altered = own.Authorization.replace(
    /\..*\./,
    `.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.`,
  );

  for (const name of Object.keys(ANSWER_SCHEMAS)) {
    for (const headers of [
      { apikey: stack.anonKey },
      keyHeaders(stack.anonKey),
      { ...own, Authorization: altered },
    ]) {
      const response = await fetch(`${stack.url}/functions/v1/${name}`, { method: 'POST', headers });
      assert.deepEqual([response.status, (await response.json()).code], [401, 'unauthenticated'], name);
    }
  }
});

test("the app's key and a user's token reach no table and no SQL function", async () => {
  const user = await signIn(stack);
  const functions = await sql`
    select proname, proargnames, proargtypes::regtype[]::text[] as types from pg_proc
    where pronamespace = 'public'::regnamespace and 'p_anon_id' = any (proargnames)`;
  const samples = {
    uuid: user.anonId,
    text: 'pending',
    boolean: true,
    integer: 1,
    bigint: 1,
    'timestamp with time zone': new Date(),
  };
  const succeeds = async (path: string, init: RequestInit) =>
    (await fetch(`${stack.url}/rest/v1/${path}`, init)).ok;
  assert.ok(functions.length > 0 && tables.length > 0);

  for (const headers of [keyHeaders(stack.anonKey), user.headers]) {
    for (const { proname, proargnames, types } of functions) {
      const args = Object.fromEntries(proargnames.map((name, index) => [name, samples[types[index]]]));
      const call = { method: 'POST', body: JSON.stringify(args) };
      // The same call with the secret key shows that only the caller is at fault.
      assert.equal(
        await succeeds(`rpc/${proname}`, { ...call, headers: keyHeaders(stack.serviceKey) }),
        true,
        proname,
      );
      assert.equal(await succeeds(`rpc/${proname}`, { ...call, headers }), false, proname);
    }
    for (const table of tables) {
      for (const schema of ['public', 'private']) {
        const inSchema = { ...headers, 'Accept-Profile': schema, 'Content-Profile': schema };
        assert.equal(await succeeds(table, { headers: inSchema }), false, table);
      }
    }
    const enrich = {
      method: 'PATCH',
      headers: { ...headers, 'Content-Profile': 'private' },
      body: '{"pack_credits":9}',
    };
    assert.equal(await succeeds(`accounts?anon_id=eq.${user.anonId}`, enrich), false);
  }
  assert.equal((await user.call('quota')).packCredits, 0);
});

test('a bad body is refused with its cause', async () => {
  const user = await signIn(stack);
  const refusalOf = async (body: string) =>
    Object.values(await user.call('purchase/recover', body)).join(': ');

  assert.equal(await refusalOf(''), 'invalidRequest: The body is not a JSON object.');
  assert.equal(await refusalOf('{"code":'), 'invalidRequest: The body is not a JSON object.');
  assert.equal(await refusalOf('{"code":7}'), 'invalidRequest: The field code is missing or not valid.');
  assert.equal(await refusalOf(' '.repeat(32_769)), 'tooLarge: The body is over 32768 bytes.');
  assert.match(await refusalOf(`\uFEFF{"code":"' or true --"}`), /^invalidRecoveryCode/);
});

test('a caller past the rate is told how long to wait, and holds up nothing else', async () => {
  const [user, other] = await atOnce(2, () => signIn(stack));
  const guess = (guesser = user) => guesser.call('purchase/recover', { code: 'guess' });

  const answers = await atOnce(14, () => guess());
  assert.deepEqual(tally(answers.map(({ code }) => code)), { invalidRecoveryCode: 10, rateLimited: 4 });
  assert.equal((await guess(other)).code, 'invalidRecoveryCode');
  assert.equal((await user.call('quota')).freeUsed, 0);

  const { retryAfterSeconds } = await guess();
  assert.ok(retryAfterSeconds >= 1 && retryAfterSeconds <= 60);
  await sql`update private.rate_windows set ends_at = ends_at - make_interval(secs => ${retryAfterSeconds})`;
  assert.equal((await guess()).code, 'invalidRecoveryCode');
});

test('no image, prompt, receipt, proof or recovery code reaches a log or a table', async (t) => {
  const deno = await startHostedDeno(stack);
  t.after(deno.kill);
  const user = await signIn(stack, deno.url);
  const [pack, plus] = [packToken('pack'), plusToken('plus', Date.now() + 3_600_000)];
  const signedPack = createAppStore(appleRoot).pack('1');
  const typed = 'words that somebody typed';

  const request = await user.request({ promptHints: typed });
  const { image } = await user.call('generate', request);
  const { lastPrompt } = await stack.model.state();
  await Promise.all([user.buy(pack), user.restore(plus), user.buy(signedPack, 'apple')]);
  const { code } = await user.call('purchase/recovery-code');
  await user.call('purchase/recover', { code });

  // Failures are where a careless log would quote its input.
  await Promise.all([user.buy(pack, 'apple'), user.buy(signedPack), user.restore(signedPack, 'apple')]);
  await Promise.all(
    [{ styleId: typed }, { colour: typed }, { consent: PHOTO }].map((each) => user.tryOn(each)),
  );
  await user.call('generate', PHOTO);
  await stack.model.setBehaviour('refuse');
  await user.tryOn();
  await stack.model.setBehaviour('instant');

  const log = await deno.kill();
  const lines = log.trim().split('\n');
  assert.equal(lines.length, 14);
  for (const line of lines)
    assert.deepEqual(Object.keys(JSON.parse(line)), ['anonId', 'styleId', 'outcome', 'latencyMs']);

  const everyTable = await sql`
    select schemaname, tablename from pg_tables where schemaname in ('private', 'public', 'auth', 'storage')`;
  const rows = await Promise.all(
    everyTable.map(
      ({ schemaname, tablename }) => sql`select kept::text from ${sql(schemaname)}.${sql(tablename)} kept`,
    ),
  );
  const stored = JSON.stringify(rows);
  assert.ok(stored.includes('apple:Production:1') && log.includes(user.anonId));

  const secrets = [PHOTO, image, lastPrompt, typed, pack, plus, signedPack, JSON.stringify(request.proof)];
  for (const piece of [...secrets, code, code.replaceAll('-', '')].flatMap((secret) =>
    secret.match(/.{20}/g),
  )) {
    assert.ok(!log.includes(piece) && !stored.includes(piece), piece);
  }
});
