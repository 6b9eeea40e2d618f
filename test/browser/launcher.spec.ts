import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { expect, test } from '@playwright/test';
import { isPortInUse } from '../../dev/launcher/addresses';
import { App } from '../support/app';
import { TEST_PORT } from '../support/site';

const STACK_PORT = TEST_PORT + 90;
const APP_PORT = TEST_PORT + 99;
const START_TIMEOUT_MS = 300_000;

/** The launcher treats a blank value as unset, and does not replace it from .env. */
const BLANK_SETTINGS = {
  EXPO_PUBLIC_SUPABASE_URL: ' ',
  EXPO_PUBLIC_SUPABASE_ANON_KEY: ' ',
  IMAGE_MODEL_URL: ' ',
};

let launcher: ChildProcess;
let launcherExit: Promise<unknown>;

async function interruptLauncher() {
  launcher.kill('SIGINT');
  await launcherExit;
}

test.describe.configure({ mode: 'serial', timeout: START_TIMEOUT_MS });
test.use({ baseURL: `http://127.0.0.1:${APP_PORT}`, actionTimeout: START_TIMEOUT_MS });

test.beforeAll(async () => {
  test.setTimeout(START_TIMEOUT_MS);
  launcher = spawn(process.execPath, ['--import', 'tsx', 'dev/launcher/main.ts'], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      ...BLANK_SETTINGS,
      PORT: String(APP_PORT),
      FORELOCK_STACK_PORT: String(STACK_PORT),
      FORELOCK_LAN_HOST: '127.0.0.1',
    },
  });
  launcherExit = once(launcher, 'exit');
  let output = '';
  launcher.stdout!.on('data', (chunk) => (output += chunk));
  await expect.poll(() => output, { timeout: START_TIMEOUT_MS }).toContain('Forelock is ready');
});

test.afterAll(interruptLauncher);

test('the development build that npm start serves completes a try-on', async ({ page }) => {
  await new App(page).tryOn();
  await expect(page.getByRole('img', { name: 'After: French bob' })).toBeVisible();
});

test('Ctrl-C stops Expo and the stack', async () => {
  await interruptLauncher();
  await expect
    .poll(() => Promise.all([isPortInUse(APP_PORT), isPortInUse(STACK_PORT)]))
    .toEqual([false, false]);
});
