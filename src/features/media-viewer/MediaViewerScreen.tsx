import { useLocalSearchParams } from 'expo-router';
import ImageOff from 'lucide-react-native/icons/image-off';
import X from 'lucide-react-native/icons/x';
import { useId, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Entry } from '../../core/entries/entry';
import { findEntry, listViewerEntries } from '../../core/entries/entryQueries';
import { findStop } from '../../core/stops/stopQueries';
import { useDb } from '../../services/ServicesContext';
import { useJournalQuery } from '../../services/useJournalQuery';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { IconButton } from '../../ui/IconButton';
import { navigateBack } from '../../ui/navigateBack';
import { Screen } from '../../ui/Screen';
import { DARK_COLORS } from '../../ui/theme';
import { MediaPager } from './MediaPager';

export function MediaViewerScreen(): ReactNode {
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
  if (selectedIndex >= 0 && selectedIndex !== selection.index)
    setSelection({ ...selection, index: selectedIndex });
  // After a deletion, the next page takes the index of the selected one.
  const activeEntry = entries[selectedIndex] ?? entries[selection.index] ?? entries.at(-1);

  if (pagesQuery.isPending) return <View style={styles.backdrop} />;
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
    <Screen>
      <IconButton icon={X} label="Close" onPress={navigateBack} style={styles.closeButton} />
      {pagesQuery.isError ? (
        <ErrorState title="This could not be opened" onRetry={pagesQuery.refetch} />
      ) : (
        <EmptyState
          icon={ImageOff}
          title="This is no longer here"
          message="It may have been moved or deleted."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: DARK_COLORS.background },
  closeButton: { margin: 8 },
});
