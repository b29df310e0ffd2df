import { toStorePath } from '../../core/files/paths';
import { useServices } from '../../services/ServicesContext';
import { useJournalQuery } from '../../services/useJournalQuery';

export function useMediaUri(mediaPath: string): string {
  return useServices().fileStore.getUri(toStorePath(mediaPath));
}

/** False until the check finishes, so that a file that exists shows no placeholder. */
export function useIsFileMissing(mediaPath: string): boolean {
  const { fileStore } = useServices();
  const existsQuery = useJournalQuery({
    queryKey: ['files', 'exists', mediaPath],
    queryFn: () => fileStore.exists(toStorePath(mediaPath)),
  });
  return existsQuery.data === false;
}
