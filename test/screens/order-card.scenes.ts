import { EVERYDAY_CARD, FULL_FIELDS } from '../support/card-texts';
import { cardField, openCard } from '../support/order-card';
import type { Scenes } from './scene';

const EVERYDAY = { colour: 'chestnut', card: EVERYDAY_CARD };

export default {
  new: (app) => openCard(app),
  filled: (app) => openCard(app, EVERYDAY),
  async fields(app) {
    await openCard(app);
    await app.page.getByRole('checkbox', { name: 'As close to the picture' }).click();
    await cardField(app, 'Avoid').fill(`${FULL_FIELDS.english} and more`);
    await cardField(app, 'Avoid').evaluate((field) => field.scrollIntoView({ block: 'start' }));
  },
  async 'for-the-hairdresser'(app) {
    await openCard(app, EVERYDAY);
    await app.button('Show to hairdresser').click();
  },
  'for-fun': (app) =>
    openCard(app, { styleId: 'cat-ears', colour: 'pink', card: { shape: 'For a party on Saturday 🐈' } }),
  full: (app) =>
    openCard(app, {
      card: { shape: FULL_FIELDS.english, avoid: FULL_FIELDS.japanese, styling: FULL_FIELDS.emoji },
    }),
  async gone(app) {
    await app.open('/order-card?generation=deleted');
    await app.button('Open History').waitFor();
  },
} satisfies Scenes;
