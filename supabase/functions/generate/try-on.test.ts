// What a real database cannot be made to do on cue: count its round trips, and fail at each one.
import assert from 'node:assert/strict';

import { createAttestKey } from '../../../dev/apple/app-attest.ts';
import { APPLE_APP_ID, APPLE_BUNDLE_ID, APPLE_TEAM_ID } from '../../../dev/apple/app.ts';
import { createRoot } from '../../../dev/apple/certificates.ts';
import { jpegOutline } from '../../../test/server/support/jpeg-outline.ts';
import { verifyAttestation } from '../_shared/apple/app-attest.ts';
import { proofText } from '../_shared/contract/proof.ts';
import type { Database } from '../_shared/database.ts';
import { sha256Hex } from '../_shared/digest.ts';
import type { LogLine } from '../_shared/platform.ts';
import { router } from '../_shared/router.ts';
import { settingsFrom } from '../_shared/settings.ts';
import { routes } from './routes.ts';

const root = createRoot();
const key = createAttestKey(root);
const publicKey = verifyAttestation(
  { challenge: '', keyId: key.keyId, attestation: key.attest('') },
  { root: root.der, appId: APPLE_APP_ID, environments: ['production'] },
  new Date(),
);
const photo = jpegOutline().toString('base64');

const ANSWERS: Record<string, object> = {
  admit: { generationEnabled: true, attestKey: { keyId: key.keyId, publicKey } },
  check_request: { refusal: null },
  reserve_credit: { source: 'free' },
  finish_request: { deliver: true, quota: {} },
};

async function tryOn({ failing = '', modelStatus = 200, settings = {} } = {}) {
  const steps: string[] = [];
  const log: LogLine[] = [];
  const model = Deno.serve({ hostname: '127.0.0.1', port: 0, onListen() {} }, async (request) => {
    await request.arrayBuffer();
    steps.push('model');
    return Response.json({ data: [{ b64_json: photo }] }, { status: modelStatus });
  });
  const IMAGE_MODEL_URL = `http://127.0.0.1:${model.addr.port}`;
  const values: Record<string, string> = { APPLE_TEAM_ID, APPLE_BUNDLE_ID, IMAGE_MODEL_URL, ...settings };
  const database = (name: string) => {
    steps.push(name);
    return name === failing ? Promise.reject(new TypeError(photo)) : Promise.resolve(ANSWERS[name]);
  };
  const handle = router(routes, {
    settings: settingsFrom((name) => values[name]),
    authenticate: () => Promise.resolve({ anonId: 'me', database: database as Database }),
    log: (line) => log.push(line),
  });

  const request = { requestId: crypto.randomUUID(), styleId: 'flapper-bob', colour: 'keep', photo } as const;
  const text = await proofText({ ...request, anonId: 'me' }, (input) => Promise.resolve(sha256Hex(input)));
  const proof = { kind: 'appAttest', keyId: key.keyId, assertion: key.assert(text) };
  const response = await handle(
    new Request('http://127.0.0.1/generate', {
      method: 'POST',
      headers: { Authorization: 'Bearer token' },
      body: JSON.stringify({ ...request, promptHints: '', consent: true, proof }),
    }),
  );
  await model.shutdown();
  return { body: await response.json(), steps, log };
}

Deno.test('a try-on takes three round trips, whether the model answers or fails', async () => {
  for (const modelStatus of [200, 500]) {
    const { steps } = await tryOn({ modelStatus });
    assert.deepEqual(steps, ['admit', 'reserve_credit', 'model', 'finish_request']);
  }
});

Deno.test('when the database fails, no picture leaves and only what is certain is said', async () => {
  const failure = { code: 'serverError', message: 'Unexpected TypeError.' };
  assert.deepEqual((await tryOn({ failing: 'admit' })).body, { ...failure, credit: 'unused' });
  assert.deepEqual((await tryOn({ failing: 'reserve_credit' })).body, failure);
  assert.deepEqual((await tryOn({ failing: 'finish_request' })).body, failure);

  const { body } = await tryOn({ failing: 'finish_request', modelStatus: 500 });
  assert.deepEqual(body, { code: 'modelError', message: 'The image model answered 500.' });
});

Deno.test("an unexpected error's own words stay out of the log", async () => {
  const { log } = await tryOn({ failing: 'reserve_credit' });
  assert.deepEqual(
    log.map(({ outcome }) => outcome),
    ['serverError: Unexpected TypeError.'],
  );
});

Deno.test('a missing setting is named in the log, and refuses before a credit is taken', async () => {
  for (const name of ['IMAGE_MODEL_URL', 'APPLE_TEAM_ID']) {
    const { body, steps, log } = await tryOn({ settings: { [name]: '' } });
    assert.deepEqual([body.code, body.credit], ['serverError', 'unused']);
    assert.deepEqual(steps, ['admit', 'check_request']);
    assert.equal(log[0].outcome, `serverError: The setting ${name} is missing.`);
  }
});
