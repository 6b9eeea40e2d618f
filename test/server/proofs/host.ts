import assert from 'node:assert/strict';

import type { ErrorBody } from '@contract/error-body';
import type { Stack } from '../../../dev/stack';
import type { User } from '../support/user';

/** One place where the functions run. */
export interface Host {
  stack: Stack;
  google: Stack['google'];
  /** Three of them, with no history at the start of each test. */
  users: User[];
}

/** The reason matters: a refusal for another one would hide a missing check. */
export async function assertRefused(answer: Promise<ErrorBody>, code: ErrorBody['code'], reason: RegExp) {
  assert.equal((await answer).code, code, String(reason));
  assert.match((await answer).message, reason);
}
