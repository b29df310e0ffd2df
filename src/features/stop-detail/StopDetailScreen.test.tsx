import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { COORDINATE_A, insertEntryRow } from '../../../test/support/factories';
import { pressButton } from '../../../test/support/pressButton';
import { createTestServices, renderApp } from '../../../test/support/renderApp';
import {
  insertStopBetween,
  listAllStops,
  listStopIntervals,
  toTestMs,
} from '../../../test/support/stopEditing';
import { chooseTime } from '../../../test/support/stopScreens';
import { findEntry } from '../../core/entries/entryQueries';
import { offsetCoordinate } from '../../core/geo/coordinate';
import { findStop } from '../../core/stops/stopQueries';

/** Opens the second of two visits to Harbour Café, which a nearby bakery follows. */
async function openStop() {
  const services = await createTestServices();
  const { db } = services;
  const firstVisit = await insertStopBetween(db, '07:00', '08:00');
  const stop = await insertStopBetween(db, '09:00', '10:15', { place_id: firstVisit.place_id });
  const { latitude } = offsetCoordinate(COORDINATE_A, { northMeters: 120 });
  await insertStopBetween(db, '11:00', '11:30', { lat: latitude, place: { name: 'Bakery' } });
  const entry = await insertEntryRow(db, {
    stop_id: stop.id,
    at: toTestMs('09:20'),
    tags: ['lunch'],
  });
  await renderApp(services, `/stop/${stop.id}`);
  await screen.findByText('Arrived');
  return { db, stop, entry };
}

async function chooseAction(name: string | RegExp) {
  await pressButton('Edit stop');
  await pressButton(name);
}

async function typeName(name: string) {
  await pressButton('Harbour Café, rename');
  await fireEvent.changeText(await screen.findByLabelText('Name'), name);
}

test('shows the place, the times, the entries and their tags', async () => {
  await openStop();

  for (const text of [
    'Porto, Portugal',
    '2 visits',
    '09:00',
    '10:15',
    '1 h 15 min',
    'Window seat.',
    '#lunch',
  ]) {
    expect(await screen.findByText(text)).toBeVisible();
  }
});

test.each([
  ['Both visits', ['Work', 'Work', 'Bakery']],
  ['Only this visit', ['Harbour Café', 'Work', 'Bakery']],
])('renames %s', async (scope, expectedNames) => {
  const { db } = await openStop();

  await typeName('Work');
  await fireEvent.press(screen.getByRole('radio', { name: scope }));
  await pressButton('Save name');

  await screen.findByRole('button', { name: 'Work, rename' });
  expect((await listAllStops(db)).map((stop) => stop.displayName)).toEqual(expectedNames);
});

test('explains why a blank name is not saved', async () => {
  await openStop();

  await typeName('  ');
  await pressButton('Save name');

  expect(await screen.findByText('Type a name for this place.')).toBeOnTheScreen();
});

test('keeps a typed name when the sheet is dismissed and opened again', async () => {
  await openStop();
  await typeName('Work');

  await pressButton('Close');
  await pressButton('Harbour Café, rename');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Work');
});

test('assigns the stop to a nearby place', async () => {
  await openStop();

  await pressButton('Harbour Café, rename');
  await pressButton(/^Bakery.*120 m/);

  expect(await screen.findByRole('button', { name: 'Bakery, rename' })).toBeVisible();
});

test('edits the departure', async () => {
  await openStop();

  await chooseAction('Edit times');
  await chooseTime('Left', '10:45');
  await pressButton('Save times');

  expect(await screen.findByText('1 h 45 min')).toBeVisible();
});

test('names the stop that the chosen times overlap', async () => {
  await openStop();

  await chooseAction('Edit times');
  await chooseTime('Left', '11:10');
  await pressButton('Save times');

  expect(
    await screen.findByText(/overlap your stop at Bakery \(.*11:00 – 11:30\)/),
  ).toBeOnTheScreen();
});

test('shows the merged stop after a merge with the next one', async () => {
  await openStop();

  await chooseAction('Merge with another stop');
  await fireEvent.press(await screen.findByRole('radio', { name: /Bakery/ }));
  await pressButton('Merge');

  expect(await screen.findByText('2 h 30 min')).toBeVisible();
});

test('splits the stop at the chosen time', async () => {
  const { db } = await openStop();

  await chooseAction('Split in two');
  await chooseTime('Split at', '09:45');
  await pressButton('Split stop');

  await screen.findByText('3 visits');
  expect(await listStopIntervals(db)).toEqual([
    '07:00-08:00',
    '09:00-09:45',
    '09:45-10:15',
    '11:00-11:30',
  ]);
});

test('moves the pin to typed coordinates', async () => {
  const { db, stop } = await openStop();

  await chooseAction('Move the pin');
  await pressButton('Type coordinates');
  await fireEvent.changeText(await screen.findByLabelText(/^Latitude/), '41.16, -8.62');
  await pressButton('Move the pin');
  await pressButton('Save position');

  await waitFor(async () =>
    expect((await findStop(db, stop.id))?.coordinate).toEqual({
      latitude: 41.16,
      longitude: -8.62,
    }),
  );
});

test('deletes the stop and its entry after confirmation, and closes', async () => {
  const { db, entry } = await openStop();

  await chooseAction(/^Delete stop/);
  await pressButton('Delete stop and 1 entry');

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Edit stop' })).toBeNull());
  expect(await findEntry(db, entry.id)).toBeNull();
});

test('deletes nothing when the confirmation is cancelled', async () => {
  const { db } = await openStop();

  await chooseAction(/^Delete stop/);
  await pressButton('Cancel');

  expect(await listAllStops(db)).toHaveLength(3);
});

test('removes a false stop and keeps its entry', async () => {
  const { db, entry } = await openStop();

  await chooseAction(/^I didn’t stop here/);
  await pressButton('Remove stop');

  await waitFor(async () => expect(await findEntry(db, entry.id)).toMatchObject({ stopId: null }));
});

test('reports a failed write and keeps the stop', async () => {
  const { db, stop } = await openStop();
  await db.schema.dropTable('detection_exclusions').execute();

  await chooseAction(/^Delete stop/);
  await pressButton('Delete stop and 1 entry');

  expect(await screen.findByText(/could not be saved, and nothing has changed/)).toBeOnTheScreen();
  expect(await findStop(db, stop.id)).not.toBeNull();
});

test('ends an open stop', async () => {
  const services = await createTestServices();
  const stop = await insertStopBetween(services.db, '12:00', null, { source: 'manual' });
  await renderApp(services, `/stop/${stop.id}`);

  await pressButton('End stop');

  await screen.findByText('Stayed');
  expect(await listStopIntervals(services.db)).toEqual(['12:00-13:00']);
});

test('highlights the entry that the route names', async () => {
  const services = await createTestServices();
  const stop = await insertStopBetween(services.db, '09:00', '10:00');
  const entry = await insertEntryRow(services.db, { stop_id: stop.id });

  await renderApp(services, `/stop/${stop.id}?entryId=${entry.id}`);

  expect(await screen.findByTestId('highlighted-entry')).toBeOnTheScreen();
});

test('looks up a deferred place when its stop is opened', async () => {
  const services = await createTestServices();
  const stop = await insertStopBetween(services.db, '09:00', '10:00', {
    place: { name: null, locality: null, name_state: 'pending', is_lookup_deferred: 1 },
  });

  await renderApp(services, `/stop/${stop.id}`);

  expect(await screen.findByRole('button', { name: 'Harbour Café, rename' })).toBeVisible();
});

test.each(['/stop/unknown', '/move-pin'])('%s says that the stop does not exist', async (url) => {
  await renderApp(await createTestServices(), url);

  expect(await screen.findByText('This stop is no longer here')).toBeVisible();
});
