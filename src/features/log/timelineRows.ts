import type { Entry } from '../../core/entries/entry';
import type { DayRoute, RouteLeg } from '../../core/routes/loadDayRoute';
import type { Stop } from '../../core/stops/stop';
import { groupEntries, type EntryGroup } from '../entries/groupEntries';

export type TimelineRow =
  | { key: string; kind: 'stop'; stop: Stop }
  | { key: string; kind: 'leg'; leg: RouteLeg }
  /** An `unfiledEntries` group has no stop on this day, so the timeline shows its own time. */
  | { key: string; kind: 'entries' | 'unfiledEntries'; group: EntryGroup };

/** Orders a day: each stop, its entries, the leg to the next stop, and other entries by time. */
export function buildTimelineRows({ stops, legs }: DayRoute, entries: Entry[]): TimelineRow[] {
  const entriesByStopId = new Map(stops.map((stop): [string | null, Entry[]] => [stop.id, []]));
  const unfiledEntries: Entry[] = [];
  for (const entry of entries) (entriesByStopId.get(entry.stopId) ?? unfiledEntries).push(entry);

  const rows: TimelineRow[] = [];
  function addEntries(kind: 'entries' | 'unfiledEntries', rowEntries: Entry[]): void {
    for (const group of groupEntries(rowEntries)) rows.push({ key: group.key, kind, group });
  }

  for (const [index, stop] of stops.entries()) {
    const earlierCount = unfiledEntries.filter(
      ({ time }) => time.epochMs < stop.arrival.epochMs,
    ).length;
    addEntries('unfiledEntries', unfiledEntries.splice(0, earlierCount));
    rows.push({ key: stop.id, kind: 'stop', stop });
    addEntries('entries', entriesByStopId.get(stop.id) ?? []);
    const leg = legs[index];
    if (leg && leg.distanceMeters > 0) rows.push({ key: `leg-${stop.id}`, kind: 'leg', leg });
  }
  addEntries('unfiledEntries', unfiledEntries);
  return rows;
}
