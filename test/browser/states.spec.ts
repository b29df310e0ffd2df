import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { enlargeText } from './enlargeText';
import { PreviewPage } from './PreviewPage';
import type { ScreenState } from './screenState';

const { SCREENSHOT_DIRECTORY, SCREENSHOT_STRESS } = process.env;
const STATES_DIRECTORY = join(__dirname, 'states');
/** Longer than a sheet or a screen takes to appear. */
const SETTLE_DELAY_MS = 500;
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const COMPACT_VIEWPORT = { width: 320, height: 640 };

const states: ScreenState[] = readdirSync(STATES_DIRECTORY).flatMap(
  (fileName) => require(join(STATES_DIRECTORY, fileName)).states,
);

async function captureStressLayouts(page: Page, pathPrefix: string) {
  const viewport = page.viewportSize()!;
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(COMPACT_VIEWPORT);
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: `${pathPrefix}-compact.png` });

  await page.setViewportSize(viewport);
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await enlargeText(page);
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: `${pathPrefix}-large-text.png` });
}

async function listAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa'])
    // These concern the web page and its keyboard scrolling, which the phone app does not have.
    .disableRules([
      'document-title',
      'meta-viewport',
      'scrollable-region-focusable',
      'aria-hidden-focus',
    ])
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

if (SCREENSHOT_DIRECTORY) test.use({ deviceScaleFactor: 2 });

for (const { name, setUp } of states) {
  test(`${name} is accessible in light and dark`, async ({ page, context }) => {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });

    await setUp(new PreviewPage(page));

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_DELAY_MS);
      if (SCREENSHOT_DIRECTORY) {
        await page.screenshot({ path: join(SCREENSHOT_DIRECTORY, `${name}-${colorScheme}.png`) });
      } else {
        expect(await listAccessibilityViolations(page)).toEqual([]);
      }
    }
    if (SCREENSHOT_DIRECTORY && SCREENSHOT_STRESS)
      await captureStressLayouts(page, join(SCREENSHOT_DIRECTORY, name));
    expect(pageErrors).toEqual([]);
  });
}
