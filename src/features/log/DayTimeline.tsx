import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { createThemedStyles } from '../../ui/theme';
import type { TimelineRow } from './timelineRows';
import { TimelineRowView } from './TimelineRowView';

interface DayTimelineProps {
  day: string;
  nowMs: number;
  rows: TimelineRow[];
  /** The list scrolls to this entry when it first appears. */
  highlightedEntryId: string | null;
  header: ReactElement;
  footer: ReactElement;
}

export function DayTimeline(props: DayTimelineProps): ReactNode {
  const { day, nowMs, rows, highlightedEntryId, header, footer } = props;
  const styles = useStyles();
  const [isScrolled, setIsScrolled] = useState(false);
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const [initialRowKeys] = useState(() => new Set(rows.map((row) => row.key)));

  function scrollToHighlightedEntry(): void {
    const index = rows.findIndex(
      (row) => 'group' in row && row.group.entries.some(({ id }) => id === highlightedEntryId),
    );
    if (index >= 0) void listRef.current?.scrollToIndex({ index, viewPosition: 0.3 });
  }

  return (
    <View style={[styles.frame, isScrolled && styles.scrolledFrame]}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => ('group' in row ? row.group.entries[0].type : row.kind)}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        onLoad={scrollToHighlightedEntry}
        renderItem={({ item: row, index }) => {
          const rowView = (
            <TimelineRowView
              row={row}
              day={day}
              nowMs={nowMs}
              isFirst={index === 0}
              isLast={index === rows.length - 1}
              highlightedEntryId={highlightedEntryId}
            />
          );
          if (initialRowKeys.has(row.key)) return rowView;
          return <Animated.View entering={FadeInDown}>{rowView}</Animated.View>;
        }}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, borderTopWidth: 1, borderTopColor: colors.background },
  scrolledFrame: { borderTopColor: colors.border },
}));
