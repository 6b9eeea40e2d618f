import { serveTestSite } from '../support/site';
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
  async 'no-backend'(app) {
    const site = await serveTestSite();
    app.page.once('close', site.close);
    await app.open(`${site.url}/style/french-bob`);
  },
} satisfies Scenes;
