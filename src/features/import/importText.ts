import type { Formatter } from '../../core/format/formatter';
import type { ImportCounts } from '../../core/import/importJobs';

export function hasImportedRows({ stopCount, pointCount, photoCount }: ImportCounts): boolean {
  return stopCount + pointCount + photoCount > 0;
}

/** `37 stops and 1,204 route points`. Zero counts are left out. */
export function formatImportCounts(formatter: Formatter, counts: Partial<ImportCounts>): string {
  const { photoCount = 0, stopCount = 0, pointCount = 0 } = counts;
  return [
    photoCount > 0 && formatter.formatCount(photoCount, 'photo'),
    stopCount > 0 && formatter.formatCount(stopCount, 'stop'),
    pointCount > 0 && formatter.formatCount(pointCount, 'route point'),
  ]
    .filter(Boolean)
    .join(' and ');
}
