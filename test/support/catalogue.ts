import type { App } from './app';

export const searchBox = (app: App) => app.page.getByRole('searchbox', { name: 'Search styles' });

export const radio = (app: App, name: string | RegExp) => app.page.getByRole('radio', { name, exact: true });

/** The cards of the screen in front, leaving out those of the screens under it. */
export const cards = (app: App) => app.page.getByRole('button').and(app.page.getByTestId(/^style-/));

export const card = (app: App, id: string) => cards(app).and(app.page.getByTestId(`style-${id}`));

/** The styles that have a card, in reading order. */
export function shownIds(app: App) {
  return cards(app).evaluateAll((elements: HTMLElement[]) =>
    elements
      .map((element) => ({
        id: element.dataset.testid!.replace('style-', ''),
        box: element.getBoundingClientRect(),
      }))
      .sort((a, b) => (Math.abs(a.box.y - b.box.y) > 20 ? a.box.y - b.box.y : a.box.x - b.box.x))
      .map(({ id }) => id),
  );
}

/** An option in a filter's sheet, whose name ends with its count. */
export const option = (app: App, label: string) => radio(app, new RegExp(`^${label} \\d+$`));

export async function setFilter(app: App, facet: string, label: string) {
  await app.button(new RegExp(`^${facet}: `)).click();
  await option(app, label).click();
}

/** Scrolls down until a heading has been drawn, and brings it to the top. */
export async function scrollToHeading(app: App, name: string) {
  const heading = app.page.getByRole('heading', { name, exact: true });
  await app.page.mouse.move(8, 400);
  for (let turn = 0; turn < 60 && !(await heading.count()); turn++) {
    await app.page.mouse.wheel(0, 400);
    await app.page.waitForTimeout(150);
  }
  await heading.evaluate((element) => element.scrollIntoView());
}
