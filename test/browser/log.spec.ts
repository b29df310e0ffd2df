import { expect, test, type Page } from '@playwright/test';
import { PreviewPage } from './PreviewPage';

const PHOTO_COUNT = 500;
const MAX_RENDERED_PHOTO_COUNT = PHOTO_COUNT / 5;

/** Opens Log after adding `PHOTO_COUNT` copies of today's last photo. */
async function openPhotoDay(page: Page) {
  await new PreviewPage(page).open();
  await page.evaluate(async (photoCount) => {
    const { db } = window.preview;
    const photo = await db
      .selectFrom('entries')
      .selectAll()
      .where('type', '=', 'photo')
      .orderBy('at', 'desc')
      .executeTakeFirstOrThrow();
    const copies = Array.from({ length: photoCount }, (_, index) => ({
      ...photo,
      id: `photo${index}`,
      at: photo.at + index + 1,
      text: index === photoCount - 1 ? 'The last photo.' : null,
    }));
    await db.insertInto('entries').values(copies).execute();
  }, PHOTO_COUNT);
}

test('a day with 500 photos renders only those near the screen, down to its end', async ({
  page,
}) => {
  await openPhotoDay(page);
  const renderedCounts: number[] = [];
  await page.mouse.move(200, 500);

  await expect(async () => {
    await page.mouse.wheel(0, 600);
    renderedCounts.push(await page.getByRole('button', { name: /^Photo \d of \d/ }).count());
    expect(await page.getByText('The last photo.').count()).toBe(1);
  }).toPass({ intervals: [50] });

  expect(Math.max(...renderedCounts)).toBeLessThan(MAX_RENDERED_PHOTO_COUNT);
  expect(Math.max(...renderedCounts)).toBeGreaterThan(0);
});
