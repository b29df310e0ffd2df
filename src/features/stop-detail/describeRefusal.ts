import type { Formatter } from '../../core/format/formatter';
import { MAX_PLACE_NAME_LENGTH } from '../../core/stops/renameStop';
import type { StopRefusal } from '../../core/stops/stopEdit';
import { formatStopSpan } from './formatStopSpan';

const MESSAGES: Record<Exclude<StopRefusal['reason'], 'overlap'>, string> = {
  stop_not_found: 'This stop is no longer in your journal.',
  place_not_found: 'That place is no longer in your journal. Choose another.',
  empty_name: 'Type a name for this place.',
  name_too_long: `A name can have up to ${MAX_PLACE_NAME_LENGTH} characters.`,
  invalid_coordinate: 'Move the map to put the pin on a place.',
  departure_not_after_arrival: 'The time you left must be after the time you arrived.',
  future_time: 'That time is still to come. Choose an earlier one.',
  split_outside_stop: 'Choose a time after you arrived and before you left.',
  not_adjacent: 'These stops no longer follow each other, so they cannot be merged.',
};

export function describeRefusal(refusal: StopRefusal, formatter: Formatter): string {
  if (refusal.reason !== 'overlap') return MESSAGES[refusal.reason];
  const stop = refusal.overlappingStop;
  const span = formatStopSpan(formatter, stop, null);
  return `These times overlap your stop at ${stop.displayName} (${span}). Choose other times, or change that stop first.`;
}
