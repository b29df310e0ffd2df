import type { ReactNode } from 'react';
import type { PhotoPlan } from '../../core/import/photos/planPhotoImport';
import { useFormatter } from '../../services/LocaleContext';
import { ImportSummaryCard } from '../import/ImportSummaryCard';
import { formatPlanHeadline, listPlanDetails } from './photoImportText';
import { PhotoMosaic } from './PhotoMosaic';

interface PhotoSummaryCardProps {
  /** Has at least one photo. */
  plan: PhotoPlan;
  children?: ReactNode;
}

export function PhotoSummaryCard({ plan, children }: PhotoSummaryCardProps): ReactNode {
  const formatter = useFormatter();
  return (
    <ImportSummaryCard
      artwork={<PhotoMosaic photos={plan.photos} />}
      headline={formatPlanHeadline(formatter, plan)}
      details={listPlanDetails(formatter, plan)}
    >
      {children}
    </ImportSummaryCard>
  );
}
