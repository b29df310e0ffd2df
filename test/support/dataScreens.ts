import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/fakes/createFakeServices';

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

/** Waits for the first file that is offered to the share sheet, and returns its bytes. */
export async function readSharedFile({ shareSheet, fileStore }: FakeServices) {
  await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(1));
  return fileStore.readBytes(shareSheet.sharedFiles[0]!.uri);
}
