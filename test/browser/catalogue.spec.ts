import type { App } from '../support/app';
import { card, cards, option, radio, searchBox, setFilter, shownIds } from '../support/catalogue';
import { expect, test } from './support/fixtures';

const listed = (app: App) => expect.poll(async () => (await shownIds(app)).sort());
const heading = (app: App, name: string | RegExp) => app.page.getByRole('heading', { name, exact: true });
const checkbox = (app: App, name: string) => app.page.getByRole('checkbox', { name });

test('Acceptance 7: Search', async ({ app }) => {
  await app.open('/styles');
  await expect(searchBox(app)).toHaveValue('');
  await searchBox(app).pressSequentially('wolf');
  await listed(app).toEqual(['curly-wolf', 'glam-wolf', 'long-wolf', 'wolf-cut']);

  await setFilter(app, 'Era', '1980s');
  await listed(app).toEqual(['glam-wolf']);
  await expect(cards(app)).toContainText('Unisex · 1980s');

  await setFilter(app, 'Era', '1920s');
  await expect(heading(app, 'No styles match')).toBeVisible();
  await app.button('Clear filters').click();
  await expect(app.text('83 styles')).toBeVisible();
  await expect(searchBox(app)).toHaveValue('');
});

test('Acceptance 12: Finder', async ({ app, page }) => {
  await app.open('/finder');
  await expect(app.text('never looks at your photo')).toBeVisible();
  await radio(app, 'Long').click();
  await radio(app, 'Short').click();
  await checkbox(app, 'Natural').click();
  await radio(app, '≤ 5 min').click();
  await app.button('Find styles').click();

  await expect(cards(app)).toHaveText(Array(10).fill(/Short.*Natural.*\b[0-5] min/));
  await expect(cards(app).first()).not.toContainText('For fun');

  await cards(app).first().click();
  await expect(page).toHaveURL('/style/bixie');
  await app.button('Back').click();
  await expect(heading(app, 'Your top 10')).toBeVisible();
});

test('filters combine, show their counts and survive going back', async ({ app, page }) => {
  await app.open('/styles');
  await radio(app, "Men's").click();
  await setFilter(app, 'Category', 'Fun');
  await setFilter(app, 'Age group', 'Teens');
  await app.button('Era: Any').click();
  await expect(option(app, '1980s')).toHaveAccessibleName('1980s 2');
  await option(app, '1980s').click();

  for (const goBack of [() => app.button('Back').click(), () => page.goBack()]) {
    await card(app, 'mullet').click();
    await expect(heading(app, 'Mullet')).toBeVisible();
    await goBack();
    await listed(app).toEqual(['glam-wolf', 'mullet']);
    await expect(app.button('Era: 1980s')).toBeVisible();
  }
});

test('the tag is remembered everywhere, and never locks a style away', async ({ app, page }) => {
  await app.open('/');
  await radio(app, "Men's").click();
  await app.reload();
  await searchBox(app).fill('chignon');
  await expect(app.button(/^Low chignon/)).toBeVisible();
  await searchBox(app).press('Enter');

  await expect(page).toHaveURL('/styles');
  await expect(radio(app, "Men's")).toBeChecked();
  await app.button('Show 1 from other tags').click();
  await listed(app).toEqual(['low-chignon']);
});

test('the grid draws only the cards near the screen, and reaches the last', async ({ app, page }) => {
  await app.open('/styles');
  await cards(app).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(card(app, 'pin-curl-set')).toBeInViewport({ timeout: 1000 });
  }).toPass();
  expect(await cards(app).count()).toBeLessThan(30);

  await searchBox(app).fill('fringe');
  await expect(radio(app, 'All')).toBeInViewport();
});

test('a favourite has a shelf and a filter until its heart is pressed again', async ({ app }) => {
  await app.open('/style/locs');
  await checkbox(app, 'Favourite').click();
  await app.open('/');
  await expect(card(app, 'locs')).toHaveAccessibleName(/Favourite/);
  await app.button('See all: Favourites').click();
  await expect(checkbox(app, 'Favourites')).toBeChecked();
  await listed(app).toEqual(['locs']);

  await card(app, 'locs').click();
  await app.page.getByRole('checkbox', { name: 'Favourite', exact: true }).click();
  await app.button('Back').click();
  await expect(heading(app, 'No favourites yet')).toBeVisible();
});

test('a length stated once answers for every style', async ({ app }) => {
  await app.open('/style/french-bob');
  await app.button(/^Can my hair do it/).click();
  await radio(app, 'To the chin').click();
  await expect(app.text('Possible today')).toBeVisible();

  await app.open('/style/mullet');
  await app.text('About 7 months of growth').click();
  await app.button('Forget my length').click();
  await expect(app.text('Tell us your length once')).toBeVisible();
});

test("a style's views turn by swipe and by button", async ({ app, page }) => {
  await app.open('/style/cat-ears');
  const view = (name: string) => page.getByRole('img', { name: `Cat ears, ${name} view` });
  await radio(app, 'Side').click();
  await expect(view('side')).toBeInViewport({ ratio: 0.99 });
  // Only the still copy in the first frame exposes the next view.
  await expect(view('back')).toHaveCount(0);

  await app.touch([await app.pointOf(view('side'), 0.9), await app.pointOf(view('side'), 0.2)]);
  await expect(radio(app, 'Back')).toBeChecked();
  await expect(view('back')).toBeInViewport({ ratio: 0.99 });
});

test('the carousel leads to the decades and the age groups', async ({ app, page }) => {
  await app.open('/');
  await app.button(/^Retro/).click();
  await page.getByRole('tab', { name: '1950s' }).click();
  await listed(app).toEqual(['flat-top', 'pompadour', 'poodle-cut']);
  await app.button(/^What came next/).click();
  await expect(page).toHaveURL('/eras?era=1960');
  await expect(heading(app, /swinging years/)).toBeInViewport();

  await app.button('Back').click();
  await app.button('Next collection').click();
  await app.button(/^By age/).click();
  await app.button(/^In your 40s/).click();
  await radio(app, '50+').click();
  await expect(page).toHaveURL('/age/50plus');
  await expect(card(app, 'feathered-crop')).toContainText('every shade of silver');
});

test('Surprise me opens a style, and an unknown link says so', async ({ app, page }) => {
  await app.open('/collection/creative');
  await app.button('Surprise me').click();
  await expect(app.text('Made for the picture')).toBeVisible();
  await expect(page).toHaveURL(/\/style\//);

  await app.open('/style/no-such-style');
  await expect(app.button(/Home/)).toBeVisible();
});
