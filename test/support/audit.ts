import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const LEAST_TARGET = 44;

/** What axe rates serious or critical. */
export async function seriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes
        .slice(0, 3)
        .map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`),
    );
}

export function smallTargets(page: Page) {
  const controls =
    'button, a, input:not([type=file]), textarea, [role=button], [role=link], [role=radio], [role=checkbox], [role=tab], [role=switch], [role=slider]';
  return page.locator(controls).evaluateAll(
    (elements: HTMLElement[], least) =>
      elements
        .filter((element) => element.offsetWidth > 0 && !element.closest('[aria-hidden=true]'))
        .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < least)
        .map(
          (element) =>
            `${element.offsetWidth}×${element.offsetHeight} target: ${element.ariaLabel ?? element.textContent}`,
        ),
    LEAST_TARGET,
  );
}

/** Text that is cut short or runs out of its box. */
export function clippedText(page: Page) {
  return page.locator('[dir=auto]').evaluateAll((elements: HTMLElement[]) =>
    elements
      .filter((element) => element.offsetWidth > 0 && !element.closest('[aria-hidden=true], input, textarea'))
      .filter(
        (element) =>
          element.scrollWidth > element.clientWidth + 1 || element.scrollHeight > element.clientHeight + 8,
      )
      .map((element) => `clipped: ${element.textContent?.slice(0, 60)}`),
  );
}
