import { spawn, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { startGooglePlay } from '../../../dev/google-play/server';
import type { Stack } from '../../../dev/stack';
import { workdirOf } from '../../../dev/stack/cli';
import { APPLE_SETTINGS } from './stack';

/**
 * A stack's functions once more, on the Deno release that hosted Supabase runs, against the same
 * database. Unlike the stack's own, this process can be killed, and all that it prints can be read.
 */
export async function startHostedDeno(stack: Stack, settings = {}) {
  const [port, googlePort] = [stack.port + 8, stack.port + 9];
  const google = await startGooglePlay({
    port: googlePort,
    host: '127.0.0.1',
    url: `http://127.0.0.1:${googlePort}`,
  });
  const folder = join(workdirOf(stack.port), 'supabase/functions');

  // npm's command is a wrapper, and killing that would leave Deno running.
  const deno = execFileSync('npx', ['deno', 'eval', '--print', 'Deno.execPath()'], {
    encoding: 'utf8',
  }).trim();
  const options = [
    '--config',
    join(folder, 'deno.json'),
    '--allow-env',
    '--allow-read',
    '--allow-net=127.0.0.1',
  ];
  const child = spawn(
    deno,
    ['run', ...options, join(import.meta.dirname, 'serve-functions.ts'), folder, `${port}`],
    {
      env: {
        ...process.env,
        DENO_TLS_CA_STORE: 'system',
        SUPABASE_URL: stack.url,
        SUPABASE_SECRET_KEYS: JSON.stringify({ default: stack.serviceKey }),
        IMAGE_MODEL_URL: stack.model.url,
        IMAGE_MODEL_KEY: stack.model.key,
        ...google.settings,
        ...APPLE_SETTINGS,
        ...settings,
      },
    },
  );

  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const ended = once(child, 'close').then(google.close);
  await Promise.race([once(child.stdout, 'data'), ended]);
  if (child.exitCode !== null) throw new Error(`Deno did not start:\n${output}`);
  output = '';

  return {
    url: `http://127.0.0.1:${port}`,
    google: google.state,
    /** Gives all that it printed while it served. */
    async kill() {
      child.kill('SIGKILL');
      await ended;
      return output;
    },
  };
}
