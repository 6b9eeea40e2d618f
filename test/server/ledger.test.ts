import assert from 'node:assert/strict';
import { randomUUID as newId } from 'node:crypto';
import { after, test } from 'node:test';
import fc from 'fast-check';

import { PACK_CREDITS } from '@contract/limits';
import { packToken, plusToken } from '../../dev/google-play/tokens';
import { Books } from './ledger/books';
import { duringTryOn, startSuiteStack } from './support/stack';
import { atOnce, signIn } from './support/user';

const SEED = 20_270_107;
const OPERATIONS = 1000;
const USERS = 4;
const LAST_MONTH_OF_PLUS = 3;
const MINUTE_MS = 60_000;

const stack = await startSuiteStack('ledger');
after(stack.close);

/** Midnight in Tokyo, that many months into next year. */
const startOfMonth = (month: number) => Date.UTC(new Date().getUTCFullYear() + 1, month, 1, -9);

const users = await atOnce(USERS, () => signIn(stack));
const books = new Books(LAST_MONTH_OF_PLUS);
const subscription = plusToken('shared', startOfMonth(LAST_MONTH_OF_PLUS + 1));
const codes: { code: string; holders: Set<number> }[] = [];
let minutesIntoMonth = 0;

/** Long enough for any abandoned reservation to come back, as its owner next calls. */
async function passTime(months: number) {
  books.month += months;
  books.refundAbandoned();
  minutesIntoMonth += 10;
  await stack.setClock(new Date(startOfMonth(books.month) + minutesIntoMonth * MINUTE_MS));
  await Promise.all(users.map(({ anonId }) => stack.quotaOf(anonId)));
}

const recentEntry = (pick: number) => books.entries.at(-1 - (pick % Math.min(books.entries.length, 30)))!;

/** Each acts for one user, checks the answer against the books, and says what came of it. */
type Operation = (user: number, pick: number) => Promise<unknown>;

const tryOn: Operation = async (user) => {
  const { requestId, source } = books.enter(user, newId(), 'delivered');
  const answer = await users[user].tryOn({ requestId });
  assert.equal(answer.creditSource ?? answer.code, source ?? 'noCredits');
  return source ?? 'noCredits';
};

const modelFault: Operation = async (user, pick) => {
  const { requestId, state } = books.enter(user, newId(), 'refunded');
  await stack.model.setBehaviour((['fail', 'refuse', 'empty'] as const)[pick % 3]);
  assert.equal((await users[user].tryOn({ requestId })).credit, state);
  await stack.model.setBehaviour('instant');
  return state;
};

/** A function that dies after reserving has made this call and no other. */
const functionDies: Operation = async (user) => {
  const { requestId, source } = books.enter(user, newId(), 'abandoned');
  await stack.sql`select public.reserve_credit(${users[user].anonId}, ${requestId}, null, null)`;
  return source;
};

const cancelFirst: Operation = async (user) => {
  const { requestId } = books.enter(user, newId(), 'unused');
  await users[user].cancel(requestId);
  assert.equal((await users[user].tryOn({ requestId })).code, 'cancelled');
};

const cancelDuring: Operation = async (user) => {
  const { requestId, result, answer } = await duringTryOn(stack, users[user], users[user].cancel);
  const { state } = books.enter(user, requestId, 'refunded');
  assert.deepEqual([result.credit, answer.credit], [state, state]);
  return state;
};

const cancelLater: Operation = async (_, pick) => {
  const entry = recentEntry(pick);
  const before = entry.state;
  books.cancel(entry);
  assert.equal((await users[entry.user].cancel(entry.requestId, 'undelivered')).credit, entry.state);
  return `${before} to ${entry.state}${entry.month < books.month ? ' a month on' : ''}`;
};

const retry: Operation = async (_, pick) => {
  const { user, requestId } = recentEntry(pick);
  assert.match((await users[user].tryOn({ requestId })).code, /^(duplicateRequest|cancelled)$/);
};

const purchase: Operation = async (user, pick) => {
  const receipt = packToken(String(pick % 40));
  const outcome = books.buy(user, receipt) ? 'granted' : 'alreadyGranted';
  assert.equal((await users[user].buy(receipt)).outcome, outcome);
  if (outcome === 'granted') {
    codes.push({ ...(await users[user].call('purchase/recovery-code')), holders: new Set([user]) });
  }
  return outcome;
};

const recover: Operation = async (user, pick) => {
  const { code, holders } = codes[pick % codes.length];
  const moved = books.recover(user, holders);
  assert.equal((await users[user].call('purchase/recover', { code })).moved, moved);
  return moved > 0 ? 'some' : 'none';
};

/** Half of the users never subscribe. */
const restorePlus: Operation = async (user) => {
  books.subscribers.add(user % 2);
  return (await users[user % 2].restore(subscription)).outcome;
};

const minutesPass: Operation = () => passTime(0);
const monthEnds: Operation = () => passTime(1);

const MIX: [Operation, number][] = [
  [tryOn, 50],
  [modelFault, 12],
  [functionDies, 12],
  [cancelFirst, 4],
  [cancelDuring, 6],
  [cancelLater, 26],
  [retry, 8],
  [purchase, 8],
  [recover, 6],
  [restorePlus, 3],
  [minutesPass, 8],
  [monthEnds, 1],
];

/** Without these, a run would prove less than it claims. */
const MUST_OCCUR = [
  ...['plus', 'free', 'pack'].flatMap((source) => [`tryOn ${source}`, `functionDies ${source}`]),
  'tryOn noCredits',
  'modelFault refunded',
  'cancelDuring refunded',
  'cancelLater abandoned to refunded',
  'cancelLater delivered to refunded',
  'cancelLater delivered to refunded a month on',
  'cancelLater delivered to spent',
  'purchase alreadyGranted',
  'recover some',
  'restorePlus plusExpired',
];

test(`${OPERATIONS} mixed operations leave every credit accounted for`, async () => {
  const weighted = MIX.flatMap(([operation, weight]) => Array<Operation>(weight).fill(operation));
  const step = fc.noBias(fc.tuple(fc.constantFrom(...weighted), fc.nat(USERS - 1), fc.nat(9999)));
  const outcomes: string[] = [];
  await passTime(0);
  await purchase(0, 0);
  await tryOn(0, 0);

  for (const [operation, user, pick] of fc.sample(step, { seed: SEED, numRuns: OPERATIONS })) {
    outcomes.push(`${operation.name} ${await operation(user, pick)}`);
    await atOnce(USERS, async (each) => {
      const quota = await stack.quotaOf(users[each].anonId);
      assert.deepEqual(quota, { ...quota, ...books.balanceOf(each) }, `after step ${outcomes.length}`);
    });
  }

  const [{ left }] = await stack.sql`select sum(pack_credits)::integer as left from private.accounts`;
  const paidFor = books.entries.filter(({ source, state }) => source === 'pack' && state !== 'refunded');
  assert.equal(left + paidFor.length, books.receipts.size * PACK_CREDITS);
  assert.deepEqual(
    MUST_OCCUR.filter((outcome) => !outcomes.includes(outcome)),
    [],
  );
});
