import Scan from 'lucide-react-native/icons/scan';
import type { ReactNode } from 'react';
import type { MapInsets } from '../../services/mapViewProps';
import { IconButton } from '../../ui/IconButton';

interface FitMapButtonProps {
  label: string;
  insets: MapInsets;
  onPress: () => void;
}

/** Clears the map provider's legal link, which is just above the bottom inset. */
const BOTTOM_MARGIN = 32;

export function FitMapButton({ label, insets, onPress }: FitMapButtonProps): ReactNode {
  return (
    <IconButton
      icon={Scan}
      label={label}
      variant="floating"
      onPress={onPress}
      style={{ position: 'absolute', right: 16, bottom: insets.bottom + BOTTOM_MARGIN }}
    />
  );
}
