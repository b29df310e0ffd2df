import { createFakePlaceNamer } from '../../../dev/fakes/fakePlaceNamer';
import { insertPlaceRow } from '../../../test/support/factories';
import { createTestJournal } from '../../../test/support/testJournal';
import { createNamingQueue } from './namingQueue';
import { PlaceNamerError } from './placeNamer';

const PENDING_PLACE = { name: null, locality: null, name_state: 'pending' } as const;

async function createContext(pendingPlaceCount: number) {
  const { db, clock } = createTestJournal();
  const placeNamer = createFakePlaceNamer();
  for (let index = 0; index < pendingPlaceCount; index += 1) {
    await insertPlaceRow(db, PENDING_PLACE);
  }
  jest.useFakeTimers();
  const queue = createNamingQueue({ db, clock, placeNamer });
  async function countRequestsAfter(durationMs: number) {
    await jest.advanceTimersByTimeAsync(durationMs);
    return placeNamer.requests.length;
  }
  return { db, placeNamer, queue, countRequestsAfter };
}

afterEach(() => jest.useRealTimers());

test('sends one request a second', async () => {
  const { queue, countRequestsAfter } = await createContext(5);

  queue.wake();

  expect(await countRequestsAfter(999)).toBe(1);
  expect(await countRequestsAfter(1)).toBe(2);
  expect(await countRequestsAfter(10_000)).toBe(5);
});

test.each(['online', 'offline'] as const)(
  'repeated calls do not exceed one request a second while %s',
  async (mode) => {
    const { placeNamer, queue, countRequestsAfter } = await createContext(10);
    placeNamer.setMode(mode);

    for (let index = 0; index < 29; index += 1) {
      queue.wake();
      queue.retry();
      await jest.advanceTimersByTimeAsync(100);
    }

    expect(await countRequestsAfter(0)).toBe(3);
  },
);

test('names a place that is added while the queue is idle', async () => {
  const { db, queue, countRequestsAfter } = await createContext(0);
  queue.wake();
  await jest.advanceTimersByTimeAsync(5000);

  await insertPlaceRow(db, PENDING_PLACE);
  queue.wake();

  expect(await countRequestsAfter(0)).toBe(1);
});

test('backs off for 60 seconds after a refusal, even if the app is opened', async () => {
  const { placeNamer, queue, countRequestsAfter } = await createContext(1);
  placeNamer.setMode('refusing');
  queue.wake();
  await jest.advanceTimersByTimeAsync(5000);

  queue.retry();

  expect(await countRequestsAfter(54_999)).toBe(1);
  expect(await countRequestsAfter(1)).toBe(2);
});

test('tries again 60 seconds after a failed connection, whatever is written meanwhile', async () => {
  const { placeNamer, queue, countRequestsAfter } = await createContext(1);
  placeNamer.setMode('offline');
  queue.wake();
  await jest.advanceTimersByTimeAsync(5000);

  queue.wake();

  expect(await countRequestsAfter(54_999)).toBe(1);
  expect(await countRequestsAfter(1)).toBe(2);
});

test('tries again at once when the app is opened after a failed connection', async () => {
  const { placeNamer, queue, countRequestsAfter } = await createContext(1);
  placeNamer.setMode('offline');
  queue.wake();
  await jest.advanceTimersByTimeAsync(5000);

  queue.retry();

  expect(await countRequestsAfter(0)).toBe(2);
});

test('schedules nothing in a build without a backend', async () => {
  const { placeNamer, queue } = await createContext(2);
  jest.spyOn(placeNamer, 'name').mockRejectedValue(new PlaceNamerError('not_configured', ''));

  queue.wake();
  await jest.advanceTimersByTimeAsync(0);

  expect(jest.getTimerCount()).toBe(0);
});

test('sends nothing after it is stopped', async () => {
  const { queue, countRequestsAfter } = await createContext(3);
  queue.wake();
  await jest.advanceTimersByTimeAsync(0);

  queue.stop();
  queue.retry();

  expect(await countRequestsAfter(120_000)).toBe(1);
});
