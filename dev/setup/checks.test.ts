import assert from 'node:assert/strict';
import { test } from 'node:test';

import { isOlder, matchesLock } from './checks.js';

test('Node versions are compared as numbers', () => {
  for (const version of ['8.17.0', '18.20.4', '20.9.0', '20.18.3'])
    assert.ok(isOlder(version, '20.19'), version);
  for (const version of ['20.19.0', '20.100.0', '22.0.0']) assert.ok(!isOlder(version, '20.19'), version);
});

const locked = {
  packages: {
    '': { version: '1.0.0' },
    'node_modules/expo': { version: '57.0.34' },
    'node_modules/fsevents': { version: '2.3.3', optional: true },
  },
};

test("an install without another platform's binaries matches the lock file", () => {
  assert.ok(matchesLock(locked, { packages: { 'node_modules/expo': { version: '57.0.34' } } }));
});

test('a missing package or another version does not match', () => {
  assert.ok(!matchesLock(locked, { packages: {} }));
  assert.ok(!matchesLock(locked, { packages: { 'node_modules/expo': { version: '57.0.1' } } }));
});
