import type { ReactNode } from 'react';
import type { Stop } from '../../core/stops/stop';
import { useFormatter } from '../../services/LocaleContext';
import { RadioCard, RadioCardGroup } from '../../ui/RadioCard';
import { Sheet } from '../../ui/Sheet';
import { formatStopSpan } from '../stop-detail/formatStopSpan';

interface ChooseStopSheetProps {
  isVisible: boolean;
  day: string;
  /** The stops of `day`. */
  stops: Stop[];
  selectedStopId: string | null;
  onSelect: (stop: Stop) => void;
  onClose: () => void;
}

export function ChooseStopSheet(props: ChooseStopSheetProps): ReactNode {
  const { isVisible, day, stops, selectedStopId, onSelect, onClose } = props;
  const formatter = useFormatter();
  return (
    <Sheet
      isVisible={isVisible}
      title="Where was this?"
      description={
        stops.length === 0
          ? 'There are no stops on this day, so the entry is filed by its time.'
          : 'Choosing a stop moves the entry to a time when you were there.'
      }
      onClose={onClose}
    >
      {stops.length > 0 && (
        <RadioCardGroup label="Stop">
          {stops.map((stop) => (
            <RadioCard
              key={stop.id}
              title={stop.displayName}
              subtitle={formatStopSpan(formatter, stop, day)}
              isSelected={stop.id === selectedStopId}
              onSelect={() => onSelect(stop)}
            />
          ))}
        </RadioCardGroup>
      )}
    </Sheet>
  );
}
