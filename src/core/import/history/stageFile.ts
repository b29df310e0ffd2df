import type { PickedDocument } from '../../files/documentPicker';
import type { FileStore } from '../../files/fileStore';
import {
  FileRefusedError,
  type HistoryFormat,
  type ParseResult,
  type RefusalCause,
} from './historyFile';
import { readHistoryFile } from './readHistoryFile';
import { RecordBuffer } from './RecordBuffer';
import type { StagingDatabase } from './StagingDatabase';

const POINT_BATCH_SIZE = 1000;
const VISIT_BATCH_SIZE = 500;

export type HistoryDocument = Pick<PickedDocument, 'uri' | 'name' | 'sizeBytes'>;

export type FileReport = { name: string } & (
  | { outcome: 'unsupported'; format: null; cause: RefusalCause }
  | {
      /** `partial`: the file ends early or is damaged. `empty`: it has nothing to import. */
      outcome: 'complete' | 'partial' | 'empty';
      format: HistoryFormat;
      /** Points and visits without a valid position or time. */
      skippedCount: number;
      /** Waypoints that are not visits, because the file has no track. */
      bookmarkCount: number;
    }
);

export interface StagedFile {
  report: FileReport;
  /** Points that no earlier record or file had. */
  pointCount: number;
  needsDetection: boolean;
}

interface StageFileOptions {
  fileStore: Pick<FileStore, 'openReader'>;
  staging: StagingDatabase;
  fileIndex: number;
  nowMs: number;
  onChunk(byteCount: number): Promise<void>;
}

async function stageRecords(
  document: HistoryDocument,
  options: StageFileOptions,
): Promise<StagedFile> {
  const { fileStore, staging, fileIndex, nowMs, onChunk } = options;
  const buffer = new RecordBuffer(fileIndex, nowMs);
  let pointCount = 0;

  async function flushBuffer(isFinal: boolean): Promise<void> {
    while (buffer.points.length >= (isFinal ? 1 : POINT_BATCH_SIZE)) {
      pointCount += await staging.insertPoints(buffer.points.splice(0, POINT_BATCH_SIZE));
      await onChunk(0);
    }
    while (buffer.visits.length >= (isFinal ? 1 : VISIT_BATCH_SIZE)) {
      await staging.insertVisits(buffer.visits.splice(0, VISIT_BATCH_SIZE), fileIndex);
    }
  }

  const reader = await fileStore
    .openReader(document.uri)
    .catch(() => Promise.reject(new FileRefusedError('unreadable')));
  let result: ParseResult;
  try {
    result = await readHistoryFile(reader, buffer, async (byteCount) => {
      await onChunk(byteCount);
      await flushBuffer(false);
    });
  } finally {
    await reader.close();
  }
  await flushBuffer(true);

  const bookmarkCount = buffer.pointCount === 0 ? buffer.waypointCount : 0;
  if (bookmarkCount > 0) await staging.deleteWaypoints(fileIndex);
  const visitCount = buffer.visitCount - bookmarkCount;
  const completeOutcome = buffer.pointCount + visitCount === 0 ? 'empty' : 'complete';
  return {
    report: {
      name: document.name,
      outcome: result.isComplete ? completeOutcome : 'partial',
      format: result.format,
      skippedCount: buffer.skippedCount,
      bookmarkCount,
    },
    pointCount,
    needsDetection: result.allowsDetection && visitCount === 0 && buffer.pointCount > 0,
  };
}

/** Copies the valid records of one file to `staging`. A refused file leaves nothing there. */
export async function stageFile(
  document: HistoryDocument,
  options: StageFileOptions,
): Promise<StagedFile> {
  try {
    return await options.staging.runInTransaction(() => stageRecords(document, options));
  } catch (error) {
    if (!(error instanceof FileRefusedError)) throw error;
    return {
      report: {
        name: document.name,
        outcome: 'unsupported',
        format: null,
        cause: error.refusalCause,
      },
      pointCount: 0,
      needsDetection: false,
    };
  }
}
