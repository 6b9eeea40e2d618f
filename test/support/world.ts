import { chromium, type BrowserContextOptions } from '@playwright/test';
import { startStack, type StackOptions } from '../../dev/stack';
import { App } from './app';
import { createPhoneContext, launchOptions } from './browser';
import { exportTestSite, serveTestSite, TEST_PORT } from './site';

/** The export, a stack and a browser, for scripts that run outside Playwright's runner. */
export async function startWorld(options: StackOptions = {}) {
  await exportTestSite();
  const stack = await startStack({
    port: TEST_PORT + 70,
    fresh: true,
    behaviour: 'instant',
    threads: 1,
    ...options,
  });
  const site = await serveTestSite(stack);
  const browser = await chromium.launch(launchOptions());
  return {
    stack,
    site,
    /** A phone with nothing stored. Close it with `app.page.context().close()`. */
    async newApp(context: BrowserContextOptions = {}) {
      const phone = await createPhoneContext(browser, { baseURL: site.url, ...context });
      return new App(await phone.newPage());
    },
    close: () => Promise.all([browser.close(), site.close(), stack.close()]),
  };
}

export type World = Awaited<ReturnType<typeof startWorld>>;
