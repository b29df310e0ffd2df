import type { SqliteEngine } from '../../database/sqliteEngine';
import type { Db } from '../../database/database';
import type { FileStore } from '../../files/fileStore';
import { getSettings } from '../../settings/settings';
import { createTimeSlicer, type JobOptions } from '../../storage/job';
import type { Clock } from '../../time/clock';
import { appendVisit } from './appendVisit';
import { detectVisits } from './detectVisits';
import type { HistoryVisit } from './historyFile';
import { stageFile, type FileReport, type HistoryDocument } from './stageFile';
import { StagingDatabase } from './StagingDatabase';

export interface HistoryDependencies {
  db: Db;
  sqlite: SqliteEngine;
  fileStore: Pick<FileStore, 'openReader' | 'delete'>;
  clock: Clock;
}

/** The content of some files, ready to preview. Call `staging.discard` when it is not needed. */
export interface HistoryScan {
  files: FileReport[];
  pointCount: number;
  /** In time order and without overlaps. */
  visits: HistoryVisit[];
  staging: StagingDatabase;
}

export type ScanPhase = 'reading' | 'detecting';

/** Reads files without changing the journal. Rejects with `JobCancelledError` after an abort. */
export async function scanHistoryFiles(
  dependencies: HistoryDependencies,
  documents: readonly HistoryDocument[],
  { signal, onProgress }: JobOptions<ScanPhase> = {},
): Promise<HistoryScan> {
  const { db, fileStore, clock } = dependencies;
  const yieldIfDue = createTimeSlicer(signal);
  const nowMs = clock.getNowMs();
  const { stop_minutes: stopMinutes } = await getSettings(db);

  function trackProgress(phase: ScanPhase, total: number): (count: number) => Promise<void> {
    let completed = 0;
    return (count) => {
      completed += count;
      onProgress?.({ phase, fraction: Math.min(1, completed / Math.max(1, total)) });
      return yieldIfDue();
    };
  }

  const staging = await StagingDatabase.open(dependencies);
  try {
    const scan: HistoryScan = { files: [], pointCount: 0, visits: [], staging };
    const fileIndexes = new Set<number>();
    const onChunk = trackProgress(
      'reading',
      documents.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0),
    );
    for (const [fileIndex, document] of documents.entries()) {
      const file = await stageFile(document, { fileStore, staging, fileIndex, nowMs, onChunk });
      scan.files.push(file.report);
      scan.pointCount += file.pointCount;
      if (file.needsDetection) fileIndexes.add(fileIndex);
    }

    if (fileIndexes.size > 0) {
      const onPage = trackProgress('detecting', scan.pointCount);
      await staging.runInTransaction(() =>
        detectVisits(staging, { fileIndexes, stopMinutes, onPage }),
      );
    }

    for await (const visits of staging.readVisits()) {
      for (const visit of visits) {
        // A stop in the future would overlap the stops that recording has yet to create.
        if (visit.startMs > nowMs) break;
        appendVisit(scan.visits, { ...visit, endMs: Math.min(visit.endMs, nowMs) });
      }
      await yieldIfDue();
    }
    await yieldIfDue();
    return scan;
  } catch (error) {
    await staging.discard();
    throw error;
  }
}
