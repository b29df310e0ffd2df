import { Parser } from 'htmlparser2';
import { isKnownTimeZone } from '../../../time/timeZones';
import {
  FileRefusedError,
  MAX_NESTING_DEPTH,
  MAX_RECORD_CHARACTERS,
  VISIT_RANKS,
  type HistoryParser,
  type RawVisit,
  type RecordSink,
} from '../historyFile';
import { parseDegrees, parseName, parseTime, parseTimeSuffix, parseUtcOffset } from './values';

const JOURNAL_NAMESPACE = 'urn:private-location-journal:gpx:1';

/** Paths below a `wpt` or `trkpt` whose text is read. The extension is the app's own. */
const FIELD_PATHS = new Set([
  '/time',
  '/name',
  '/extensions/stop',
  '/extensions/stop/departure',
  '/extensions/stop/timeZone',
  '/extensions/stop/name',
]);

/** An open `wpt` or `trkpt`. */
interface GpxRecord {
  name: string;
  depth: number;
  attributes: Record<string, string>;
  textByPath: Record<string, string | undefined>;
}

function readWaypoint({ attributes, textByPath }: GpxRecord, isOwnExport: boolean): RawVisit {
  const time = textByPath['/time'] ?? '';
  const startMs = parseTime(time);
  const common = {
    coordinate: parseDegrees(attributes.lat, attributes.lon),
    startMs,
    allowsZeroDuration: true,
  };
  if (!isOwnExport || textByPath['/extensions/stop'] === undefined) {
    return {
      ...common,
      endMs: startMs,
      rank: VISIT_RANKS.waypoint,
      name: parseName(textByPath['/name']),
      // Many libraries write UTC as +00:00 wherever the place is.
      utcOffsetMinutes: parseUtcOffset(parseTimeSuffix(time)) || null,
    };
  }

  const timeZone = textByPath['/extensions/stop/timeZone']?.trim() ?? '';
  return {
    ...common,
    endMs: parseTime(textByPath['/extensions/stop/departure']) ?? startMs,
    rank: VISIT_RANKS.stated,
    // The waypoint's own name can be a street or coordinates, which is not a place's name.
    name: parseName(textByPath['/extensions/stop/name']),
    timeZone: isKnownTimeZone(timeZone) ? timeZone : null,
  };
}

/** Parses GPX 1.0 and 1.1 by local names. It reads no DTD, so it expands no custom entity. */
export function createGpxParser(sink: RecordSink): HistoryParser {
  /** For each open element, its path below the record, or '' outside one. */
  const openPaths: string[] = [];
  let record: GpxRecord | null = null;
  let fieldPath: string | null = null;
  let hasRoot = false;
  let isOwnExport = false;
  let isWellFormed = true;
  let isEnding = false;
  let charactersSinceRecord = 0;

  function openElement(qualifiedName: string, attributes: Record<string, string>): void {
    const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
    if (openPaths.length >= MAX_NESTING_DEPTH) throw new FileRefusedError('nesting_too_deep');
    if (!hasRoot && name !== 'gpx') throw new FileRefusedError('unknown_format');
    hasRoot = true;

    if (name === 'trkpt' || name === 'wpt') {
      // A record opens within another where a logger was interrupted and then appended.
      if (record !== null) isWellFormed = false;
      record = { name, attributes, depth: openPaths.length, textByPath: {} };
    } else if (name === 'gpx' || name === 'stop') {
      isOwnExport ||= Object.values(attributes).includes(JOURNAL_NAMESPACE);
    }
    const isInRecord = record !== null && openPaths.length > record.depth;
    const path = isInRecord ? `${openPaths[openPaths.length - 1]}/${name}` : '';
    openPaths.push(path);
    fieldPath = FIELD_PATHS.has(path) ? path : null;
    if (record !== null && fieldPath !== null) record.textByPath[fieldPath] = '';
  }

  function closeRecord(closedRecord: GpxRecord): void {
    const { name, attributes, textByPath } = closedRecord;
    if (name === 'trkpt') {
      sink.addPoint({
        coordinate: parseDegrees(attributes.lat, attributes.lon),
        epochMs: parseTime(textByPath['/time']),
      });
    } else if (textByPath['/time'] !== undefined) {
      sink.addVisit(readWaypoint(closedRecord, isOwnExport));
    }
  }

  function closeElement(): void {
    // The library closes the open elements at the end. A record among them is incomplete.
    if (isEnding) return;
    openPaths.pop();
    fieldPath = null;
    if (record?.depth === openPaths.length) {
      closeRecord(record);
      record = null;
    }
    if (record === null) charactersSinceRecord = 0;
  }

  const parser = new Parser(
    {
      onopentag: openElement,
      onclosetag: closeElement,
      ontext(text) {
        if (record !== null && fieldPath !== null) record.textByPath[fieldPath] += text;
      },
    },
    { xmlMode: true },
  );

  return {
    write(text) {
      charactersSinceRecord += text.length;
      parser.write(text);
      if (charactersSinceRecord > MAX_RECORD_CHARACTERS) {
        throw new FileRefusedError(hasRoot ? 'record_too_large' : 'unknown_format');
      }
      return true;
    },
    end() {
      isEnding = true;
      parser.end();
      if (!hasRoot) throw new FileRefusedError('unknown_format');
      return {
        format: 'gpx',
        isComplete: isWellFormed && openPaths.length === 0,
        allowsDetection: !isOwnExport,
      };
    },
  };
}
