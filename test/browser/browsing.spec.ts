import { expect, test } from '@playwright/test';
import { insertNotes } from '../support/previewJournal';
import { PreviewPage } from './PreviewPage';

const NOTE_COUNT = 120;

test('search results continue past the first page', async ({ page }) => {
  const app = new PreviewPage(page);
  await app.open({ path: '/search' });
  const notes = Array.from({ length: NOTE_COUNT }, (_, index) => ({
    text: `Zeppelin ${index + 1}.`,
    offsetMs: -index,
  }));
  await insertNotes(app, notes);
  await page.getByLabel('Search your journal').fill('zeppelin');
  await app.tap(/^Show all .* entries$/);
  await page.getByTestId('search-group-list').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(page.getByText(`Zeppelin ${NOTE_COUNT}.`)).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('a double tap on a settings row opens its screen once', async ({ page }) => {
  const app = new PreviewPage(page);
  await app.open({ journal: 'empty', path: '/settings' });

  await app.getControl('Export GPX').evaluate((row: HTMLElement) => {
    row.click();
    row.click();
  });
  await app.tap('Back');

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('a backup brings the journal back after Delete all data', async ({ page }) => {
  const app = new PreviewPage(page);
  await app.open({ path: '/settings' });
  await app.tap('Delete all data');
  await app.tap('Export a backup first');
  await app.tap('Create backup');
  await app.tap('Save or share');
  await app.tap('Yes, I saved it');
  await page.evaluate(async () => {
    // Delete all data also deletes the exported file, so the picker gets its bytes.
    const { documentPicker, fileStore, shareSheet } = window.preview.services;
    const content = await fileStore.readBytes(shareSheet.sharedFiles[0]!.uri);
    documentPicker.setNextResult([{ name: 'backup.zip', content }]);
  });
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await app.tap('Delete everything');
  await app.tap('World');
  await app.waitForText('No places yet');

  await app.tap('Settings');
  await app.tap('Restore backup');
  await app.tap('Choose backup');
  await app.tap('Replace my journal');
  await app.tap('World');

  await expect(app.getControl(/^Harbour Café, .* visits/)).toBeVisible();
});
