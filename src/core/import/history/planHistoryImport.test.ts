import { COORDINATE_A, insertStopRow } from '../../../../test/support/factories';
import { createSemanticFile, createTimelineFile } from '../../../../test/support/historyFiles';
import {
  createPlusJournal,
  dumpJournal,
  importFiles,
  readHistoryFixture,
} from '../../../../test/support/historyImport';
import { createVisit } from '../../../../test/support/historyVisits';
import { createTestJournal } from '../../../../test/support/testJournal';
import type { Db } from '../../database/database';
import { offsetCoordinate } from '../../geo/coordinate';
import { DAY_MS, HOUR_MS } from '../../time/durations';

async function countQueuedLookups(db: Db) {
  const places = await db.selectFrom('places').selectAll().execute();
  return places.filter((place) => place.name_state === 'pending' && !place.is_lookup_deferred)
    .length;
}

describe('without Plus', () => {
  const firstFreeMs = Date.parse('2026-04-04T00:00:00+01:00');

  test('only the past 30 days are imported', async () => {
    const journal = createTestJournal();
    const visits = [firstFreeMs - DAY_MS, firstFreeMs].map((startMs) => ({
      coordinate: COORDINATE_A,
      startMs,
      endMs: startMs + HOUR_MS,
    }));

    const { plan } = await importFiles(journal, [createTimelineFile(visits)]);

    expect(plan).toMatchObject({
      isLimited: true,
      total: { stopCount: 2, pointCount: 4 },
      allowed: { stopCount: 1, pointCount: 1 },
    });
    expect(await dumpJournal(journal.db)).toMatchObject({
      stops: [{ day: '2026-04-04' }],
      points: [{ recorded_at: firstFreeMs }],
    });
  });

  test('an older file has no allowed range', async () => {
    const { plan } = await importFiles(createTestJournal(), [readHistoryFixture('android.json')]);

    expect(plan.total.range).toEqual({ fromDay: '2025-01-31', toDay: '2025-02-01' });
    expect(plan.allowed.range).toBeNull();
  });
});

describe('lookups', () => {
  function createVisitsAtThreePlaces(visitCount: number) {
    return Array.from({ length: visitCount }, (_, index) =>
      createVisit(
        -index - 1,
        -index - 0.5,
        offsetCoordinate(COORDINATE_A, { northMeters: (index % 3) * 500 + (index % 20) }),
      ),
    );
  }

  test('1,000 stops at 3 places queue 3 lookups', async () => {
    const journal = await createPlusJournal();

    await importFiles(journal, [createSemanticFile(createVisitsAtThreePlaces(1000))]);

    expect(await countQueuedLookups(journal.db)).toBe(3);
  });

  test('the preview counts exactly the lookups that the import queues', async () => {
    const journal = await createPlusJournal();
    await insertStopRow(journal.db, { place: { name_state: 'user' } });
    const visits = Array.from({ length: 120 }, (_, index) => ({
      ...createVisit(
        index,
        index + 0.5,
        offsetCoordinate(COORDINATE_A, {
          northMeters: (index * 37) % 290,
          eastMeters: (index * 11) % 70,
        }),
      ),
      name: index % 7 === 0 ? 'Bakery' : undefined,
    }));

    const { plan } = await importFiles(journal, [createSemanticFile(visits)]);

    expect(plan.lookupCount).toBeGreaterThan(3);
    expect(await countQueuedLookups(journal.db)).toBe(plan.lookupCount);
  });

  test('a deferred import queues none', async () => {
    const journal = await createPlusJournal();

    await importFiles(journal, [createSemanticFile(createVisitsAtThreePlaces(3))], {
      isLookupDeferred: true,
    });

    expect(await countQueuedLookups(journal.db)).toBe(0);
  });

  test('none is queued while the import runs', async () => {
    const journal = await createPlusJournal();
    const counts: Promise<number>[] = [];

    await importFiles(journal, [createTimelineFile(createVisitsAtThreePlaces(60))], {
      onProgress: () => counts.push(countQueuedLookups(journal.db)),
    });

    expect(new Set(await Promise.all(counts))).toEqual(new Set([0]));
  });
});
