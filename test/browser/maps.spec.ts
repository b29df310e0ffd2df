import { expect, test, type Page } from '@playwright/test';
import { PreviewPage } from './PreviewPage';

const VISIT_COUNT = 3000;
const PLACE_COUNT = 500;

async function dragBy(page: Page, start: { x: number; y: number }, offsetY: number) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x, start.y + offsetY, { steps: 10 });
  await page.mouse.up();
}

async function openRoutes(page: Page) {
  const app = new PreviewPage(page);
  await app.open({ path: '/routes' });
  await app.waitForText('travelled');
  return app;
}

test('dragging the totals up expands the list of stops', async ({ page }) => {
  const app = await openRoutes(page);

  await dragBy(page, (await page.getByText('travelled').boundingBox())!, -250);

  await expect(app.getControl('Collapse the list')).toBeVisible();
});

test('pressing the last pin scrolls its row into view', async ({ page }) => {
  const app = await openRoutes(page);

  await app.tap(/^Stop 4,/);

  await expect(app.getControl('Show stop 4 on the map')).toBeInViewport({ ratio: 1 });
});

test('panning away from the route offers to show the whole day', async ({ page }) => {
  const app = await openRoutes(page);

  await dragBy(page, { x: 340, y: 150 }, 200);

  await expect(app.getControl('Show the whole day')).toBeVisible();
});

test('a place with 3,000 visits renders only the rows near the screen', async ({ page }) => {
  const app = new PreviewPage(page);
  await app.open();
  const placeId = await page.evaluate(async (visitCount) => {
    const { db } = window.preview;
    const stop = await db
      .selectFrom('stops')
      .selectAll()
      .orderBy('arrived_at')
      .executeTakeFirstOrThrow();
    const visits = Array.from({ length: visitCount }, (_, index) => {
      const arrivedAtMs = stop.arrived_at - (index + 1) * 86_400_000;
      const day = new Date(arrivedAtMs).toISOString().slice(0, 10);
      const times = { arrived_at: arrivedAtMs, departed_at: arrivedAtMs + 3_600_000 };
      return { ...stop, ...times, id: `visit${index}`, day, departure_day: day };
    });
    for (let start = 0; start < visitCount; start += 500) {
      await db
        .insertInto('stops')
        .values(visits.slice(start, start + 500))
        .execute();
    }
    return stop.place_id;
  }, VISIT_COUNT);
  await app.navigate(`/place/${placeId}`);
  await page.getByText('First visit').hover();

  await page.mouse.wheel(0, 100_000);

  const rows = page.getByRole('button', { name: /2018, \d\d:\d\d, 1 h$/ });
  await expect(rows.first()).toBeAttached();
  expect(await page.getByRole('button', { name: /, 1 h$/ }).count()).toBeLessThan(60);
});

test('a covered World does not mount every row of its list', async ({ page }) => {
  const app = new PreviewPage(page);
  await app.open({ isPlusOwned: true });
  await page.evaluate(async (placeCount) => {
    const { db } = window.preview;
    const place = await db.selectFrom('places').selectAll().executeTakeFirstOrThrow();
    const stop = await db
      .selectFrom('stops')
      .selectAll()
      .orderBy('arrived_at')
      .executeTakeFirstOrThrow();
    const ids = Array.from({ length: placeCount }, (_, index) => `added${index}`);
    const places = ids.map((id) => ({ ...place, id, name: `Added place ${id}` }));
    const stops = ids.map((id, index) => {
      const arrivedAtMs = stop.arrived_at - (index + 1) * 1000;
      return { ...stop, id, place_id: id, arrived_at: arrivedAtMs, departed_at: arrivedAtMs + 500 };
    });
    await db.insertInto('places').values(places).execute();
    await db.insertInto('stops').values(stops).execute();
  }, PLACE_COUNT);
  await app.navigate('/world');

  await app.tap(/^Harbour Café, .* visits/);
  await app.waitForText('First visit');
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));

  expect(await page.getByText(/^Added place/).count()).toBeLessThan(60);
});
