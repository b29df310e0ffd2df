import type { ReactNode } from 'react';
import { useToday } from '../../services/LocaleContext';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Calendar } from './Calendar';

interface JournalCalendarSheetProps {
  isVisible: boolean;
  day: string;
  onSelectDay: (day: string) => void;
  /** Also called after `onSelectDay`. */
  onClose: () => void;
}

export function JournalCalendarSheet(props: JournalCalendarSheetProps): ReactNode {
  const { isVisible, day, onSelectDay, onClose } = props;
  const today = useToday();

  function selectDay(selectedDay: string): void {
    onSelectDay(selectedDay);
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title="Choose a day"
      onClose={onClose}
      footer={
        day !== today && (
          <Button label="Go to today" variant="secondary" onPress={() => selectDay(today)} />
        )
      }
    >
      <Calendar initialDay={day} selection={{ fromDay: day, toDay: day }} onSelectDay={selectDay} />
    </Sheet>
  );
}
