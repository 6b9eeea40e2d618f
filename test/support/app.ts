import { expect, type Locator, type Page } from '@playwright/test';
import { SELFIE } from './drawn-photos';

type Point = { x: number; y: number };

/** The app in a browser page, driven as a user would. Tests, scenes and benchmarks share it. */
export class App {
  constructor(readonly page: Page) {}

  /** Loads a route as someone who has agreed. `profile: null` is a fresh install. */
  async open(path = '/', { profile = {} }: { profile?: object | null } = {}) {
    if (profile) {
      const state = { welcomed: true, consentAt: '2026-01-01T00:00:00.000Z', ...profile };
      const stored = JSON.stringify(JSON.stringify({ state, version: 1 }));
      await this.page.addInitScript(`if (location.hostname) localStorage['forelock.profile'] ??= ${stored}`);
    }
    await this.page.goto(path);
    await this.ready();
  }

  /** Pages are drawn ahead of time, and answer only once their script has taken over. */
  ready() {
    return this.page.locator('body:not([aria-busy])').waitFor({ state: 'attached' });
  }

  async reload() {
    await this.page.reload();
    await this.ready();
  }

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** Waits for the anonymous session. */
  async anonId(): Promise<string> {
    const id = await this.page.waitForFunction(`JSON.parse(localStorage['forelock.profile']).state.anonId`);
    return id.jsonValue();
  }

  /** On Photo Pick. */
  async choosePhoto(file = SELFIE) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.button('Choose from library').click(),
    ]);
    await chooser.setFiles(file);
  }

  /** From a style's page as far as Generating. */
  async startTryOn(styleId = 'french-bob', file = SELFIE) {
    await this.open(`/style/${styleId}`);
    await this.button('Try this style').click();
    await this.choosePhoto(file);
    await this.button('Use this photo').click();
  }

  /** From a style's page to its Result. Gives the Generation's id. */
  async tryOn(styleId?: string, file?: string) {
    await this.startTryOn(styleId, file);
    return this.result();
  }

  async result() {
    const outcome = this.button(/^(Make order card|Try again)$/);
    await outcome.waitFor({ timeout: 70_000 });
    await expect(outcome).toHaveAccessibleName('Make order card', { timeout: 15_000 });
    await this.page.waitForURL(/\/result\?id=/);
    return new URL(this.page.url()).searchParams.get('id')!;
  }

  /** A point of an element, as shares of its width and height. */
  async pointOf(element: Locator, across = 0.5, down = 0.5): Promise<Point> {
    const box = (await element.boundingBox())!;
    return { x: box.x + box.width * across, y: box.y + box.height * down };
  }

  /** Moves one real finger along each [from, to]. The events carry their times, so a busy machine swipes alike. */
  async touch(...fingers: [Point, Point][]) {
    const steps = 12;
    const input = await this.page.context().newCDPSession(this.page);
    const began = Date.now() / 1000;
    for (let step = 0; step <= steps; step++) {
      const touchPoints = fingers.map(([from, to], id) => ({
        id,
        x: from.x + ((to.x - from.x) * step) / steps,
        y: from.y + ((to.y - from.y) * step) / steps,
      }));
      await input.send('Input.dispatchTouchEvent', {
        type: step ? 'touchMove' : 'touchStart',
        touchPoints,
        timestamp: began + step / 60,
      });
    }
    await input.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp: began + (steps + 1) / 60,
    });
    await input.detach();
  }
}
