import type { ReactNode } from 'react';
import type { HistoryPlan } from '../../../core/import/history/planHistoryImport';
import type { HistoryScan } from '../../../core/import/history/scanHistoryFiles';
import { useFormatter } from '../../../services/LocaleContext';
import { formatDayRange } from '../../day-range/formatDayRange';
import { ImportSummaryCard } from '../ImportSummaryCard';
import { formatImportCounts } from '../importText';
import { StopHistogram } from './StopHistogram';

interface HistorySummaryCardProps {
  scan: HistoryScan;
  plan: HistoryPlan;
  /** The whole of the files, or only the part that is imported. */
  scope: 'total' | 'allowed';
  children?: ReactNode;
}

export function HistorySummaryCard({
  scan,
  plan,
  scope,
  children,
}: HistorySummaryCardProps): ReactNode {
  const formatter = useFormatter();
  const { range, stopCount, pointCount } = plan[scope];
  const skippedCount = scan.files.reduce(
    (sum, file) => sum + (file.outcome === 'unsupported' ? 0 : file.skippedCount),
    0,
  );
  const existingCount = plan.allowed.stopCount - plan.newStopCount;
  const rangeText = range === null ? '' : formatDayRange(formatter, range);
  const pointsText = formatImportCounts(formatter, { pointCount });

  const details = [
    rangeText,
    stopCount > 0 ? pointsText : 'No stops were found along the way.',
    existingCount > 0 &&
      `Skips ${formatter.formatCount(existingCount, 'stop')} at times that your journal already covers.`,
    skippedCount > 0 &&
      `Skips ${formatter.formatCount(skippedCount, 'record')} without a valid position or time.`,
  ];
  return (
    <ImportSummaryCard
      artwork={<StopHistogram stops={scan.visits} fromMs={plan.fromMs} />}
      headline={stopCount > 0 ? formatter.formatCount(stopCount, 'stop') : pointsText}
      details={details.filter((detail): detail is string => Boolean(detail))}
    >
      {children}
    </ImportSummaryCard>
  );
}
