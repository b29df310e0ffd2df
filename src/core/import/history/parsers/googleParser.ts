import {
  FileRefusedError,
  type HistoryFormat,
  type HistoryParser,
  type RecordSink,
} from '../historyFile';
import { readLocation, readRawSignal, readSegment, readTimelineObject } from './googleRecords';
import { JsonRecordStream } from './JsonRecordStream';
import { createNonFiniteFilter } from './nonFiniteFilter';

interface RecordArray {
  format: HistoryFormat;
  readRecord(record: unknown, sink: RecordSink): void;
}

/** By root key. Null stands for a root array. */
const RECORD_ARRAYS = new Map<string | null, RecordArray>([
  ['locations', { format: 'google_records', readRecord: readLocation }],
  ['timelineObjects', { format: 'google_semantic', readRecord: readTimelineObject }],
  ['semanticSegments', { format: 'google_android', readRecord: readSegment }],
  ['rawSignals', { format: 'google_android', readRecord: readRawSignal }],
  [null, { format: 'google_ios', readRecord: readSegment }],
]);

/** Root keys of `Timeline Edits.json` and `Settings.json`, which users select by mistake. */
const TAKEOUT_METADATA_KEYS = new Set(['timelineEdits', 'deviceSettings']);

/** Parses the four Google formats, which it tells apart by their root keys. */
export function createGoogleParser(sink: RecordSink): HistoryParser {
  let format: HistoryFormat | null = null;
  let hasTakeoutMetadata = false;
  let hasSyntaxError = false;

  const replaceNonFinite = createNonFiniteFilter();
  const stream = new JsonRecordStream({
    onRootKey(key) {
      format ??= RECORD_ARRAYS.get(key)?.format ?? null;
      hasTakeoutMetadata ||= TAKEOUT_METADATA_KEYS.has(key);
    },
    selectHandler(key) {
      const recordArray = RECORD_ARRAYS.get(key);
      if (recordArray === undefined) return null;
      format ??= recordArray.format;
      return (record) => recordArray.readRecord(record, sink);
    },
  });

  return {
    write(text) {
      try {
        stream.write(replaceNonFinite(text));
        return true;
      } catch (error) {
        if (error instanceof FileRefusedError && format !== null) throw error;
        // The library's messages quote the file, so they are not passed on.
        hasSyntaxError = true;
        return false;
      }
    },
    end() {
      if (format === null) {
        throw new FileRefusedError(
          hasTakeoutMetadata ? 'takeout_without_history' : 'unknown_format',
        );
      }
      return {
        format,
        isComplete: stream.isComplete && !hasSyntaxError,
        allowsDetection: format === 'google_records',
      };
    },
  };
}
