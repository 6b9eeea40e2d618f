import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { lanAddress } from './addresses';
import { loadEnvFiles, readSettings } from './settings';

const backendFor = (url?: string, key?: string) =>
  readSettings({ EXPO_PUBLIC_SUPABASE_URL: url, EXPO_PUBLIC_SUPABASE_ANON_KEY: key }).backend;

test('with nothing set, or blanks, the app is on 8081 and a local stack is asked for', () => {
  assert.equal(readSettings({ PORT: '' }).appPort, 8081);
  assert.deepEqual(backendFor('', ' '), { kind: 'local', port: 54321 });
});

test('an address on this computer is a local stack, and any other is hosted', () => {
  for (const url of ['http://127.0.0.1:5000', ' http://localhost:5000/ ', 'http://[::1]:5000']) {
    assert.deepEqual(backendFor(url, 'key'), { kind: 'local', port: 5000, anonKey: 'key' });
  }
  assert.equal(backendFor('https://localhost.example', 'key').kind, 'hosted');
});

test('a setting that is missing or wrong is named', () => {
  assert.throws(() => backendFor('https://project.example'), /EXPO_PUBLIC_SUPABASE_ANON_KEY is missing/);
  assert.throws(() => backendFor(undefined, 'key'), /EXPO_PUBLIC_SUPABASE_URL is missing/);
  assert.throws(() => backendFor('localhost:54321', 'key'), /starts with http/);
  assert.throws(() => backendFor('https://project.example', 'sb_secret_123'), /secret key/);
  assert.throws(() => readSettings({ PORT: '80a' }), /PORT is "80a"/);
});

const folder = mkdtempSync(join(tmpdir(), 'forelock-'));
after(() => rmSync(folder, { recursive: true }));
function saved(name: string, text: string, encoding: BufferEncoding = 'utf8') {
  writeFileSync(join(folder, name), text, encoding);
  return join(folder, name);
}

test('.env is read as editors save it, under .env.local and the real environment', () => {
  const files = [
    saved('.env.local', 'B=local'),
    saved('.env', '\uFEFFA = "1"\r\n  \r\n  # note\r\nexport D=4\r\nB=2\r\nC=3'),
  ];
  assert.deepEqual(loadEnvFiles({ C: 'real' }, files), { A: '1', B: 'local', C: 'real', D: '4' });
  assert.throws(() => loadEnvFiles({}, [saved('.env', '\uFEFFA=1', 'utf16le')]), /UTF-8/);
});

test("a phone gets the real network's address, and never loopback or a container's", () => {
  const on = (address: string, internal = false) => [{ family: 'IPv4', address, internal }];
  const unreachable = { lo: on('127.0.0.1', true), docker0: on('172.17.0.1'), en5: on('169.254.3.4') };
  assert.equal(lanAddress(unreachable as never), undefined);
  assert.equal(lanAddress({ ...unreachable, wlan0: on('192.0.2.20') } as never), '192.0.2.20');
});
