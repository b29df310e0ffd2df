import type { SearchGroup } from '../../core/search/searchJournal';

export const GROUP_TITLES: Record<SearchGroup, string> = {
  entries: 'Entries',
  places: 'Places',
  photos: 'Photos',
};
