import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { TimelineRowView } from './TimelineRowView';
import type { TimelineRow } from './timelineRows';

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
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const [initialRowKeys] = useState(() => new Set(rows.map((row) => row.key)));

  function scrollToHighlightedEntry(): void {
    const index = rows.findIndex(
      (row) => 'group' in row && row.group.entries.some(({ id }) => id === highlightedEntryId),
    );
    if (index >= 0) void listRef.current?.scrollToIndex({ index, viewPosition: 0.3 });
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => ('group' in row ? row.group.entries[0].type : row.kind)}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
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
  );
}
