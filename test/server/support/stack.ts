import { setTimeout as sleep } from 'node:timers/promises';

import { APPLE_BUNDLE_ID, APPLE_TEAM_ID } from '../../../dev/apple/app';
import { createRoot } from '../../../dev/apple/certificates';
import { type Stack, startStack } from '../../../dev/stack';
import { TEST_PORT } from '../../support/site';
import type { User } from './user';

/** Each has a stack of its own, so that they can run side by side. */
const PORT_OFFSETS = { tryOn: 0, proofs: 10, guards: 20, ledger: 30, smallBench: 60, largeBench: 80 };

export const appleRoot = createRoot();
export const APPLE_SETTINGS = { APPLE_TEAM_ID, APPLE_BUNDLE_ID };

export function startSuiteStack(suite: keyof typeof PORT_OFFSETS) {
  const root = appleRoot.der.toString('base64');
  return startStack({
    port: TEST_PORT + PORT_OFFSETS[suite],
    fresh: true,
    behaviour: 'instant',
    settings: APPLE_SETTINGS,
    appleRoots: { appAttest: root, appStore: root },
  });
}

/** Makes every user as good as new, which is far quicker than signing in again. */
export async function forgetUsers({ sql }: Stack) {
  await sql`truncate private.subscriptions, private.attest_keys, private.rate_windows cascade`;
}

/** Sends a try-on, and does something while the model works on it. Gives both outcomes. */
export async function duringTryOn<Result>(
  { model }: Stack,
  user: User,
  meanwhile: (requestId: string) => Promise<Result>,
) {
  const request = await user.request();
  await model.setBehaviour('hold');
  let answered = false;
  const answer = user
    .call('generate', request)
    .catch((error) => error)
    .finally(() => (answered = true));
  while (!answered && (await model.state()).held === 0) await sleep(5);

  await model.setBehaviour('instant');
  const result = await meanwhile(request.requestId).finally(model.release);
  return { requestId: request.requestId, result, answer: await answer };
}
