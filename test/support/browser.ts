import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { Browser, BrowserContextOptions } from '@playwright/test';

/** Chromium without its window UI, which would otherwise start for every browser context. */
export const HEADLESS_SHELL = 'chromium-headless-shell';
/** In order of preference. */
const EXECUTABLE_NAMES = [HEADLESS_SHELL, 'chromium', 'chromium-browser', 'google-chrome'];
const MACOS_CHROME_PATH = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

export function findChromium() {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? [...candidatePaths, MACOS_CHROME_PATH].find((path) => existsSync(path));
}

export function launchOptions() {
  // No name resolves, so the browser can talk to loopback and nothing else.
  return {
    executablePath: findChromium(),
    args: ['--disable-gpu', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost'],
  };
}

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, locale: 'en-GB' };

/** Creates a phone-sized context with empty storage, for scripts that tsx runs. */
export async function createPhoneContext(browser: Browser, options: BrowserContextOptions = {}) {
  const context = await browser.newContext({ ...PHONE, ...options });
  // tsx wraps named functions in a __name helper, which functions evaluated in the page then call.
  await context.addInitScript('globalThis.__name = (target) => target');
  return context;
}
