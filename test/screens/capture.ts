import type { Page } from '@playwright/test';
import { clippedText, seriousViolations, smallTargets } from '../support/audit';

const SIZES = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
};
const SETTLE_MS = 400;

export const VARIANTS = (['en', 'ja'] as const).flatMap((language) =>
  Object.entries(SIZES).flatMap(([size, viewport]) =>
    (['light', 'dark'] as const).map((scheme) => ({
      name: `${size}-${scheme}-${language}`,
      size,
      viewport,
      scheme,
      language,
    })),
  ),
);

/** Changes the device around the page and takes its picture. Gives what the audit found. */
export async function capture(page: Page, variant: (typeof VARIANTS)[number], path: string, audit: boolean) {
  // Chromium drops the media query's change event if a render reads the query first, so wait for it.
  await page.emulateMedia({ colorScheme: variant.scheme });
  await page.locator(variant.scheme === 'dark' ? 'html.dark' : 'html:not(.dark)').waitFor();
  await page.setViewportSize(variant.viewport);
  await page.evaluate((language) => {
    Object.defineProperty(navigator, 'languages', { value: [language], configurable: true });
    dispatchEvent(new Event('languagechange'));
  }, variant.language);
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path });
  if (!audit) return [];

  const findings =
    variant.scheme === 'light' ? [...(await smallTargets(page)), ...(await clippedText(page))] : [];
  if (variant.size === 'phone' && variant.language === 'en')
    findings.push(...(await seriousViolations(page)));
  return findings.map((finding) => `${variant.name}: ${finding}`);
}
