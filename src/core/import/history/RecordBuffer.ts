import { isValidCoordinate } from '../../geo/coordinate';
import { DAY_MS } from '../../time/durations';
import {
  FileRefusedError,
  MAX_STORED_ACCURACY_METERS,
  MAX_VISITS_PER_FILE,
  STATED_VISIT_RADIUS_METERS,
  VISIT_RANKS,
  type HistoryVisit,
  type RawPoint,
  type RawVisit,
  type RecordSink,
} from './historyFile';
import { E7_SCALE } from './parsers/values';
import type { PointRow } from './StagingDatabase';

const EARLIEST_TIME_MS = Date.UTC(1990, 0, 1);

/** Validates and counts the records of one file, and holds them until they are staged. */
export class RecordBuffer implements RecordSink {
  points: PointRow[] = [];
  visits: HistoryVisit[] = [];
  pointCount = 0;
  /** Includes `waypointCount`. */
  visitCount = 0;
  waypointCount = 0;
  skippedCount = 0;
  private readonly latestTimeMs: number;

  constructor(
    private readonly fileIndex: number,
    nowMs: number,
  ) {
    this.latestTimeMs = nowMs + DAY_MS;
  }

  addPoint({ coordinate, epochMs, accuracyMeters = null, deviceTag = null }: RawPoint): void {
    if (coordinate === null || !isValidCoordinate(coordinate) || !this.isValidTime(epochMs)) {
      this.skippedCount += 1;
      return;
    }
    const hasAccuracy = accuracyMeters !== null && accuracyMeters >= 0;
    this.points.push([
      Math.floor(epochMs),
      Math.round(coordinate.latitude * E7_SCALE),
      Math.round(coordinate.longitude * E7_SCALE),
      hasAccuracy ? Math.ceil(Math.min(accuracyMeters, MAX_STORED_ACCURACY_METERS)) : null,
      deviceTag,
      this.fileIndex,
      this.pointCount,
    ]);
    this.pointCount += 1;
  }

  addVisit(visit: RawVisit): void {
    const { coordinate, startMs, endMs, rank, name } = visit;
    if (
      coordinate === null ||
      !isValidCoordinate(coordinate) ||
      !this.isValidTime(startMs) ||
      !this.isValidTime(endMs) ||
      (visit.allowsZeroDuration ? endMs < startMs : endMs <= startMs)
    ) {
      this.skippedCount += 1;
      return;
    }
    this.visitCount += 1;
    if (this.visitCount > MAX_VISITS_PER_FILE) throw new FileRefusedError('too_many_visits');
    if (rank === VISIT_RANKS.waypoint) this.waypointCount += 1;
    this.visits.push({
      coordinate,
      startMs: Math.floor(startMs),
      endMs: Math.floor(endMs),
      rank,
      name,
      radiusMeters: STATED_VISIT_RADIUS_METERS,
      timeZone: visit.timeZone ?? null,
      utcOffsetMinutes: visit.utcOffsetMinutes ?? null,
    });
  }

  private isValidTime(epochMs: number | null): epochMs is number {
    return epochMs !== null && epochMs >= EARLIEST_TIME_MS && epochMs <= this.latestTimeMs;
  }
}
