import type { PreviewPage } from '../PreviewPage';
import type { ScreenState } from '../screenState';

const PASSWORD = 'correct horse';

async function enablePassword(app: PreviewPage, repeatedPassword: string) {
  await app.tap('Protect with a password');
  await app.page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await app.page.getByLabel('Repeat password').fill(repeatedPassword);
}

async function shareBackup(app: PreviewPage, { hasPassword = false } = {}) {
  await app.open({ path: '/backup' });
  if (hasPassword) await enablePassword(app, PASSWORD);
  await app.tap('Create backup');
  await app.tap('Save or share');
  await app.waitForText('Did you save the backup?');
}

/** Exports a backup of the sample journal, and makes it the picker's next result. */
async function openRestoreWithBackup(app: PreviewPage, options = {}) {
  await shareBackup(app, options);
  await app.tap('Yes, I saved it');
  await app.page.getByText('Your journal is backed up.').waitFor();
  await app.page.getByText('Your journal is backed up.').waitFor({ state: 'hidden' });
  await app.page.evaluate(() => {
    const { documentPicker, shareSheet } = window.preview.services;
    documentPicker.setNextResult([{ name: 'backup.zip', uri: shareSheet.sharedFiles[0]!.uri }]);
  });
  await app.navigate('/restore');
}

export const states: ScreenState[] = [
  {
    name: 'settings-your-data',
    async setUp(app) {
      await app.open({ path: '/settings' });
      await app.waitForText(/^Photos \d/);
      await app.page.getByText(/^Your journal is not part/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'settings-gpx-range',
    async setUp(app) {
      await app.open({ path: '/export-gpx' });
      await app.waitForText('Everything');
    },
  },
  {
    name: 'settings-gpx-empty',
    async setUp(app) {
      await app.open({ journal: 'empty', path: '/export-gpx' });
      await app.tap('Create GPX file');
      await app.waitForText('Nothing recorded on these days');
    },
  },
  {
    name: 'settings-gpx-ready',
    async setUp(app) {
      await app.open({ path: '/export-gpx' });
      await app.tap('Create GPX file');
      await app.waitForText('GPX file ready');
    },
  },
  {
    name: 'settings-backup-form',
    async setUp(app) {
      await app.open({ path: '/backup' });
      await app.waitForText('media files');
    },
  },
  {
    name: 'settings-backup-password',
    async setUp(app) {
      await app.open({ path: '/backup' });
      await enablePassword(app, 'correct house');
      await app.tap('Create backup');
      await app.waitForText('The two passwords are different.');
    },
  },
  {
    name: 'settings-backup-progress',
    async setUp(app) {
      await app.open({ path: '/backup' });
      await app.page.evaluate(() => {
        // Holds the job in its second step.
        window.preview.services.archiver.createArchive = () => new Promise(() => undefined);
      });
      await app.tap('Create backup');
      await app.waitForText('30%');
    },
  },
  {
    name: 'settings-backup-low-storage',
    async setUp(app) {
      await app.open({ path: '/backup' });
      await app.page.evaluate(() => window.preview.services.fileStore.setFreeBytes(0));
      await app.tap('Create backup');
      await app.waitForText('Not enough space on this phone');
    },
  },
  {
    name: 'settings-backup-ready',
    async setUp(app) {
      await app.open({ path: '/backup' });
      await app.tap('Create backup');
      await app.waitForText('Backup ready');
    },
  },
  { name: 'settings-backup-saved-question', setUp: (app) => shareBackup(app) },
  {
    name: 'settings-restore-introduction',
    async setUp(app) {
      await app.open({ journal: 'empty', path: '/restore' });
      await app.waitForText('Checked first');
    },
  },
  {
    name: 'settings-restore-wrong-password',
    async setUp(app) {
      await openRestoreWithBackup(app, { hasPassword: true });
      await app.tap('Choose backup');
      await app.page.getByLabel('Password', { exact: true }).fill('wrong horse');
      await app.tap('Open backup');
      await app.waitForText('That password is wrong.');
    },
  },
  {
    name: 'settings-restore-confirmation',
    async setUp(app) {
      await openRestoreWithBackup(app);
      await app.tap('Choose backup');
      await app.waitForText('On this phone now');
    },
  },
  {
    name: 'settings-restore-done',
    async setUp(app) {
      await openRestoreWithBackup(app);
      await app.tap('Choose backup');
      await app.tap('Replace my journal');
      await app.waitForText('Your journal has been restored.');
      await app.waitForText('Crystal Palace Gardens');
    },
  },
  {
    name: 'settings-unreadable-backup',
    async setUp(app) {
      await app.open({ journal: 'empty', path: '/restore' });
      await app.page.evaluate(() =>
        window.preview.services.documentPicker.setNextResult([{ name: 'a.zip', content: 'text' }]),
      );
      await app.tap('Choose backup');
      await app.waitForText('This backup could not be read');
    },
  },
  {
    name: 'settings-delete-confirmation',
    async setUp(app) {
      await app.open({ path: '/delete-all' });
      await app.waitForText('What will be deleted');
      await app.page.getByLabel('Type DELETE to confirm').fill('DELETE');
    },
  },
  {
    name: 'log-backup-reminder',
    async setUp(app) {
      await app.open();
      await app.page.evaluate(() =>
        window.preview.db
          .updateTable('settings')
          .set({ last_backup_at: null, unsaved_content_since: 0 })
          .execute(),
      );
      await app.page.getByText('Time for a backup').scrollIntoViewIfNeeded();
    },
  },
];
