import type { Page } from '@playwright/test';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * A browser has no system text size, so this gives each text its `maxFontSizeMultiplier`. The prop
 * does not reach the DOM, so it is read from React's tree. Layouts that use `fontScale` still see 1.
 */
export function enlargeText(page: Page) {
  return page.evaluate(() => {
    const selector = '[dir="auto"]:not([role="tablist"] *), input, textarea';
    const sizes = [...document.querySelectorAll<HTMLElement>(selector)].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
    for (const { element, fontSize, lineHeight } of sizes) {
      const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
      let fiber: Fiber | null = fiberEntry?.[1] ?? null;
      while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
      const { allowFontScaling = true, maxFontSizeMultiplier = 2 } = fiber?.memoizedProps ?? {};
      const scale = allowFontScaling ? maxFontSizeMultiplier : 1;
      element.style.fontSize = `${fontSize * scale}px`;
      element.style.lineHeight = `${lineHeight * scale}px`;
    }
  });
}
