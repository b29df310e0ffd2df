import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import {
  createPlusJournal,
  dumpJournal,
  importFiles,
  readHistoryFixture,
} from '../../../test/support/historyImport';
import { pressButton } from '../../../test/support/pressButton';
import { renderApp } from '../../../test/support/renderApp';
import { updateImportJob } from '../../core/import/importJobs';
import { updateSettings } from '../../core/settings/settings';

async function createJournalWithImport() {
  const journal = await createPlusJournal();
  await updateSettings(journal.db, { onboarded: 1 });
  const { result } = await importFiles(journal, [readHistoryFixture('android.json')]);
  return { db: journal.db, services: createFakeServices(journal), jobId: result!.jobId };
}

test('Location history opens the history import', async () => {
  await renderApp((await createJournalWithImport()).services, '/import');

  await pressButton(/Location history/);

  expect(await screen.findByText('Export from Google Maps')).toBeOnTheScreen();
});

test('a past import is undone after confirmation', async () => {
  const { db, services } = await createJournalWithImport();
  await renderApp(services, '/import');

  await pressButton('Undo the import of 2 stops and 4 route points');
  await pressButton('Undo import');

  expect(await screen.findByText('The import has been undone.')).toBeOnTheScreen();
  expect(await dumpJournal(db)).toMatchObject({ stops: [], points: [] });
});

test('an import that a kill interrupted is listed as stopped at the next launch', async () => {
  const { db, services, jobId } = await createJournalWithImport();
  await updateImportJob(db, jobId, { state: 'importing' });

  await renderApp(services, '/import');

  expect(await screen.findByText(/Stopped part-way/)).toBeOnTheScreen();
});
