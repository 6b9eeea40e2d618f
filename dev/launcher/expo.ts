import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Command } from '../commands/run-command';
import { isPortInUse, LOOPBACK } from './addresses';
import type { AppBackend } from './backend';

const POLL_MS = 250;

/** No Expo account, telemetry, downloads or announcements on the network. The environment can undo each. */
const SELF_CONTAINED = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

interface ExpoOptions {
  port: number;
  lanHost?: string;
  backend: AppBackend;
  /** Passed on to `expo start`. */
  args: string[];
}

/** Runs Expo until the command ends. The promise rejects if Expo stops first. */
export async function runExpo(
  { port, lanHost, backend, args }: ExpoOptions,
  { onExit }: Command,
): Promise<never> {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const expo = spawn(process.execPath, [cli, 'start', '--port', String(port), ...args], {
    // Through a pipe, Expo leaves the screen and the QR code to the launcher.
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...SELF_CONTAINED,
      ...process.env,
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_SUPABASE_URL: backend.phoneUrl,
      EXPO_PUBLIC_SUPABASE_WEB_URL: backend.webUrl,
      EXPO_PUBLIC_SUPABASE_ANON_KEY: backend.anonKey,
      REACT_NATIVE_PACKAGER_HOSTNAME: lanHost ?? LOOPBACK,
    },
  });
  expo.stdout.pipe(process.stdout);

  const exited = once(expo, 'exit');
  onExit(() => expo.kill() && exited);
  await exited;
  throw new Error('Expo has stopped. Its reason is above.');
}

/** Has Metro build the web app now, so that the address works as soon as it is shown. */
export async function bundleWebApp(port: number, signal: AbortSignal): Promise<void> {
  while (!(await isPortInUse(port))) await sleep(POLL_MS, undefined, { signal });

  const get = async (path: string): Promise<string> =>
    (await fetch(`http://${LOOPBACK}:${port}${path}`, { signal })).text();
  const scripts = (await get('/')).matchAll(/<script src="(\/[^"]+)"/g);
  await Promise.all([...scripts].map(([, path]) => get(path.replaceAll('&amp;', '&'))));
}
