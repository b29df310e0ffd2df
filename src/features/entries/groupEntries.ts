import type { Entry } from '../../core/entries/entry';
import { MINUTE_MS } from '../../core/time/durations';

/** One list row: a grid of photos, or one entry of another type. */
export interface EntryGroup {
  key: string;
  entries: [Entry, ...Entry[]];
  /** True when the row only continues the full photo grid before it, so it has no heading. */
  isContinuation: boolean;
}

const MAX_PHOTOS_PER_GROUP = 6;
const MAX_PHOTO_GAP_MS = 30 * MINUTE_MS;

/** True when the time, caption and tags that are shown for `first` also describe `entry`. */
function canShareHeading(first: Entry, entry: Entry): boolean {
  const maxGapMs = first.text === null ? MAX_PHOTO_GAP_MS : 0;
  return (
    first.type === 'photo' &&
    entry.type === 'photo' &&
    entry.text === null &&
    entry.stopId === first.stopId &&
    entry.time.epochMs - first.time.epochMs <= maxGapMs &&
    entry.tags.join() === first.tags.join()
  );
}

/** `entries` are in time order. Rows stay small, so a list of them can be virtualized. */
export function groupEntries(entries: readonly Entry[]): EntryGroup[] {
  const groups: EntryGroup[] = [];
  let headingEntry: Entry | null = null;
  for (const entry of entries) {
    const lastGroup = groups.at(-1);
    const sharesHeading: boolean = headingEntry !== null && canShareHeading(headingEntry, entry);
    if (!sharesHeading) headingEntry = entry;
    if (sharesHeading && lastGroup && lastGroup.entries.length < MAX_PHOTOS_PER_GROUP) {
      lastGroup.entries.push(entry);
    } else {
      groups.push({ key: entry.id, entries: [entry], isContinuation: sharesHeading });
    }
  }
  return groups;
}
