import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { toStorePath } from '../../core/files/paths';
import { useServices } from '../../services/ServicesContext';
import { useShowToast } from '../../ui/Toast';

interface MediaFile {
  mediaPath: string;
  mimeType: string | null;
}

/** Opens the share sheet with a media file, and shows `failureMessage` if that fails. */
export function useShareMediaFile(
  failureMessage: string,
): UseMutationResult<unknown, Error, MediaFile> {
  const { fileStore, shareSheet } = useServices();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: ({ mediaPath, mimeType }: MediaFile) =>
      shareSheet.shareFile({
        uri: fileStore.getUri(toStorePath(mediaPath)),
        mimeType: mimeType ?? 'application/octet-stream',
      }),
    onError: () => showToast(failureMessage),
  });
}
