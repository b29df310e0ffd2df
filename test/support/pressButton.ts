import { fireEvent, screen } from '@testing-library/react-native';

/** Presses the last button with this name, which is in the topmost sheet, once it is enabled. */
export async function pressButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole('button', { name, disabled: false });
  await fireEvent.press(buttons.at(-1)!);
}
