import type { App } from '../support/app';
import { seedHistory } from '../support/stored-history';
import type { Scenes } from './scene';

async function top(app: App) {
  await seedHistory(app, [{}, {}, {}]);
  await app.open('/settings');
  await app.text('3 try-ons').waitFor();
}

export default {
  top,
  async end(app) {
    await top(app);
    await app.anonId();
    await app.button('Delete all history and photos').scrollIntoViewIfNeeded();
  },
  async 'delete-all'(app) {
    await top(app);
    await app.button('Delete all history and photos').click();
  },
  'no-consent': (app) => app.open('/settings', { profile: { consentAt: null } }),
  disclaimer: (app) => app.open('/about/disclaimer'),
  terms: (app) => app.open('/about/terms'),
  privacy: (app) => app.open('/about/privacy'),
  licences: (app) => app.open('/about/licences'),
  async licence(app) {
    await app.open('/about/licences');
    await app.button(/^Figtree/).click();
  },
} satisfies Scenes;
