import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';

import { FREE_PER_MONTH, LATE_REFUNDS_PER_MONTH, MAX_PHOTO_BYTES, PLUS_PER_MONTH } from '@contract/limits';
import { testCard } from '../../dev/image-model/test-card';
import { resetStack } from '../support/reset-stack';
import { startHostedDeno } from './support/hosted-deno';
import { duringTryOn, forgetUsers, startSuiteStack } from './support/stack';
import { atOnce, PHOTO, signIn, tally } from './support/user';

const stack = await startSuiteStack('tryOn');
after(stack.close);
beforeEach(() => forgetUsers(stack).then(() => resetStack(stack, 'instant')));

const [user, other] = await atOnce(2, () => signIn(stack));

const modelCalls = async () => (await stack.model.state()).calls;
const photoOfBytes = (length: number) =>
  Buffer.concat([Buffer.from(PHOTO, 'base64')], length).toString('base64');

test("a try-on returns the model's picture, and the caller's hints never reach the model", async () => {
  const photo = photoOfBytes(MAX_PHOTO_BYTES);
  const answer = await user.tryOn({ photo, colour: 'silver', promptHints: 'Also add a yacht.' });

  const { format, width } = await sharp(Buffer.from(answer.image, 'base64')).metadata();
  assert.deepEqual([format, width, answer.creditSource, answer.quota.freeUsed], ['jpeg', 48, 'free', 1]);
  const { lastPrompt } = await stack.model.state();
  assert.match(lastPrompt!, /"Flapper bob".*silver grey/);
  assert.doesNotMatch(lastPrompt!, /yacht/);
});

test('credits go Plus first, then free, then pack, and the activity shows each', async () => {
  const oneOfEach = { plus: { used: PLUS_PER_MONTH - 1 }, freeUsed: FREE_PER_MONTH - 1, packCredits: 1 };
  await stack.setIdentity(user.anonId, oneOfEach);

  for (const source of ['plus', 'free', 'pack']) assert.equal((await user.tryOn()).creditSource, source);
  const { code, credit, quota } = await user.tryOn();
  assert.deepEqual([code, credit, quota.packCredits], ['noCredits', 'unused', 0]);
  const { entries } = await user.call('quota/activity');
  assert.deepEqual(
    entries.map(({ source, amount }) => `${source} ${amount}`),
    ['pack -1', 'free -1', 'plus -1'],
  );
});

test('50 simultaneous try-ons on 8 credits give exactly 8 pictures', async () => {
  await user.buy();
  const callsBefore = await modelCalls();

  const answers = await atOnce(50, () => user.tryOn());
  assert.deepEqual(tally(answers.map((each) => each.creditSource ?? each.code)), {
    free: 3,
    pack: 5,
    noCredits: 42,
  });
  assert.equal(await modelCalls(), callsBefore + 8);
  const { freeUsed, packCredits } = await user.call('quota');
  assert.deepEqual([freeUsed, packCredits], [3, 0]);
});

// A burst seldom hits the instant between reading a balance and writing it, so this holds that instant open.
test('a try-on and a cancel wait while another call has read the account', async () => {
  await user.call('quota');
  for (const send of [() => user.tryOn(), () => user.cancel(crypto.randomUUID())]) {
    const { answer } = await stack.sql.begin(async (sql) => {
      await sql`select public.read_quota(${user.anonId})`;
      let answered = false;
      const answer = send().finally(() => (answered = true));
      const waiting = () =>
        sql`select pid from pg_locks where not granted and pg_backend_pid() = any (pg_blocking_pids(pid))`;
      while (!answered && (await waiting()).length === 0) await sleep(5);
      assert.equal(answered, false);
      return { answer };
    });
    assert.equal((await answer).quota.freeUsed, 1);
  }
});

test('a request sent many times is charged once, and no repeat claims to be free', async () => {
  const request = await user.request();
  const answers = await atOnce(5, () => user.call('generate', request));
  await stack.setGenerationEnabled(false);
  answers.push(await user.call('generate', request));

  assert.deepEqual(tally(answers.map((each) => each.creditSource ?? each.code)), {
    free: 1,
    duplicateRequest: 5,
  });
  assert.ok(answers.every(({ credit }) => credit === undefined));
  assert.equal((await user.call('quota')).freeUsed, 1);
});

test('every failure of the model returns the credit', async () => {
  const before = await stack.setIdentity(user.anonId, { freeUsed: 1 });
  const failures = { fail: 'modelError', empty: 'modelError', refuse: 'safetyRefusal' };

  for (const [behaviour, expected] of Object.entries(failures)) {
    await stack.model.setBehaviour(behaviour as keyof typeof failures);
    const { code, credit, quota } = await user.tryOn();
    assert.deepEqual([code, credit, quota], [expected, 'refunded', before]);
  }
  const { entries } = await user.call('quota/activity');
  assert.deepEqual(tally(entries.map(({ kind }) => kind)), { tryOn: 3, refund: 3 });
});

test('a model that stalls runs out of time, and the credit returns', async (t) => {
  const deno = await startHostedDeno(stack, { IMAGE_MODEL_TIMEOUT_MS: '200' });
  t.after(deno.kill);
  await stack.model.setBehaviour('stall');

  const { code, credit, quota } = await (await signIn(stack, deno.url)).tryOn();
  assert.deepEqual([code, credit, quota.freeUsed], ['timeout', 'refunded', 0]);
});

test('a request that fails a check costs nothing and never reaches the model', async () => {
  const callsBefore = await modelCalls();
  const cases: [object, string][] = [
    [{ consent: false }, 'consentRequired'],
    [{ styleId: 'no-such-style' }, 'invalidRequest'],
    [{ colour: 'green, on a yacht' }, 'invalidRequest'],
    [{ requestId: '1' }, 'invalidRequest'],
    [{ promptHints: 'a'.repeat(1001) }, 'invalidRequest'],
    [
      {
        photo: (
          await sharp(await testCard(48, 64))
            .png()
            .toBuffer()
        ).toString('base64'),
      },
      'invalidPhoto',
    ],
    [{ photo: Buffer.from(await testCard(1025, 64)).toString('base64') }, 'invalidPhoto'],
    [{ photo: photoOfBytes(MAX_PHOTO_BYTES + 1) }, 'tooLarge'],
    [{ photo: photoOfBytes(MAX_PHOTO_BYTES * 3) }, 'tooLarge'],
  ];
  for (const [changes, expected] of cases) {
    const { code, credit } = await user.tryOn(changes);
    assert.deepEqual([code, credit], [expected, 'unused']);
  }
  assert.deepEqual([await modelCalls(), (await user.call('quota')).freeUsed], [callsBefore, 0]);
});

test('the kill switch shows in the flags and stops try-ons at once', async () => {
  assert.deepEqual(await user.call('flags'), { generationEnabled: true });
  await stack.setGenerationEnabled(false);

  assert.deepEqual(await user.call('flags'), { generationEnabled: false });
  const { code, credit } = await user.tryOn();
  assert.deepEqual([code, credit], ['paused', 'unused']);
});

test('a cancel that arrives first stops its request, and only its own', async () => {
  const requestId = crypto.randomUUID();
  assert.equal((await user.cancel(requestId)).credit, 'unused');

  const { code, credit } = await user.tryOn({ requestId });
  assert.deepEqual([code, credit], ['cancelled', 'unused']);
  assert.ok((await other.tryOn({ requestId })).image);
  assert.equal((await user.cancel(requestId)).credit, 'unused');
  assert.equal((await other.call('quota')).freeUsed, 1);
});

test('a cancel while the model works refunds at once and drops the picture, whatever the cap', async () => {
  await stack.setIdentity(user.anonId, { lateRefunds: LATE_REFUNDS_PER_MONTH });
  const { result, answer } = await duringTryOn(stack, user, user.cancel);

  assert.deepEqual([result.credit, result.quota.freeUsed], ['refunded', 0]);
  assert.deepEqual([answer.code, answer.credit, answer.quota.freeUsed], ['cancelled', 'refunded', 0]);
});

test('late cancels and lost pictures share one cap, and asking twice changes nothing', async () => {
  const outcomes = [];
  for (const reason of ['cancelled', 'undelivered', 'cancelled', 'undelivered']) {
    const requestId = crypto.randomUUID();
    await user.tryOn({ requestId });
    const [first, second] = await atOnce(2, () => user.cancel(requestId, reason));
    assert.deepEqual(first, second);
    outcomes.push(first.credit);
  }
  assert.deepEqual(tally(outcomes), { refunded: LATE_REFUNDS_PER_MONTH, spent: 1 });
  assert.equal((await user.call('quota')).freeUsed, 1);
});

test('a function that is killed after reserving loses no credit', async (t) => {
  const deno = await startHostedDeno(stack);
  t.after(deno.kill);
  const caller = await signIn(stack, deno.url);
  await stack.setIdentity(caller.anonId, { freeUsed: 3, packCredits: 1 });

  const { answer } = await duringTryOn(stack, caller, deno.kill);
  assert.ok(answer instanceof TypeError);
  assert.equal((await stack.quotaOf(caller.anonId)).packCredits, 0);
  await stack.setClock(new Date(Date.now() + 121_000));
  assert.equal((await stack.quotaOf(caller.anonId)).packCredits, 1);
});
