import type { App } from '../support/app';
import { cards, radio, scrollToHeading, searchBox, setFilter } from '../support/catalogue';
import type { Scenes } from './scene';

const list =
  (path: string, scroll = 0) =>
  async (app: App) => {
    await app.open(path);
    await cards(app).first().waitFor();
    await app.page.mouse.move(8, 400);
    await app.page.mouse.wheel(0, scroll);
  };

const section = (path: string, heading: string) => async (app: App) => {
  await app.open(path);
  await scrollToHeading(app, heading);
};

async function askLength(app: App) {
  await app.open('/style/finger-waves');
  await app.button(/^Can my hair do it/).click();
}

export default {
  home: list('/'),
  'home-decades': section('/', 'Retro'),
  'home-individual': section('/', 'Good impression'),
  'home-fun': section('/', 'Fun'),
  'home-shapes': section('/', 'Know the shape?'),
  async 'home-search'(app) {
    await app.open('/');
    await searchBox(app).fill('curly');
    await app.button(/^Curly bob/).waitFor();
  },
  styles: list('/styles'),
  async 'styles-filtered'(app) {
    await app.open('/styles');
    await radio(app, "Women's").click();
    await setFilter(app, 'Category', 'Fun');
  },
  async 'styles-filter-sheet'(app) {
    await app.open('/styles');
    await app.button('Era: Any').click();
  },
  async 'styles-no-match'(app) {
    await app.open('/styles');
    await radio(app, "Men's").click();
    await searchBox(app).fill('chignon');
    await app.text('No styles match').waitFor();
  },
  async 'favourites-empty'(app) {
    await app.open('/styles');
    await app.page.getByRole('checkbox', { name: 'Favourites' }).click();
  },
  async 'favourites-shelf'(app) {
    for (const id of ['cat-ears', 'french-bob']) {
      await app.open(`/style/${id}`);
      await app.page.getByRole('checkbox', { name: 'Favourite' }).click();
    }
    await section('/', 'Favourites')(app);
  },
  detail: list('/style/finger-waves'),
  'detail-length-sheet': askLength,
  async 'detail-growth'(app) {
    await askLength(app);
    await radio(app, 'Short, ears showing').click();
    await scrollToHeading(app, 'Finger waves');
  },
  'detail-story': section('/style/finger-waves', 'How to style it'),
  'detail-creative': section('/style/cat-ears', 'Cat ears'),
  'era-1920s': list('/eras'),
  'era-1960s': list('/eras?era=1960'),
  'era-1980s-end': list('/eras?era=1980', 2000),
  ages: (app) => app.open('/collection/ageGroup'),
  'age-50plus': list('/age/50plus'),
  individual: list('/collection/individual'),
  'individual-cuttings': list('/collection/individual', 900),
  fun: list('/collection/fun'),
  creative: list('/collection/creative', 250),
  impression: list('/collection/impression'),
  finder: (app) => app.open('/finder'),
  async 'finder-results'(app) {
    await app.open('/finder');
    await radio(app, 'Medium').click();
    await app.page.getByRole('checkbox', { name: 'Elegant' }).click();
    await radio(app, '≤ 15 min').click();
    await app.button('Find styles').click();
  },
} satisfies Scenes;
