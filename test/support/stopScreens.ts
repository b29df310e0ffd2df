import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from './pressButton';

/** Sets the `MomentField` with this label to `HH:MM`, through its picker. */
export async function chooseTime(label: string, time: string) {
  await pressButton(new RegExp(`^${label}: `));
  const minuteOfDay = Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  await fireEvent(await screen.findByLabelText('Time'), 'change', minuteOfDay);
  await pressButton('Done');
}
