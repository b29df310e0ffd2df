import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../../services/ServicesContext';
import { useShowToast } from '../../ui/Toast';

/** Offers a temporary export to the share sheet. Success does not mean that the user saved it. */
export function useShareFile(mimeType: string): UseMutationResult<void, Error, string> {
  const { fileStore, shareSheet } = useServices();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: (path: string) => shareSheet.shareFile({ uri: fileStore.getUri(path), mimeType }),
    onError: () => showToast('The file could not be shared. Try again.'),
  });
}
