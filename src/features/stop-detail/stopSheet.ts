import type { StopDetail } from '../../core/stops/loadStopDetail';

export type StopSheetName = 'menu' | 'rename' | 'times' | 'split' | 'merge' | 'remove' | 'delete';

export interface StopSheetProps {
  detail: StopDetail;
  isVisible: boolean;
  onClose: () => void;
}
