import { expect, test } from '@playwright/test';
import { PreviewPage } from './PreviewPage';

test('a draft with a photo is offered again after the app restarts', async ({ page }) => {
  const app = new PreviewPage(page);
  await app.open({ journal: 'empty', path: '/composer' });
  await page.getByLabel('Entry text').fill('Half a thought');
  await app.tap('Photo');
  await app.tap('Take a photo');
  await expect(app.getControl('Remove photo 1')).toBeVisible();
  await expect(app.getControl('Save')).toBeEnabled();

  // The preview's database reaches browser storage on an interval.
  await page.evaluate(() => window.preview.services.sqlite.saveAll());
  await page.goto('/');
  await app.tap('Continue');

  await expect(page.getByLabel('Caption')).toHaveValue('Half a thought');
  await expect(app.getControl('Remove photo 1')).toBeVisible();
});
