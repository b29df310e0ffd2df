import type { Entry } from '../../core/entries/entry';
import { MINUTE_MS } from '../../core/time/durations';
import { groupEntries } from './groupEntries';

function buildPhoto(minute: number, overrides: Partial<Entry> = {}): Entry {
  const time = { epochMs: minute * MINUTE_MS, utcOffsetMinutes: 0 };
  return {
    id: String(minute),
    type: 'photo',
    stopId: 'stop',
    text: null,
    tags: [],
    time,
    ...overrides,
  } as Entry;
}

test.each([
  ['nearby photos', [buildPhoto(0), buildPhoto(30)], [2]],
  ['photos over 30 minutes apart', [buildPhoto(0), buildPhoto(31)], [1, 1]],
  ['photos saved with one caption', [buildPhoto(0, { text: 'Milo' }), buildPhoto(0)], [2]],
  ['a later photo after a caption', [buildPhoto(0, { text: 'Milo' }), buildPhoto(1)], [1, 1]],
  ['a photo with its own caption', [buildPhoto(0), buildPhoto(1, { text: 'Milo' })], [1, 1]],
  ['photos with different tags', [buildPhoto(0), buildPhoto(1, { tags: ['walk'] })], [1, 1]],
  ['photos of different stops', [buildPhoto(0), buildPhoto(1, { stopId: null })], [1, 1]],
  [
    'photos around a video',
    [buildPhoto(0), buildPhoto(1, { type: 'video' }), buildPhoto(2)],
    [1, 1, 1],
  ],
])('groups %s', (_, entries, expectedLengths) => {
  expect(groupEntries(entries).map((group) => group.entries.length)).toEqual(expectedLengths);
});

test('continues a full grid in further rows of at most six', () => {
  const groups = groupEntries(Array.from({ length: 14 }, (_, index) => buildPhoto(index)));

  expect(groups.map(({ entries, isContinuation }) => [entries.length, isContinuation])).toEqual([
    [6, false],
    [6, true],
    [2, true],
  ]);
});
