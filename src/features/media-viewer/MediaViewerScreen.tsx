import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useId, useState, type ReactNode } from 'react';
import type { Entry } from '../../core/entries/entry';
import { findEntry, listViewerEntries } from '../../core/entries/entryQueries';
import { findStop } from '../../core/stops/stopQueries';
import { useDb } from '../../services/ServicesContext';
import { useJournalQuery } from '../../services/useJournalQuery';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { ModalFrame } from '../../ui/ModalFrame';
import { Screen } from '../../ui/Screen';
import { IsDarkThemeForcedContext } from '../../ui/theme';
import { MediaPager } from './MediaPager';

function MediaViewer(): ReactNode {
  const db = useDb();
  const instanceId = useId();
  const entryId = String(useLocalSearchParams().entryId);
  const [selection, setSelection] = useState({ entryId, index: 0 });
  // The opened entry fixes the set of pages, which therefore outlasts its deletion.
  const [openedEntry, setOpenedEntry] = useState<Entry | null>(null);
  const pagesQuery = useJournalQuery({
    queryKey: ['viewer', instanceId, entryId],
    async queryFn() {
      const entry = openedEntry ?? (await findEntry(db, entryId));
      if (entry === null) return null;
      const stop = entry.stopId === null ? null : await findStop(db, entry.stopId);
      return {
        entry,
        entries: await listViewerEntries(db, entry),
        placeName: stop?.displayName ?? null,
      };
    },
    gcTime: 0,
  });
  const pages = pagesQuery.data;
  if (pages && openedEntry === null) setOpenedEntry(pages.entry);

  const entries = pages?.entries ?? [];
  const selectedIndex = entries.findIndex((entry) => entry.id === selection.entryId);
  if (selectedIndex >= 0 && selectedIndex !== selection.index) {
    setSelection({ ...selection, index: selectedIndex });
  }
  // After a deletion, the next page takes the index of the selected one.
  const activeEntry = entries[selectedIndex] ?? entries[selection.index] ?? entries.at(-1);

  if (pagesQuery.isPending) return <Screen>{null}</Screen>;
  if (activeEntry !== undefined) {
    return (
      <MediaPager
        entries={entries}
        activeEntry={activeEntry}
        placeName={pages?.placeName ?? null}
        onActiveEntryChange={(entry) =>
          setSelection({ entryId: entry.id, index: entries.indexOf(entry) })
        }
      />
    );
  }
  return (
    <ModalFrame>
      {pagesQuery.isError ? (
        <ErrorState title="This photo or video could not be opened" onRetry={pagesQuery.refetch} />
      ) : (
        <EmptyState
          icon={ImageOff}
          title="This photo or video is no longer here"
          message="It may have been moved or deleted."
        />
      )}
    </ModalFrame>
  );
}

export function MediaViewerScreen(): ReactNode {
  const isFocused = useIsFocused();
  return (
    <IsDarkThemeForcedContext value>
      {isFocused && <StatusBar style="light" />}
      <MediaViewer />
    </IsDarkThemeForcedContext>
  );
}
