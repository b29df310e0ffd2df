import type { ReactNode } from 'react';
import { toEpochMs, toZonedTime } from '../../core/time/timeZones';
import { getLocalDay, getMinuteOfDay } from '../../core/time/zonedTime';
import { useFormatter } from '../../services/LocaleContext';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Sheet } from '../../ui/Sheet';
import { useSheetDraft } from '../../ui/useSheetDraft';
import { Calendar } from './Calendar';

interface DateTimeSheetProps {
  isVisible: boolean;
  title: string;
  epochMs: number;
  /** The zone whose wall clock the user edits. */
  timeZone: string;
  /** Returns the message for a value that cannot be used, or null. */
  getError?: (epochMs: number) => string | null;
  onConfirm: (epochMs: number) => void;
  /** Also called after `onConfirm`. */
  onClose: () => void;
}

export function DateTimeSheet(props: DateTimeSheetProps): ReactNode {
  const { isVisible, title, timeZone, getError, onConfirm, onClose } = props;
  const { TimePicker } = useServices();
  const { formatRelativeDay, formatTime } = useFormatter();
  const [epochMs, setEpochMs] = useSheetDraft(isVisible, props.epochMs);
  const [field, setField] = useSheetDraft<'day' | 'time'>(isVisible, 'time');
  const time = toZonedTime(epochMs, timeZone);
  const day = getLocalDay(time);
  const minuteOfDay = getMinuteOfDay(time);
  const error = getError?.(epochMs) ?? null;

  function confirmTime(): void {
    onConfirm(epochMs);
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      footer={
        <>
          {error !== null && <ErrorText message={error} isCentered />}
          <Button label="Done" isDisabled={error !== null} onPress={confirmTime} />
        </>
      }
    >
      <SegmentedControl<'day' | 'time'>
        label="Part to change"
        value={field}
        onChange={setField}
        options={[
          { value: 'day', label: formatRelativeDay(day, 'medium') },
          { value: 'time', label: formatTime(time) },
        ]}
      />
      {field === 'day' ? (
        <Calendar
          initialDay={day}
          selection={{ fromDay: day, toDay: day }}
          onSelectDay={(nextDay) => setEpochMs(toEpochMs(nextDay, minuteOfDay, timeZone))}
        />
      ) : (
        <TimePicker
          accessibilityLabel="Time"
          minuteOfDay={minuteOfDay}
          onChange={(nextMinute) => setEpochMs(toEpochMs(day, nextMinute, timeZone))}
        />
      )}
    </Sheet>
  );
}
