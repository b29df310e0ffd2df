import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { deleteMediaEntry } from '../../core/entries/deleteEntries';
import type { Entry } from '../../core/entries/entry';
import { useDb } from '../../services/ServicesContext';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { navigateBack } from '../../ui/navigateBack';
import { DARK_COLORS } from '../../ui/theme';
import { openEntryEditor } from '../entries/entryNavigation';
import { useShareMediaFile } from '../entries/useShareMediaFile';
import { VideoPage } from './VideoPage';
import { TOP_BAR_HEIGHT, ViewerBottomBar, ViewerTopBar } from './ViewerBars';
import { ZoomablePhoto } from './ZoomablePhoto';
import type { Size } from './zoomGeometry';

interface MediaPagerProps {
  entries: Entry[];
  /** One of `entries`. */
  activeEntry: Entry;
  placeName: string | null;
  onActiveEntryChange: (entry: Entry) => void;
}

export function MediaPager({
  entries,
  activeEntry,
  placeName,
  onActiveEntryChange,
}: MediaPagerProps): ReactNode {
  const db = useDb();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const listRef = useRef<FlatList<Entry>>(null);
  const [viewport, setViewport] = useState<Size>(windowSize);
  const [isZoomed, setIsZoomed] = useState(false);
  const [areBarsHidden, setAreBarsHidden] = useState(false);
  const [bottomBarHeight, setBottomBarHeight] = useState(0);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const activeIndex = entries.indexOf(activeEntry);
  const areBarsVisible = activeEntry.type === 'video' || !(areBarsHidden || isZoomed);

  const shareMutation = useShareMediaFile('This could not be shared. Try again.');
  const deleteMutation = useMutation({
    mutationFn: (entry: Entry) => deleteMediaEntry(db, entry.id),
    onSuccess() {
      if (entries.length === 1) navigateBack();
    },
  });

  function activateIndex(index: number): void {
    const entry = entries[index];
    if (entry !== undefined && entry !== activeEntry) onActiveEntryChange(entry);
  }

  function shareActiveEntry(): void {
    const { mediaPath, mimeType } = activeEntry;
    if (mediaPath !== null) shareMutation.mutate({ mediaPath, mimeType });
  }

  function renderPage(entry: Entry): ReactNode {
    if (entry.mediaPath === null) return null;
    const isActive = entry === activeEntry;
    if (entry.type === 'video') {
      const barInsets = { top: insets.top + TOP_BAR_HEIGHT, bottom: bottomBarHeight };
      return (
        <VideoPage
          entry={entry}
          mediaPath={entry.mediaPath}
          isActive={isActive}
          insets={barInsets}
        />
      );
    }
    return (
      <ZoomablePhoto
        mediaPath={entry.mediaPath}
        thumbnailPath={entry.thumbnailPath}
        label={entry.text ?? 'Photo'}
        viewport={viewport}
        isActive={isActive}
        isZoomed={isActive && isZoomed}
        onZoomChange={setIsZoomed}
        onTap={() => setAreBarsHidden((areHidden) => !areHidden)}
        onDismiss={navigateBack}
      />
    );
  }

  return (
    <View onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)} style={styles.container}>
      <FlatList
        // The list starts again at the active page when the pages or their size change.
        key={`${entries.length}-${entries[0]?.id}-${viewport.width}`}
        ref={listRef}
        testID="media-pager"
        horizontal
        pagingEnabled
        scrollEnabled={!isZoomed}
        showsHorizontalScrollIndicator={false}
        data={entries}
        keyExtractor={(entry) => entry.id}
        initialScrollIndex={activeIndex}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_, index) => ({
          index,
          length: viewport.width,
          offset: viewport.width * index,
        })}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          activateIndex(Math.round(nativeEvent.contentOffset.x / viewport.width))
        }
        renderItem={({ item }) => (
          <View style={{ width: viewport.width, height: viewport.height }}>{renderPage(item)}</View>
        )}
      />
      {areBarsVisible && (
        <>
          <ViewerTopBar
            entry={activeEntry}
            placeName={placeName}
            onEdit={() => openEntryEditor(activeEntry.id)}
          />
          <ViewerBottomBar
            entry={activeEntry}
            index={activeIndex}
            pageCount={entries.length}
            onSelectIndex={(index) => {
              activateIndex(index);
              listRef.current?.scrollToIndex({ index, animated: false });
            }}
            onShare={shareActiveEntry}
            onDelete={() => setIsConfirmingDeletion(true)}
            onHeightChange={setBottomBarHeight}
          />
        </>
      )}
      <ConfirmSheet
        isVisible={isConfirmingDeletion}
        title={`Delete this ${activeEntry.type}?`}
        description="It will be removed from your journal. This cannot be undone."
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => {
          setIsConfirmingDeletion(false);
          deleteMutation.mutate(activeEntry);
        }}
        onCancel={() => setIsConfirmingDeletion(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: DARK_COLORS.background },
});
