import type { Formatter } from '../../../core/format/formatter';
import {
  MAX_FILE_BYTES,
  MAX_VISITS_PER_FILE,
  type HistoryFormat,
  type RefusalCause,
} from '../../../core/import/history/historyFile';
import type { FileReport } from '../../../core/import/history/stageFile';

const FORMAT_NAMES: Record<HistoryFormat, string> = {
  google_records: 'Google Takeout records',
  google_semantic: 'Google Takeout visits',
  google_android: 'Google Timeline from Android',
  google_ios: 'Google Timeline from iPhone',
  gpx: 'GPX',
};

function describeRefusal(formatter: Formatter, cause: RefusalCause): string {
  const descriptions: Record<RefusalCause, string> = {
    unknown_format: 'This is not a Google Timeline or GPX file.',
    empty_file: 'The file is empty. Export it again.',
    takeout_without_history:
      'This Takeout file does not hold your history. Google keeps Timeline on your phone, so export it from there.',
    archive: 'This is a compressed archive. Unpack it, then choose the files inside.',
    unknown_encoding: 'Its text encoding is not supported. Save it as UTF-8 and try again.',
    unreadable: 'It could not be opened. If it is in cloud storage, download it first.',
    file_too_large: `It is larger than ${formatter.formatBytes(MAX_FILE_BYTES)}. Split it into smaller files.`,
    too_many_visits: `It has more than ${formatter.formatNumber(MAX_VISITS_PER_FILE)} visits. Split it into smaller files.`,
    nesting_too_deep:
      'Its contents are nested too deeply to be a location history. Export it again.',
    record_too_large: 'One of its records is too large to be a location. Export it again.',
  };
  return descriptions[cause];
}

/** Says what a file is or, if it cannot be used in full, why not. */
export function describeFile(formatter: Formatter, file: FileReport): string {
  if (file.outcome === 'unsupported') return describeRefusal(formatter, file.cause);
  if (file.outcome === 'complete') return FORMAT_NAMES[file.format];
  if (file.outcome === 'partial') {
    return 'It ends early or is damaged. Nothing after that point can be read, so export it again if you can.';
  }
  if (file.bookmarkCount > 0) return 'It holds saved places, but no track or visits.';
  return 'It has no location with a date and time.';
}
