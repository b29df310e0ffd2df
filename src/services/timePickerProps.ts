export interface TimePickerProps {
  /** Minutes since midnight, by the wall clock. */
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => void;
  accessibilityLabel: string;
}
