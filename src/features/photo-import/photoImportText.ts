import type { Formatter } from '../../core/format/formatter';
import type { PhotoPlan } from '../../core/import/photos/planPhotoImport';
import { getPhotoDayRange } from '../../core/import/photos/scanPhotos';
import { joinPhrases } from '../../ui/joinPhrases';

export const PHOTO_IMPORT_TITLE = 'Import photos';

/** `142 photos → 37 stops` */
export function formatPlanHeadline({ formatCount }: Formatter, plan: PhotoPlan): string {
  const photos = formatCount(plan.photos.length, 'photo');
  const stopCount = plan.newStopCount + plan.joinedStopCount;
  return stopCount === 0 ? photos : joinPhrases([photos, formatCount(stopCount, 'stop')], '→');
}

/** `18 without a location and 6 already imported are skipped.`, or null when none is. */
export function describeSkippedPhotos({ formatNumber }: Formatter, plan: PhotoPlan): string | null {
  const reasons = [
    { count: plan.scan.withoutLocationCount, label: 'without a location' },
    { count: plan.scan.withoutDateCount, label: 'without a valid date' },
    { count: plan.duplicateCount, label: 'already imported' },
  ].filter(({ count }) => count > 0);
  const phrases = reasons.map(({ count, label }) => `${formatNumber(count)} ${label}`);
  const lastPhrase = phrases.pop();
  if (lastPhrase === undefined) return null;
  if (phrases.length > 0) return `${phrases.join(', ')} and ${lastPhrase} are skipped.`;
  return `${lastPhrase} ${reasons[0]?.count === 1 ? 'is' : 'are'} skipped.`;
}

function describeDaysAndSize(
  { formatDay, formatBytes }: Formatter,
  plan: PhotoPlan,
): string | null {
  const range = getPhotoDayRange(plan.photos);
  if (range === null) return null;
  const days = [...new Set([range.fromDay, range.toDay])].map((day) => formatDay(day, 'short'));
  return joinPhrases([joinPhrases(days, '–'), `about ${formatBytes(plan.requiredBytes)}`]);
}

export function listPlanDetails(formatter: Formatter, plan: PhotoPlan): string[] {
  const { joinedStopCount, withoutStopCount } = plan;
  return [
    describeDaysAndSize(formatter, plan),
    describeSkippedPhotos(formatter, plan),
    joinedStopCount === 0
      ? null
      : `Your journal already has ${formatter.formatCount(joinedStopCount, 'stop')} that these photos join.`,
    withoutStopCount === 0
      ? null
      : `${formatter.formatCount(withoutStopCount, 'photo')} will be filed by time, without a stop.`,
  ].filter((detail) => detail !== null);
}
