import { fireEvent, screen } from '@testing-library/react-native';
import { DomUtils, parseDocument } from 'htmlparser2';
import { getJournalSummary } from '../../src/core/storage/journalSummary';
import { DAY_MS } from '../../src/core/time/durations';
import { insertSmallJournal, readJournalContent } from '../support/backups';
import { insertPointRow, insertStopRow } from '../support/factories';
import { pressButton, readSharedFile } from '../support/dataScreens';
import { createTestServices, renderApp } from '../support/renderApp';
import { TEST_NOW_MS } from '../support/testJournal';

test('acceptance 9: data over two days exports as GPX with two segments and a waypoint per stop', async () => {
  const services = await createTestServices();
  await insertSmallJournal(services, 'harbour');
  for (const ageMs of [DAY_MS, 1.2 * DAY_MS]) {
    await insertStopRow(services.db, { arrivedAtMs: TEST_NOW_MS - ageMs });
    await insertPointRow(services.db, { recorded_at: TEST_NOW_MS - ageMs });
  }
  await renderApp(services, '/settings');

  await pressButton(/^Export GPX/);
  await pressButton('Create GPX file');
  await pressButton('Save or share');

  const text = Buffer.from(await readSharedFile(services)).toString();
  const document = parseDocument(text, { xmlMode: true });
  const listElements = (name: string) => DomUtils.getElementsByTagName(name, document);
  expect(listElements('gpx')[0]!.attribs).toMatchObject({
    version: '1.1',
    xmlns: 'http://www.topografix.com/GPX/1/1',
  });
  expect(listElements('trkseg')).toHaveLength(2);
  expect(listElements('wpt')).toHaveLength(3);
});

test('acceptance 10: after Delete all data, a restore brings back the stops, entries and media', async () => {
  const services = await createTestServices();
  await insertSmallJournal(services, 'harbour');
  const expectedContent = await readJournalContent(services);
  await renderApp(services, '/settings');

  await pressButton(/^Export backup/);
  await pressButton('Create backup');
  await pressButton('Save or share');
  const backupBytes = await readSharedFile(services);
  await pressButton('Yes, I saved it');

  await pressButton('Delete all data');
  await fireEvent.changeText(await screen.findByLabelText('Type DELETE to confirm'), 'DELETE');
  await pressButton('Delete everything');
  await screen.findByText('Your journal has been deleted.');
  expect(await getJournalSummary(services.db)).toMatchObject({ stopCount: 0, entryCount: 0 });

  services.documentPicker.setNextResult([{ name: 'backup.zip', content: backupBytes }]);
  await pressButton('Restore backup');
  await pressButton('Choose backup');
  await pressButton('Replace my journal');
  await screen.findByText('Your journal has been restored.');

  expect(await readJournalContent(services)).toEqual(expectedContent);
});
