import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import {
  createPlusJournal,
  dumpJournal,
  importFiles,
  readHistoryFixture,
} from '../../../test/support/historyImport';
import { renderApp } from '../../../test/support/renderApp';
import { updateImportJob } from '../../core/import/importJobs';
import { updateSettings } from '../../core/settings/settings';

const WAIT_OPTIONS = { timeout: 20_000 };

async function createJournalWithImport() {
  const journal = await createPlusJournal();
  await updateSettings(journal.db, { onboarded: 1 });
  const { result } = await importFiles(journal, [readHistoryFixture('android.json')]);
  return { db: journal.db, services: createFakeServices(journal), jobId: result!.jobId };
}

async function press(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }, WAIT_OPTIONS));
}

test('Location history opens the history import', async () => {
  await renderApp((await createJournalWithImport()).services, '/import');

  await press(/Location history/);

  expect(await screen.findByText('Export from Google Maps', {}, WAIT_OPTIONS)).toBeOnTheScreen();
});

test('a past import is undone after confirmation', async () => {
  const { db, services } = await createJournalWithImport();
  await renderApp(services, '/import');

  await press('Undo the import of 2 stops and 4 route points');
  await press('Undo import');

  expect(await screen.findByText('Import undone', {}, WAIT_OPTIONS)).toBeOnTheScreen();
  expect(await dumpJournal(db)).toMatchObject({ stops: [], points: [] });
});

test('an import that a kill interrupted is listed as stopped at the next launch', async () => {
  const { db, services, jobId } = await createJournalWithImport();
  await updateImportJob(db, jobId, { state: 'importing' });

  await renderApp(services, '/import');

  expect(await screen.findByText(/Stopped part-way/, {}, WAIT_OPTIONS)).toBeOnTheScreen();
});
