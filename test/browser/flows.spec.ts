import { expect, test, type Page } from '@playwright/test';
import { PreviewPage } from './PreviewPage';

function getVisibleText(page: Page, text: string) {
  return page.getByText(text).filter({ visible: true }).first();
}

test('a note written at the current stop is found by its tag', async ({ page }) => {
  const app = new PreviewPage(page);
  await app.open();

  await app.tap('Add entry');
  await page.getByLabel('Entry text').fill('Soup of the day again');
  await page.getByLabel('Tags', { exact: true }).fill('routine');
  await app.tap('Save');
  await app.tap('Search');
  await page.getByRole('searchbox').or(page.getByRole('textbox')).fill('routine');

  await expect(
    page.getByRole('button', { name: /Soup of the day again.*Harbour Café/ }),
  ).toBeVisible();
});

test('the journal is kept across a reload', async ({ page }) => {
  const app = new PreviewPage(page);
  await app.open({ journal: 'empty' });
  await page.evaluate(() => window.preview.playScriptedDay());

  await page.reload();

  await expect(getVisibleText(page, 'The dog met the peacocks')).toBeVisible();
});

test.describe('control panel', () => {
  test.use({ viewport: { width: 1200, height: 900 } });

  test('a replayed trace fills Log with its stop', async ({ page }) => {
    const startMs = Date.parse('2020-03-02T10:00:00Z');
    const lines = [0, 10, 20, 22, 24].map(
      (minute) =>
        `${startMs + minute * 60_000},${41.15 + Math.max(0, minute - 20) * 0.002},-8.61,15`,
    );
    const csv = ['recorded_at_ms,lat,lon,accuracy_m', ...lines].join('\n');
    await page.goto('/');

    const fileChooser = page.waitForEvent('filechooser', { timeout: 0 });
    await page.getByRole('button', { name: /Replay/ }).click({ timeout: 0 });
    await (
      await fileChooser
    ).setFiles({ name: 'a.points.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });

    await expect(page.frameLocator('iframe').getByText(/min · until 10:2\d/)).toBeVisible();
  });

  test('the sample journal replaces a fresh install', async ({ page }) => {
    await page.goto('/');

    await page.getByRole('button', { name: /sample journal/ }).click({ timeout: 0 });

    await expect(page.frameLocator('iframe').getByText('The dog met the peacocks')).toBeVisible({
      timeout: 120_000,
    });
  });
});
