import { seriousViolations, smallTargets } from '../support/audit';
import { EVERYDAY_CARD } from '../support/card-texts';
import { seedHistory } from '../support/stored-history';
import type { App } from '../support/app';
import { expect, test } from './support/fixtures';

/** Each route, with text that appears once its content has loaded. */
const ROUTES = {
  '/welcome': 'What is sent',
  '/': 'Collections',
  '/styles': 'French bob',
  '/style/finger-waves': 'How to style it',
  '/finder': 'Find styles',
  '/eras': 'Finger waves',
  '/age/50plus': 'Feathered crop',
  '/collection/fun': 'Surprise me',
  '/photo?style=french-bob': 'Take a photo',
  '/store': 'Buy for',
  '/settings': 'on this device',
  '/about/privacy': 'Before you agree',
  '/no-such-page': 'Nothing here',
};

/** The same for routes that show stored generations. `seedHistory` numbers their ids from try-0. */
const ROUTES_WITH_HISTORY = {
  '/history': 'Wolf cut',
  '/result?id=try-0': 'Make order card',
  '/compare?ids=try-0,try-1': 'Add a look',
  '/order-card?generation=try-0': 'Show to hairdresser',
};

/** Returns the targets under 44 pt, and axe's serious violations in both colour schemes. */
async function auditPage(app: App, loadedText: string) {
  await app.text(loadedText).first().waitFor();
  const lightFindings = [...(await smallTargets(app.page)), ...(await seriousViolations(app.page))];
  await app.page.emulateMedia({ colorScheme: 'dark' });
  await expect(app.page.locator('html')).toHaveClass(/dark/);
  return [...lightFindings, ...(await seriousViolations(app.page))];
}

for (const [route, loadedText] of Object.entries(ROUTES)) {
  test(`${route} passes the accessibility audit`, async ({ app }) => {
    await app.open(route);
    expect(await auditPage(app, loadedText)).toEqual([]);
  });
}

for (const [route, loadedText] of Object.entries(ROUTES_WITH_HISTORY)) {
  test(`${route} passes the accessibility audit`, async ({ app }) => {
    await seedHistory(app, [{ card: EVERYDAY_CARD }, { styleId: 'wolf-cut' }]);
    await app.open(route);
    expect(await auditPage(app, loadedText)).toEqual([]);
  });
}

test('/generating passes the accessibility audit', async ({ app, stack }) => {
  await stack.model.setBehaviour('hold');
  await app.startTryOn();
  expect(await auditPage(app, 'Styling your hair')).toEqual([]);
});
