import { insertStopBetween, listAllStops } from '../../../test/support/stopEditing';
import { createTestJournal, TEST_NOW_MS } from '../../../test/support/testJournal';
import { renameStop } from './renameStop';
import { findStop } from './stopQueries';

const nowMs = TEST_NOW_MS;

async function createTwoVisits() {
  const { db } = createTestJournal();
  const first = await insertStopBetween(db, '08:00', '09:00');
  const second = await insertStopBetween(db, '10:00', '11:00', { place_id: first.place_id });
  return { db, request: { stopId: second.id, nowMs, scope: 'every_visit' as const } };
}

test('renames every visit', async () => {
  const { db, request } = await createTwoVisits();

  await renameStop(db, { ...request, name: 'Work' });

  expect(await listAllStops(db)).toMatchObject([
    { displayName: 'Work', nameState: 'user' },
    { displayName: 'Work', nameState: 'user' },
  ]);
});

test('gives one renamed visit its own place with the same locality', async () => {
  const { db, request } = await createTwoVisits();

  await renameStop(db, { ...request, name: 'Dentist', scope: 'this_visit' });

  expect(await listAllStops(db)).toMatchObject([
    { displayName: 'Harbour Café', nameState: 'named' },
    { displayName: 'Dentist', nameState: 'user', locality: 'Porto', countryCode: 'PT' },
  ]);
});

test('stores the name on one line, without surrounding white space', async () => {
  const { db, request } = await createTwoVisits();

  await renameStop(db, { ...request, name: "  Joe's\n\u0000 <Diner>  " });

  expect(await findStop(db, request.stopId)).toMatchObject({ displayName: "Joe's <Diner>" });
});

test.each([
  ['a blank name', ' \n', { reason: 'empty_name' }],
  ['101 characters', 'a'.repeat(101), { reason: 'name_too_long' }],
  ['100 characters outside the Basic Multilingual Plane', '𠮷'.repeat(100), { status: 'saved' }],
])('validates %s', async (_description, name, expectedResult) => {
  const { db, request } = await createTwoVisits();

  expect(await renameStop(db, { ...request, name })).toMatchObject(expectedResult);
});

test('refuses a stop that does not exist', async () => {
  const { db, request } = await createTwoVisits();

  const result = await renameStop(db, { ...request, stopId: 'missing', name: 'Work' });

  expect(result).toEqual({ status: 'refused', reason: 'stop_not_found' });
});
