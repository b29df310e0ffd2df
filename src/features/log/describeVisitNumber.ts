import type { Formatter } from '../../core/format/formatter';

const ORDINAL_SUFFIXES: Record<number, string> = { 1: 'st', 2: 'nd', 3: 'rd' };

export function describeVisitNumber(
  visitCount: number,
  formatNumber: Formatter['formatNumber'],
): string {
  if (visitCount === 1) return 'your first visit';
  const isTeen = Math.floor(visitCount / 10) % 10 === 1;
  const suffix = isTeen ? 'th' : (ORDINAL_SUFFIXES[visitCount % 10] ?? 'th');
  return `your ${formatNumber(visitCount)}${suffix} visit`;
}
