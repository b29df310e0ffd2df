import { fireEvent, screen } from '@testing-library/react-native';
import {
  createBackupServices,
  insertSmallJournal,
  restoreBackupBytes,
} from '../../../test/support/backups';
import { readSharedFile } from '../../../test/support/dataScreens';
import { pressButton } from '../../../test/support/pressButton';
import { createTestServices, renderApp } from '../../../test/support/renderApp';
import { getSettings } from '../../core/settings/settings';

async function openBackupScreen() {
  const services = await createTestServices();
  await insertSmallJournal(services, 'harbour');
  await renderApp(services, '/settings');
  await pressButton(/^Export backup/);
  return services;
}

async function enterPasswords(password: string, repeatedPassword: string) {
  await fireEvent.press(await screen.findByLabelText('Protect with a password'));
  await fireEvent.changeText(screen.getByLabelText('Password'), password);
  await fireEvent.changeText(screen.getByLabelText('Repeat password'), repeatedPassword);
}

test('Settings shows the backup date after the user confirms saving it', async () => {
  await openBackupScreen();
  await pressButton('Create backup');
  await pressButton('Save or share');

  await pressButton('Yes, I saved it');

  expect(await screen.findByRole('button', { name: /Export backup.*just now/ })).toBeVisible();
});

test('a share that the user does not confirm records no backup', async () => {
  const { db } = await openBackupScreen();
  await pressButton('Create backup');
  await pressButton('Save or share');

  await pressButton('Not yet');

  expect((await getSettings(db)).last_backup_at).toBeNull();
});

test('the typed password opens the backup', async () => {
  const services = await openBackupScreen();
  await enterPasswords('correct horse', 'correct horse');

  await pressButton('Create backup');
  await pressButton('Save or share');

  const bytes = await readSharedFile(services);
  const restoreWith = async (password: string | null) =>
    (await restoreBackupBytes(createBackupServices(), bytes, password)).status;
  expect(await restoreWith(null)).toBe('password_required');
  expect(await restoreWith('correct horse')).toBe('prepared');
});

test.each([
  ['short', 'short', 'Use at least 8 characters.'],
  ['correct horse', 'correct house', 'The two passwords are different.'],
])('the passwords %j and %j are refused', async (password, repeatedPassword, message) => {
  await openBackupScreen();
  await enterPasswords(password, repeatedPassword);

  await pressButton('Create backup');

  expect(await screen.findByText(message)).toBeVisible();
});

/** Starts a backup that stays in its second step until it is cancelled. */
async function startPausedBackup() {
  const { archiver } = await openBackupScreen();
  jest
    .spyOn(archiver, 'createArchive')
    .mockImplementation(
      ({ signal }) =>
        new Promise((_, reject) => signal!.addEventListener('abort', () => reject(new Error()))),
    );
  await pressButton('Create backup');
  await screen.findByRole('progressbar', { value: { now: 30 } });
}

test('going back during a backup asks first', async () => {
  await startPausedBackup();

  await pressButton('Back');

  expect(await screen.findByText('Stop backing up?')).toBeOnTheScreen();
});

test('cancelling returns to the form', async () => {
  await startPausedBackup();

  await pressButton('Cancel');

  expect(await screen.findByRole('button', { name: 'Create backup' })).toBeVisible();
});

test('low storage says how much to free', async () => {
  const { fileStore } = await openBackupScreen();
  fileStore.setFreeBytes(0);

  await pressButton('Create backup');

  expect(await screen.findByText(/^Free up \d+ MB and try again/)).toBeVisible();
});

test('after a failure the form keeps the password', async () => {
  const { archiver } = await openBackupScreen();
  jest.spyOn(archiver, 'createArchive').mockRejectedValue(new Error('ERR_ZIP'));
  await enterPasswords('correct horse', 'correct horse');

  await pressButton('Create backup');

  await screen.findByText('The backup could not be created');
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('correct horse');
});
