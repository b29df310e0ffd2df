import type { Locator, Page } from '@playwright/test';
import type {} from '../../dev/browser/previewControls';

/** Saturday 12 June 2027, 14:32 in Lisbon: the end of the scripted day. */
const PREVIEW_NOW_MS = Date.parse('2027-06-12T14:32:00+01:00');

interface OpenOptions {
  /** `fresh` is a new install, `empty` has completed Onboarding, and `sample` has four years. */
  journal?: 'fresh' | 'empty' | 'sample';
  isPlusOwned?: boolean;
  path?: string;
}

/** Drives the app in a phone-sized page. `page.evaluate` reaches the fakes at `window.preview`. */
export class PreviewPage {
  constructor(readonly page: Page) {}

  async open({ journal = 'sample', isPlusOwned = false, path }: OpenOptions = {}) {
    await this.page.addInitScript((nowMs) => {
      const state = { clockOffsetMs: nowMs - Date.now() };
      if (localStorage.length === 0) localStorage.setItem('preview-state', JSON.stringify(state));
    }, PREVIEW_NOW_MS);
    await this.page.goto('/');
    await this.page.waitForFunction(() => window.preview, null, { timeout: 0 });
    await this.page.evaluate(
      async (options) => {
        if (options.isPlusOwned) await window.preview.setPlusOwned(true);
        if (options.journal === 'sample') await window.preview.loadSampleJournal();
        if (options.journal === 'empty') await window.preview.skipOnboarding();
      },
      { journal, isPlusOwned },
    );
    if (journal !== 'fresh') await this.page.getByLabel('Routes', { exact: true }).waitFor();
    if (path !== undefined) await this.navigate(path);
  }

  navigate(path: string) {
    return this.page.evaluate((href) => window.preview.router.navigate(href), path);
  }

  /** Opens the latest stop at the place named `placeName`. */
  async openStop(placeName: string) {
    const stop = await this.page.evaluate(
      (name) =>
        window.preview.db
          .selectFrom('stops')
          .innerJoin('places', 'places.id', 'stops.place_id')
          .select('stops.id')
          .where('places.name', '=', name)
          .orderBy('arrived_at', 'desc')
          .executeTakeFirstOrThrow(),
      placeName,
    );
    await this.navigate(`/stop/${stop.id}`);
  }

  /** Returns the topmost control with this accessible name. A string must match in full. */
  getControl(name: string | RegExp): Locator {
    return (['button', 'radio', 'checkbox', 'switch', 'tab', 'link'] as const)
      .map((role) => this.page.getByRole(role, { name, exact: true }))
      .reduce((union, locator) => union.or(locator))
      .last();
  }

  tap(name: string | RegExp) {
    return this.getControl(name).click();
  }

  waitForText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }
}
