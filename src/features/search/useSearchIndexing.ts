import { updateSearchIndex } from '../../core/search/updateSearchIndex';
import { useDb } from '../../services/ServicesContext';
import { useOnDatabaseChange } from '../../services/useOnDatabaseChange';
import { useOnForeground } from '../../services/useOnForeground';

/** Mounted once at the root. Indexes changed rows ahead of time, so a search does not wait. */
export function useSearchIndexing(): void {
  const db = useDb();
  useOnForeground(() => updateSearchIndex(db));
  useOnDatabaseChange(() => updateSearchIndex(db));
}
