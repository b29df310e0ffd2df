import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { PreviewPage } from './PreviewPage';
import type { ScreenState } from './screenState';

const { SCREENSHOT_DIRECTORY, SCREENSHOT_VARIANT } = process.env;
const STATES_DIRECTORY = join(__dirname, 'states');
/** Longer than a sheet or a screen takes to appear. */
const SETTLE_DELAY_MS = 500;
const IS_COMPACT = SCREENSHOT_VARIANT === 'compact';
const SAFE_AREA_INSETS = IS_COMPACT ? { top: 20, bottom: 0 } : { top: 47, bottom: 34 };

const states: ScreenState[] = readdirSync(STATES_DIRECTORY).flatMap(
  (fileName) => require(join(STATES_DIRECTORY, fileName)).states,
);

/** A browser has no system text size, so this applies the scales that `ui/Text` allows at most. */
function enlargeText(page: Page) {
  return page.evaluate(() => {
    const selector = '[dir="auto"]:not([role="tablist"] *), input, textarea';
    const sizes = [...document.querySelectorAll<HTMLElement>(selector)].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
    for (const { element, fontSize, lineHeight } of sizes) {
      const scale = fontSize >= 30 ? 1.3 : fontSize >= 24 ? 1.5 : 2;
      element.style.fontSize = `${fontSize * scale}px`;
      element.style.lineHeight = `${lineHeight * scale}px`;
    }
  });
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
if (IS_COMPACT) test.use({ viewport: { width: 320, height: 568 } });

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
      if (SCREENSHOT_VARIANT === 'large-text' && colorScheme === 'light') await enlargeText(page);
      if (SCREENSHOT_DIRECTORY) {
        await page.screenshot({ path: join(SCREENSHOT_DIRECTORY, `${name}-${colorScheme}.png`) });
      } else {
        expect(await listAccessibilityViolations(page)).toEqual([]);
      }
    }
    expect(pageErrors).toEqual([]);
  });
}
