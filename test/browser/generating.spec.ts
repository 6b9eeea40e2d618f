import type { Page } from '@playwright/test';
import type { Stack } from '../../dev/stack';
import type { App } from '../support/app';
import { expect, test } from './support/fixtures';

const GENERATE = '**/functions/v1/generate';
const CANCEL = '**/functions/v1/generate/cancel';

/** Brings someone who has used one free try-on as far as the confirm button. */
async function readyToConfirm(app: App, stack: Stack) {
  await app.open('/photo?style=french-bob');
  const id = await app.anonId();
  await stack.setIdentity(id, { freeUsed: 1 });
  await app.choosePhoto();
  await expect(app.button('Use this photo')).toBeEnabled();
  const freeUsed = async () => (await stack.quotaOf(id)).freeUsed;
  return {
    id,
    freeUsed,
    confirm: () => app.button('Use this photo').click(),
    async expectFreeStop(title: string, next: string) {
      await expect(app.page.getByRole('heading', { name: title })).toBeVisible();
      await expect(app.text('No credit was used.')).toBeVisible();
      await expect(app.button(next)).toBeEnabled();
      expect(await freeUsed()).toBe(1);
    },
  };
}

/** Lets the server finish, and keeps its answer from the app. */
async function withholdAnswer(page: Page) {
  let answered = false;
  await page.route(GENERATE, async (route) => void (answered = (await route.fetch()).ok()));
  return () => expect.poll(() => answered).toBe(true);
}

const modelIsWorking = (stack: Stack) => expect.poll(async () => (await stack.model.state()).held).toBe(1);

test('Acceptance 4: Failure refund', async ({ app, stack }) => {
  const user = await readyToConfirm(app, stack);
  await stack.model.setBehaviour('fail');
  await user.confirm();
  await user.expectFreeStop("The style didn't come out", 'Try again');

  await stack.model.setBehaviour('instant');
  await app.button('Try again').click();
  await app.result();
  expect(await user.freeUsed()).toBe(2);
});

test('each refusal has its own words and next step, and costs nothing', async ({ app, page, stack }) => {
  const user = await readyToConfirm(app, stack);

  await page.context().setOffline(true);
  await user.confirm();
  await user.expectFreeStop("You're offline", 'Try again');
  await page.context().setOffline(false);

  await stack.model.setBehaviour('empty');
  await app.button('Try again').click();
  await user.expectFreeStop("The style didn't come out", 'Try again');

  // The proof was made for another style.
  await page.route(GENERATE, (route) =>
    route.continue({ postData: { ...route.request().postDataJSON(), styleId: 'afro' } }),
  );
  await app.button('Try again').click();
  await user.expectFreeStop("We couldn't verify this device", 'Try again');
  await page.unroute(GENERATE);

  await stack.model.setBehaviour('refuse');
  await app.button('Try again').click();
  await user.expectFreeStop("This photo can't be styled", 'Choose another photo');

  await app.button('Choose another photo').click();
  await stack.setGenerationEnabled(false);
  await user.confirm();
  await user.expectFreeStop('Generation paused', 'Browse styles');
});

test('a model that never answers times out and costs nothing', async ({ app, stack }) => {
  const user = await readyToConfirm(app, stack);
  await stack.model.setBehaviour('stall');
  await user.confirm();
  await expect(app.text('Styling your hair')).toBeVisible();
  await user.expectFreeStop('That took too long', 'Try again');
});

test('credits that ran out meanwhile lead to the Store', async ({ app, page, stack }) => {
  const user = await readyToConfirm(app, stack);
  await stack.setIdentity(user.id, { freeUsed: 3 });
  await user.confirm();
  await app.button('Open the Store').click();
  await expect(page).toHaveURL(/\/store\?style=french-bob/);
  expect(await user.freeUsed()).toBe(3);
});

test('a disk that fills while the model works costs nothing, and neither does one already full', async ({
  app,
  page,
  stack,
}) => {
  const user = await readyToConfirm(app, stack);
  await stack.model.setBehaviour('hold');
  await user.confirm();
  await modelIsWorking(stack);
  await page.evaluate(() => {
    FileSystemFileHandle.prototype.createWritable = () =>
      Promise.reject(new DOMException('Full', 'QuotaExceededError'));
  });
  await stack.model.release();
  await user.expectFreeStop('Your device is full', 'Try again');

  const { calls } = await stack.model.state();
  await app.button('Back to my photo').click();
  await user.confirm();
  await user.expectFreeStop('Your device is full', 'Try again');
  expect(await stack.model.state()).toMatchObject({ calls });
});

test('a cancel that arrives before its request stops that request', async ({ app, page, stack }) => {
  const user = await readyToConfirm(app, stack);
  await page.route(GENERATE, () => undefined);
  const delayed = page.waitForRequest(GENERATE);
  await user.confirm();
  const request = await delayed;
  await app.button('Cancel').click();
  await user.expectFreeStop('Try-on cancelled', 'Try again');

  const late = await page.request.fetch(request);
  expect(await late.json()).toMatchObject({ code: 'cancelled' });
  expect(await user.freeUsed()).toBe(1);
});

test('Cancel and Back both return the credit while the model works', async ({ app, stack }) => {
  const user = await readyToConfirm(app, stack);
  await stack.model.setBehaviour('hold');
  await user.confirm();
  await modelIsWorking(stack);
  expect(await user.freeUsed()).toBe(2);
  await app.button('Cancel').click();
  await user.expectFreeStop('Try-on cancelled', 'Try again');
  await stack.model.release();

  await app.button('Try again').click();
  await modelIsWorking(stack);
  await app.button('Back').click();
  await expect(app.text("Your last try-on didn't finish. No credit was used.")).toBeVisible();
  expect(await user.freeUsed()).toBe(1);
});

test('a cancel just after the answer is refunded, until the monthly cap', async ({ app, page, stack }) => {
  const user = await readyToConfirm(app, stack);
  const firstAnswered = await withholdAnswer(page);
  await user.confirm();
  await firstAnswered();
  await app.button('Cancel').click();
  await user.expectFreeStop('Try-on cancelled', 'Try again');

  await stack.setIdentity(user.id, { lateRefunds: 3 });
  const secondAnswered = await withholdAnswer(page);
  await app.button('Try again').click();
  await secondAnswered();
  await app.button('Cancel').click();
  await expect(app.text('One credit was used')).toBeVisible();
  expect(await user.freeUsed()).toBe(2);
});

test('a double tap is charged once', async ({ app, stack }) => {
  const user = await readyToConfirm(app, stack);
  const { calls } = await stack.model.state();
  await app.button('Use this photo').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await app.result();
  expect(await user.freeUsed()).toBe(2);
  expect(await stack.model.state()).toMatchObject({ calls: calls + 1 });
});

test('a lost connection promises nothing until it has settled up', async ({ app, page, stack }) => {
  const user = await readyToConfirm(app, stack);
  await page.route(CANCEL, (route) => route.abort());
  await page.route(GENERATE, (route) => route.fetch().then(() => route.abort()));
  await user.confirm();
  await expect(app.text("We couldn't check your credit yet")).toBeVisible();
  expect(await user.freeUsed()).toBe(2);

  await page.context().setOffline(true);
  await page.waitForFunction('!navigator.onLine');
  await page.unroute(CANCEL);
  await page.context().setOffline(false);
  await user.expectFreeStop("We couldn't reach the server", 'Try again');
});

test('an app killed mid-way settles up at the next launch', async ({ app, stack }) => {
  const user = await readyToConfirm(app, stack);
  await stack.model.setBehaviour('hold');
  await user.confirm();
  await modelIsWorking(stack);
  await app.reload();
  await expect(app.text("Your last try-on didn't finish. No credit was used.")).toBeVisible();
  await expect(app.text('2 of 3 free left')).toBeVisible();
  expect(await user.freeUsed()).toBe(1);
});
