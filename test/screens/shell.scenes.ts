import { serveTestSite } from '../support/site';
import { seedHistory } from '../support/stored-history';
import type { Scenes } from './scene';

export default {
  async welcome(app) {
    await app.open('/', { profile: null });
    await app.button('Agree').waitFor();
  },
  async 'consent-sheet'(app) {
    await app.open('/style/french-bob', { profile: { consentAt: null } });
    await app.button('Try this style').click();
  },
  async 'drawer-empty'(app) {
    await app.open('/');
    await app.button('Open menu').click();
    await app.text('will appear here').waitFor();
  },
  async drawer(app) {
    await app.tryOn('french-bob');
    await app.open('/');
    await app.button('Open menu').click();
    await app.button('See all: Recent tries').waitFor();
  },
  'not-found': (app) => app.open('/no-such-page'),
  async crash(app) {
    await seedHistory(app, [{}]);
    await app.open('/');
    // History calls this method while it renders.
    await app.page.evaluate('Date.prototype.toDateString = undefined');
    await app.page.getByRole('tab', { name: 'History' }).click();
    await app.button('Go to Home').waitFor();
  },
  async 'no-backend'(app) {
    const site = await serveTestSite();
    app.page.once('close', site.close);
    await app.open(`${site.url}/styles`);
    await app.button(/^French bob/).click();
  },
} satisfies Scenes;
