import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createBackupBytes,
  createBackupServices,
  createZipBytes,
  insertSmallJournal,
  readJournalContent,
} from '../../../test/support/backups';
import { pressButton } from '../../../test/support/pressButton';
import { createTestServices, renderApp } from '../../../test/support/renderApp';

async function createSourceBackup(password: string | null = null) {
  const source = createBackupServices();
  await insertSmallJournal(source, 'harbour');
  return createBackupBytes(source, password);
}

async function chooseBackup(content: Uint8Array | string) {
  const services = await createTestServices();
  await insertSmallJournal(services, 'meadow');
  const originalContent = await readJournalContent(services);
  services.documentPicker.setNextResult([{ name: 'backup.zip', content }]);
  await renderApp(services, '/restore');
  await pressButton('Choose backup');
  return { services, originalContent };
}

async function submitPassword(password: string) {
  await fireEvent.changeText(await screen.findByLabelText('Password'), password);
  await pressButton('Open backup');
}

test('the backup is described before anything changes', async () => {
  const { services, originalContent } = await chooseBackup(await createSourceBackup());

  expect(await screen.findByText('Backup of 4 May 2026')).toBeVisible();
  expect(await readJournalContent(services)).toEqual(originalContent);
});

test('after a restore Log shows the restored journal only', async () => {
  await chooseBackup(await createSourceBackup());

  await pressButton('Replace my journal');

  expect(await screen.findByText('A note about harbour')).toBeVisible();
  expect(screen.queryByText('A note about meadow')).toBeNull();
});

test('declining the confirmation deletes the unpacked backup', async () => {
  const { services } = await chooseBackup(await createSourceBackup());
  await screen.findByText('Restore this backup?');

  await pressButton('Cancel');

  await waitFor(async () =>
    expect(await services.fileStore.getSizeBytes('journal/replacement')).toBe(0),
  );
});

test('an invalid file is reported and changes nothing', async () => {
  const { services, originalContent } = await chooseBackup('not a zip file');

  expect(await screen.findByText('This backup could not be read')).toBeVisible();
  expect(await readJournalContent(services)).toEqual(originalContent);
});

test('a backup of a newer version adds a line about updating the app', async () => {
  const manifest = { format: 'private-location-journal-backup', format_version: 2 };
  await chooseBackup(await createZipBytes(new Map([['manifest.json', JSON.stringify(manifest)]])));

  expect(await screen.findByText('This backup could not be read')).toBeVisible();
  expect(screen.getByText(/Update the app/)).toBeVisible();
});

test('a wrong password says so', async () => {
  await chooseBackup(await createSourceBackup('correct horse'));

  await submitPassword('wrong horse');

  expect(await screen.findByText('That password is wrong. Try again.')).toBeVisible();
});

test('the right password opens the backup after a wrong one', async () => {
  await chooseBackup(await createSourceBackup('correct horse'));

  await submitPassword('wrong horse');
  await screen.findByText('That password is wrong. Try again.');
  await submitPassword('correct horse');

  expect(await screen.findByText('Restore this backup?')).toBeVisible();
});

test('a failed replacement is reported and changes nothing', async () => {
  const { services, originalContent } = await chooseBackup(await createSourceBackup());
  // Preparing the backup also moves a directory, and must succeed.
  await screen.findByText('Restore this backup?');
  jest.spyOn(services.fileStore, 'move').mockRejectedValueOnce(new Error('EIO'));

  await pressButton('Replace my journal');

  expect(await screen.findByText('The backup could not be restored')).toBeVisible();
  expect(await readJournalContent(services)).toEqual(originalContent);
});
