import { isValidCoordinate, type Coordinate } from '../../../geo/coordinate';
import { MINUTE_MS } from '../../../time/durations';
import { VISIT_RANKS, type RecordSink } from '../historyFile';
import { parseE7, parseLatLng, parseName, parseNumber, parseTime, parseUtcOffset } from './values';

type JsonObject = Readonly<Record<string, unknown>>;

const EMPTY_OBJECT: JsonObject = {};
const NAMES_BY_SEMANTIC_TYPE = new Map([
  ['home', 'Home'],
  ['work', 'Work'],
]);

/** Any field can be absent or of another type, and then reads as empty. */
function asObject(value: unknown): JsonObject {
  return typeof value === 'object' && value !== null ? (value as JsonObject) : EMPTY_OBJECT;
}

function asObjects(value: unknown): JsonObject[] {
  return Array.isArray(value) ? value.map(asObject) : [];
}

function isPresent(value: unknown): boolean {
  return value !== undefined && value !== null;
}

/** Older archives have `<key>Ms`, with epoch milliseconds in a string. */
function readTakeoutTime(record: JsonObject, key: string): number | null {
  return parseTime(record[key]) ?? parseNumber(record[`${key}Ms`]);
}

function readTakeoutCoordinate(record: JsonObject): Coordinate | null {
  return parseE7(record.latitudeE7 ?? record.latE7, record.longitudeE7 ?? record.lngE7);
}

/** Android nests the text under `latLng`, and iOS does not. */
function readDeviceCoordinate(value: unknown): Coordinate | null {
  const { latLng, LatLng } = asObject(value);
  return parseLatLng(latLng ?? LatLng ?? value);
}

function readSemanticName(semanticType: unknown): string | null {
  if (typeof semanticType !== 'string') return null;
  const category = semanticType.toLowerCase().replace(/^(type_|inferred[_ ])+/, '');
  return NAMES_BY_SEMANTIC_TYPE.get(category) ?? null;
}

function readRank(hierarchyLevel: unknown): number {
  const level = Math.round(parseNumber(hierarchyLevel) ?? VISIT_RANKS.stated);
  return Math.min(Math.max(level, VISIT_RANKS.stated), VISIT_RANKS.deepestLevel);
}

/** An element of `locations` in Takeout's Records. */
export function readLocation(value: unknown, sink: RecordSink): void {
  const location = asObject(value);
  sink.addPoint({
    coordinate: readTakeoutCoordinate(location),
    epochMs: readTakeoutTime(location, 'timestamp'),
    accuracyMeters: parseNumber(location.accuracy),
    deviceTag: parseNumber(location.deviceTag),
  });
}

function readSimplifiedPath(owner: JsonObject, sink: RecordSink): void {
  for (const point of asObjects(asObject(owner.simplifiedRawPath).points)) {
    sink.addPoint({
      coordinate: readTakeoutCoordinate(point),
      epochMs: readTakeoutTime(point, 'timestamp'),
      accuracyMeters: parseNumber(point.accuracyMeters ?? point.accuracyMetres),
    });
  }
}

function readPlaceVisit(visit: JsonObject, sink: RecordSink): void {
  const location = asObject(visit.location);
  const duration = asObject(visit.duration);
  const coordinates = [
    readTakeoutCoordinate(location),
    parseE7(visit.centerLatE7, visit.centerLngE7),
    readTakeoutCoordinate(asObjects(visit.otherCandidateLocations)[0] ?? EMPTY_OBJECT),
  ];
  sink.addVisit({
    coordinate: coordinates.find((value) => value !== null && isValidCoordinate(value)) ?? null,
    startMs: readTakeoutTime(duration, 'startTimestamp'),
    endMs: readTakeoutTime(duration, 'endTimestamp'),
    rank: VISIT_RANKS.stated,
    name: parseName(location.name) ?? readSemanticName(location.semanticType),
  });
  readSimplifiedPath(visit, sink);
}

function readActivitySegment(activity: JsonObject, sink: RecordSink): void {
  const duration = asObject(activity.duration);
  readSimplifiedPath(activity, sink);
  sink.addPoint({
    coordinate: readTakeoutCoordinate(asObject(activity.startLocation)),
    epochMs: readTakeoutTime(duration, 'startTimestamp'),
  });
  sink.addPoint({
    coordinate: readTakeoutCoordinate(asObject(activity.endLocation)),
    epochMs: readTakeoutTime(duration, 'endTimestamp'),
  });
}

/** An element of `timelineObjects` in Takeout's Semantic Location History. */
export function readTimelineObject(value: unknown, sink: RecordSink): void {
  const { placeVisit, activitySegment } = asObject(value);
  if (isPresent(placeVisit)) readPlaceVisit(asObject(placeVisit), sink);
  if (isPresent(activitySegment)) readActivitySegment(asObject(activitySegment), sink);
}

/** Android states each point's time, and iOS its minutes since the segment's start. */
function readPathTime(point: JsonObject, startMs: number | null): number | null {
  if (isPresent(point.time)) return parseTime(point.time);
  const offsetMinutes = parseNumber(point.durationMinutesOffsetFromStartTime ?? 0);
  return startMs === null || offsetMinutes === null ? null : startMs + offsetMinutes * MINUTE_MS;
}

/** An element of Android's `semanticSegments` or of the iOS array. */
export function readSegment(value: unknown, sink: RecordSink): void {
  const segment = asObject(value);
  const startMs = parseTime(segment.startTime);
  const endMs = parseTime(segment.endTime);

  if (isPresent(segment.visit)) {
    const visit = asObject(segment.visit);
    const candidate = asObject(visit.topCandidate);
    sink.addVisit({
      coordinate: readDeviceCoordinate(candidate.placeLocation),
      startMs,
      endMs,
      rank: readRank(visit.hierarchyLevel),
      name: readSemanticName(candidate.semanticType),
      // The suffix of `startTime` follows the exporting phone, not the place.
      utcOffsetMinutes: parseUtcOffset(segment.startTimeTimezoneUtcOffsetMinutes),
    });
  }
  if (isPresent(segment.activity)) {
    const activity = asObject(segment.activity);
    sink.addPoint({ coordinate: readDeviceCoordinate(activity.start), epochMs: startMs });
    sink.addPoint({ coordinate: readDeviceCoordinate(activity.end), epochMs: endMs });
  }
  for (const point of asObjects(segment.timelinePath)) {
    sink.addPoint({
      coordinate: readDeviceCoordinate(point.point),
      epochMs: readPathTime(point, startMs),
    });
  }
}

/** An element of Android's `rawSignals`. Wi-Fi scans and activity records are not read. */
export function readRawSignal(value: unknown, sink: RecordSink): void {
  const signal = asObject(value);
  if (!isPresent(signal.position)) return;
  const position = asObject(signal.position);
  sink.addPoint({
    coordinate: readDeviceCoordinate(position),
    epochMs: readTakeoutTime(position, 'timestamp'),
    accuracyMeters: parseNumber(position.accuracyMeters),
  });
}
