import {
  clearEvaluatedHeavyModules,
  listEvaluatedHeavyModules,
} from '../support/trackHeavyModules';
import { screen, waitFor } from '@testing-library/react-native';
import type * as JournalBuilder from '../../bench/data/buildJournal';
import { NOW_MS } from '../../bench/data/journalSizes';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { openNodeJournal } from '../../dev/node/nodeJournal';
import { createTemporaryDirectory } from '../../dev/node/temporaryDirectories';
import { createPhoneClock } from '../../src/platform/clock';
import { renderApp } from '../support/renderApp';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Europe/Lisbon' }] }));

async function createRecordingPhone() {
  const directory = createTemporaryDirectory();
  await jest.isolateModulesAsync(() => {
    const { buildJournal } = jest.requireActual<typeof JournalBuilder>(
      '../../bench/data/buildJournal',
    );
    return buildJournal(directory, { seed: 1, dayCount: 2 });
  });
  clearEvaluatedHeavyModules();
  const clock = {
    ...createFakeClock({ nowMs: NOW_MS, timeZone: 'Europe/Lisbon' }),
    ...createPhoneClock(),
    getNowMs: () => NOW_MS,
  };
  const services = createFakeServices(openNodeJournal(directory, clock));
  services.permissions.setLocationPermission({ access: 'always' });
  return services;
}

test('Log shows its first data without boundaries, time zone data or importers', async () => {
  await renderApp(await createRecordingPhone());

  await screen.findAllByText('Home');
  expect(listEvaluatedHeavyModules()).toEqual([]);
});

test('the import screen loads its importer', async () => {
  await renderApp(await createRecordingPhone(), '/import/history');

  await waitFor(() => expect(listEvaluatedHeavyModules()).toContain('history importer'));
});
