import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import serve from 'serve-handler';

/** The first of a hundred ports that the tests may use. */
export const TEST_PORT = Number(process.env.FORELOCK_TEST_PORT ?? 25300);
export const TEST_SITE = `.cache/site-${TEST_PORT}`;

// One export serves every stack: these are filled in when it is served.
const BLANKS = { url: 'FORELOCK_TEST_URL', anonKey: 'FORELOCK_TEST_KEY' };
export const BLANK_SETTINGS = {
  EXPO_PUBLIC_SUPABASE_URL: BLANKS.url,
  EXPO_PUBLIC_SUPABASE_ANON_KEY: BLANKS.anonKey,
};

/** Runs Expo with no setting but those given, whatever the developer's own are. */
export async function expo(args: string[], settings = {}, cwd = '.') {
  const inherited = Object.entries(process.env).filter(
    ([name]) => !/^(EXPO_PUBLIC_|FORELOCK_DEV_|NODE_)/.test(name),
  );
  const env = {
    ...Object.fromEntries(inherited),
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
    ...settings,
  };
  const child = spawn(process.execPath, ['node_modules/expo/bin/cli', ...args], { cwd, env });
  const [out, errors, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  if (code !== 0)
    throw new Error(`expo ${args.join(' ')} failed:\n${out.slice(-2000)}\n${errors.slice(0, 4000)}`);
}

/** The web export, with the development adapters. FORELOCK_KEEP_SITE=1 reuses the last one. */
export async function exportTestSite() {
  if (process.env.FORELOCK_KEEP_SITE) return;
  await expo(['export', '--platform', 'web', '--output-dir', TEST_SITE], {
    FORELOCK_DEV_ADAPTERS: '1',
    ...BLANK_SETTINGS,
  });
}

export async function serveFolder(folder: string) {
  const headers = [
    {
      source: '{assets,_expo}/**',
      headers: [{ key: 'Cache-Control', value: 'max-age=31536000, immutable' }],
    },
  ];
  const server = createServer((request, response) => serve(request, response, { public: folder, headers }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}

/** Serves the test export with this backend in its settings, or with none. */
export async function serveTestSite({ url, anonKey } = { url: '', anonKey: '' }) {
  const folder = await mkdtemp(join(tmpdir(), 'forelock-site-'));
  await cp(TEST_SITE, folder, { recursive: true });
  await cp(join(folder, '+not-found.html'), join(folder, '404.html'));
  const scripts = join(folder, '_expo/static/js/web');
  for (const name of await readdir(scripts)) {
    const code = await readFile(join(scripts, name), 'utf8');
    await writeFile(
      join(scripts, name),
      code.replaceAll(BLANKS.url, url).replaceAll(BLANKS.anonKey, anonKey),
    );
  }
  const server = await serveFolder(folder);
  return {
    url: server.url,
    async close() {
      server.close();
      await rm(folder, { recursive: true });
    },
  };
}
