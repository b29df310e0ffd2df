import type { ReactNode } from 'react';
import type { DayRange } from '../../core/time/days';
import { useFormatter } from '../../services/LocaleContext';
import { Button } from '../../ui/Button';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Sheet } from '../../ui/Sheet';
import { useSheetDraft } from '../../ui/useSheetDraft';
import { Calendar } from './Calendar';

interface DayRangeSheetProps {
  isVisible: boolean;
  range: DayRange;
  /** The end of the range that the first tap sets. */
  initialBound?: keyof DayRange;
  onConfirm: (range: DayRange) => void;
  /** Adds an "Any date" button. */
  onClear?: () => void;
  /** Also called after `onConfirm` and `onClear`. */
  onClose: () => void;
}

export function DayRangeSheet(props: DayRangeSheetProps): ReactNode {
  const { isVisible, initialBound = 'fromDay', onConfirm, onClear, onClose } = props;
  const { formatDay } = useFormatter();
  const [range, setRange] = useSheetDraft(isVisible, props.range);
  const [bound, setBound] = useSheetDraft(isVisible, initialBound);

  function selectDay(day: string): void {
    const nextRange = { ...range, [bound]: day };
    setRange(nextRange.fromDay <= nextRange.toDay ? nextRange : { fromDay: day, toDay: day });
    setBound('toDay');
  }

  function closeAfter(action: () => void): void {
    action();
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title="Choose dates"
      onClose={onClose}
      footer={
        <>
          <Button label="Use these dates" onPress={() => closeAfter(() => onConfirm(range))} />
          {onClear && (
            <Button label="Any date" variant="text" onPress={() => closeAfter(onClear)} />
          )}
        </>
      }
    >
      <SegmentedControl<keyof DayRange>
        label="Date to change"
        value={bound}
        onChange={setBound}
        options={[
          { value: 'fromDay', label: `From ${formatDay(range.fromDay, 'date')}` },
          { value: 'toDay', label: `To ${formatDay(range.toDay, 'date')}` },
        ]}
      />
      <Calendar initialDay={range[bound]} selection={range} onSelectDay={selectDay} />
    </Sheet>
  );
}
