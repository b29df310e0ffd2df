import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Db } from '../../src/core/database/database';
import { listEntries } from '../../src/core/entries/entryQueries';

/** Presses the last button with this name, which is in the topmost sheet, once it is enabled. */
export async function pressButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole('button', { name, disabled: false });
  await fireEvent.press(buttons.at(-1)!);
}

export async function saveEntry() {
  await pressButton('Save');
  await waitFor(() => expect(screen.queryByLabelText('Tags')).toBeNull());
}

export function listAllEntries(db: Db) {
  return listEntries(db, (eb) => eb.and([]));
}
