import { insertStopBetween, listAllStops, toTestMs } from '../../../test/support/stopEditing';
import {
  createTestJournal,
  TEST_DAY,
  TEST_NOW_MS,
  TEST_TIME_ZONE,
} from '../../../test/support/testJournal';
import { suggestPastStopTimes } from './suggestPastStopTimes';

test.each([
  [
    'the middle of the longest gap',
    [
      ['00:00', '08:00'],
      ['08:30', '09:00'],
      ['12:00', null],
    ],
    '10:00',
    '11:00',
  ],
  [
    'the whole minutes of a short gap',
    [
      ['00:00', '08:00:30'],
      ['08:20:30', null],
    ],
    '08:01',
    '08:20',
  ],
  ['a past daytime hour on an empty day', [], '10:00', '11:00'],
  ['the night when the daytime has no gap', [['07:00', null]], '03:00', '04:00'],
  ['the middle of a day that has no gap', [['00:00', null]], '06:00', '07:00'],
] as const)('suggests %s', async (_description, intervals, expectedStart, expectedEnd) => {
  const { db } = createTestJournal();
  for (const [arrivalTime, departureTime] of intervals) {
    await insertStopBetween(db, arrivalTime, departureTime);
  }
  const request = { day: TEST_DAY, timeZone: TEST_TIME_ZONE, nowMs: TEST_NOW_MS };

  expect(suggestPastStopTimes({ ...request, stops: await listAllStops(db) })).toEqual({
    startMs: toTestMs(expectedStart),
    endMs: toTestMs(expectedEnd),
  });
});
