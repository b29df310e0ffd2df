import { expect, test, type Page } from '@playwright/test';
import { PreviewPage } from './PreviewPage';

function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

/** Delivers both taps before React renders, as a slow phone does. */
function doubleTap(app: PreviewPage, name: string | RegExp) {
  return app.getControl(name).evaluate((control: HTMLElement) => {
    control.click();
    control.click();
  });
}

async function countRows(page: Page, table: 'entries' | 'stops') {
  const rows = await page.evaluate(
    (name) => window.preview.db.selectFrom(name).select('id').execute(),
    table,
  );
  return rows.length;
}

async function openScriptedDay(page: Page) {
  const app = new PreviewPage(page);
  await app.open({ journal: 'empty' });
  await page.evaluate(() => window.preview.playScriptedDay());
  await app.waitForText('Here now');
  return app;
}

test('a double tap on Add entry opens one composer', async ({ page }) => {
  const app = await openScriptedDay(page);

  await doubleTap(app, 'Add entry');
  await app.tap('Cancel');

  await expect(page.getByLabel('Entry text')).toHaveCount(0);
});

test('a double tap on Save stores one entry', async ({ page }) => {
  const app = new PreviewPage(page);
  await app.open({ journal: 'empty' });
  await app.tap('Add entry');
  await page.getByLabel('Entry text').fill('Only once');

  await doubleTap(app, 'Save');

  await expect(page.getByLabel('Entry text')).toHaveCount(0);
  expect(await countRows(page, 'entries')).toBe(1);
});

test('a double tap on Save returns to the stop that opened the composer', async ({ page }) => {
  const app = await openScriptedDay(page);
  await app.openStop('Photography Museum');
  await app.waitForText('Arrived');
  await app.tap('Add entry');
  await page.getByLabel('Entry text').fill('One more floor');

  await doubleTap(app, 'Save');

  await expect(page.getByLabel('Entry text')).toHaveCount(0);
  await expect(app.getControl('Edit stop')).toBeVisible();
});

test('a double tap on Split stop splits it once', async ({ page }) => {
  const app = await openScriptedDay(page);
  await app.openStop('Photography Museum');
  await app.tap('Edit stop');
  await app.tap('Split in two');

  await doubleTap(app, 'Split stop');

  await app.waitForText('2 visits');
  expect(await countRows(page, 'stops')).toBe(5);
});

test('a double tap on Save stop opens the added stop', async ({ page }) => {
  const app = await openScriptedDay(page);
  await app.navigate('/add-stop?day=2027-06-12');
  await app.tap('Choose times');

  await doubleTap(app, 'Save stop');

  await expect(app.getControl('Edit stop')).toBeVisible();
});

test('repeated taps on Previous day keep going back', async ({ page }) => {
  const app = new PreviewPage(page);
  await app.open({ journal: 'empty' });
  const { x, y, width, height } = (await app.getControl('Previous day').boundingBox())!;

  await page.mouse.click(x + width / 2, y + height / 2);
  await app.waitForText('Yesterday');
  await page.mouse.click(x + width / 2, y + height / 2);

  await expect(page.getByRole('heading', { name: '10 June' })).toBeVisible();
});

test('Log shows a name that was typed in Stop detail', async ({ page }) => {
  const app = await openScriptedDay(page);
  await app.tap(/^Crystal Palace Gardens/);
  await app.tap('Crystal Palace Gardens, rename');
  await page.getByLabel('Name', { exact: true }).fill('The peacock park');

  await app.tap('Save name');
  await expect(page.getByLabel('Name', { exact: true })).toHaveCount(0);
  await app.tap('Close');

  await expect(app.getControl(/^The peacock park.*until 10:55/)).toBeVisible();
});

test('an entry for a past day appears on that day', async ({ page }) => {
  const app = new PreviewPage(page);
  await app.open({ journal: 'empty', path: '/?day=2027-06-02' });
  await app.waitForText('Nothing recorded this day.');
  await app.tap('Add entry');
  await page.getByLabel('Entry text').fill('Written ten days late');

  await app.tap('Save');

  await expect(page.getByLabel('Entry text')).toHaveCount(0);
  await expect(getVisibleText(page, 'Written ten days late')).toBeVisible();
});
