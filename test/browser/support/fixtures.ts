import { test as base, expect } from '@playwright/test';
import { startStack, type Stack } from '../../../dev/stack';
import { App } from '../../support/app';
import { resetStack } from '../../support/reset-stack';
import { serveTestSite, TEST_PORT } from '../../support/site';

export { expect };

/** Each worker has a stack of its own, whose model answers at once. Each test is a new phone, and so a new identity. */
export const test = base.extend<{ app: App }, { stack: Stack; siteUrl: string }>({
  stack: [
    async ({}, provide, { parallelIndex }) => {
      const settings = { IMAGE_MODEL_TIMEOUT_MS: '15000' };
      const stack = await startStack({
        port: TEST_PORT + 40 + 10 * parallelIndex,
        fresh: true,
        threads: 1,
        settings,
      });
      await provide(stack);
      await stack.close();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  siteUrl: [
    async ({ stack }, provide) => {
      const site = await serveTestSite(stack);
      await provide(site.url);
      await site.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ siteUrl }, provide) => provide(siteUrl),
  app: async ({ page, stack }, provide) => {
    await resetStack(stack, 'instant');
    const uncaught: string[] = [];
    page.on('pageerror', (error) => uncaught.push(error.stack ?? error.message));
    await provide(new App(page));
    expect(uncaught, 'uncaught errors in the page').toEqual([]);
  },
});
