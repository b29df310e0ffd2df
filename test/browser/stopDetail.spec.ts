import { expect, test, type Page } from '@playwright/test';
import { insertNotes } from '../support/previewJournal';
import { PreviewPage } from './PreviewPage';

const NOTE_COUNT = 500;

/** Opens a stop that has `NOTE_COUNT` notes, at the note with `noteIndex`. */
async function openLongStop(page: Page, noteIndex: number) {
  const app = new PreviewPage(page);
  await app.open();
  const notes = Array.from({ length: NOTE_COUNT }, (_, index) => ({
    text: `Note ${index}. ${'Some more words. '.repeat(index % 9)}`,
    offsetMs: index + 1,
  }));
  const stopId = await insertNotes(app, notes);
  await app.navigate(`/stop/${stopId}?entryId=note${noteIndex}`);
}

test('Stop detail opens at the requested entry of a long list', async ({ page }) => {
  await openLongStop(page, 400);

  await expect(page.getByText(/^Note 400\./)).toBeInViewport({ ratio: 1 });
});

test('Stop detail renders only the entries near the viewport', async ({ page }) => {
  await openLongStop(page, 250);
  await page.getByText(/^Note 250\./).waitFor();

  expect(await page.getByText(/^Note \d+\./).count()).toBeLessThan(NOTE_COUNT / 10);
});
