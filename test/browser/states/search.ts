import { hideTable, lengthenJournalText } from '../../support/previewJournal';
import type { PreviewPage } from '../PreviewPage';
import type { ScreenState } from '../screenState';

async function searchFor(app: PreviewPage, text: string) {
  await app.open({ path: '/search', isPlusOwned: true });
  await app.waitForText('In your photos');
  const field = app.page.getByLabel('Search your journal');
  await field.fill(text);
  await field.blur();
}

async function filterByPortugal(app: PreviewPage) {
  await searchFor(app, '');
  await app.tap('Country');
  await app.tap('Portugal');
}

export const states: ScreenState[] = [
  {
    name: 'search-empty-journal',
    async setUp(app) {
      await app.open({ journal: 'empty', path: '/search' });
      await app.waitForText('Nothing to search yet');
    },
  },
  { name: 'search-suggestions', setUp: (app) => searchFor(app, '') },
  {
    name: 'search-results',
    async setUp(app) {
      await searchFor(app, 'food');
      await app.waitForText('Photos');
    },
  },
  {
    name: 'search-tag-match',
    async setUp(app) {
      await searchFor(app, 'lunch');
      await app.waitForText('Entries');
    },
  },
  {
    name: 'search-filters',
    async setUp(app) {
      await filterByPortugal(app);
      await app.tap('Dates');
      await app.tap('Use these dates');
      await app.waitForText('Entries');
    },
  },
  {
    name: 'search-tag-filter',
    async setUp(app) {
      await searchFor(app, '');
      await app.tap('Tag');
      await app.waitForText('Filter by tag');
    },
  },
  {
    name: 'search-all-entries',
    async setUp(app) {
      await filterByPortugal(app);
      await app.tap(/^Show all \d+ entries$/);
      await app.waitForText('Cooking class ticket.pdf');
    },
  },
  {
    name: 'search-all-photos',
    async setUp(app) {
      await searchFor(app, '');
      await app.tap('Dates');
      await app.tap('Use these dates');
      await app.tap(/^Show all \d+ photos$/);
      await app.getControl('Back to all results').waitFor();
    },
  },
  {
    name: 'search-no-matches',
    async setUp(app) {
      await searchFor(app, 'zeppelin');
      await app.waitForText('No matches');
    },
  },
  {
    name: 'search-long-entries',
    async setUp(app) {
      await searchFor(app, 'tide');
      await lengthenJournalText(app);
      await app.waitForText(/^Confeitaria/);
    },
  },
  {
    name: 'search-long-place-names',
    async setUp(app) {
      await searchFor(app, 'confeitaria');
      await lengthenJournalText(app);
      await app.waitForText('Places');
    },
  },
  {
    name: 'search-error',
    async setUp(app) {
      await app.open({ journal: 'empty' });
      await hideTable(app, 'tags');
      await app.navigate('/search');
      await app.waitForText('Search could not be opened');
    },
  },
];
