import { insertEntryRow } from '../../../test/support/factories';
import { insertStopBetween } from '../../../test/support/stopEditing';
import { createTestJournal } from '../../../test/support/testJournal';
import { loadStopDetail } from './loadStopDetail';

test('loads the neighbours, the entries and the visit count', async () => {
  const { db } = createTestJournal();
  const first = await insertStopBetween(db, '06:00', '07:00');
  const previous = await insertStopBetween(db, '08:00', '09:00');
  const stop = await insertStopBetween(db, '10:00', '11:00', { place_id: first.place_id });
  const next = await insertStopBetween(db, '12:00', null);
  const entry = await insertEntryRow(db, { stop_id: stop.id });

  expect(await loadStopDetail(db, stop.id)).toMatchObject({
    previous: { id: previous.id },
    next: { id: next.id },
    entries: [{ id: entry.id }],
    visitCount: 2,
  });
});

test('returns null for an unknown identifier', async () => {
  const { db } = createTestJournal();

  expect(await loadStopDetail(db, "' or 1=1 --")).toBeNull();
});
