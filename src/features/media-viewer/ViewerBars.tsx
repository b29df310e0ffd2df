import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Entry } from '../../core/entries/entry';
import { useFormatter } from '../../services/LocaleContext';
import { IconButton } from '../../ui/IconButton';
import { navigateBack } from '../../ui/navigateBack';
import { Text } from '../../ui/Text';
import { DARK_COLORS, SCREEN_MARGIN } from '../../ui/theme';

/** Without the top inset. */
export const TOP_BAR_HEIGHT = 60;
/** The largest scale at which both titles fit in that height. */
const TOP_BAR_MAX_FONT_SCALE = 1.4;

interface TopBarProps {
  entry: Entry;
  placeName: string | null;
  onEdit: () => void;
}

export function ViewerTopBar({ entry, placeName, onEdit }: TopBarProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { formatRelativeDay, formatTime } = useFormatter();
  return (
    <View style={[styles.bar, styles.topBar, { paddingTop: insets.top }]}>
      <View style={[styles.row, { minHeight: TOP_BAR_HEIGHT }]}>
        <IconButton icon={X} label="Close" onPress={navigateBack} />
        <View style={styles.titles}>
          <Text
            variant="heading"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={TOP_BAR_MAX_FONT_SCALE}
          >
            {placeName ?? 'Between stops'}
          </Text>
          <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={TOP_BAR_MAX_FONT_SCALE}>
            {formatRelativeDay(entry.day, 'short')}, {formatTime(entry.time)}
          </Text>
        </View>
        <IconButton icon={Pencil} label="Edit entry" onPress={onEdit} />
      </View>
    </View>
  );
}

interface BottomBarProps {
  entry: Entry;
  index: number;
  pageCount: number;
  onSelectIndex: (index: number) => void;
  onShare: () => void;
  onDelete: () => void;
  onHeightChange: (height: number) => void;
}

export function ViewerBottomBar(props: BottomBarProps): ReactNode {
  const { entry, index, pageCount, onSelectIndex } = props;
  const insets = useSafeAreaInsets();
  return (
    <View
      onLayout={({ nativeEvent }) => props.onHeightChange(nativeEvent.layout.height)}
      style={[styles.bar, styles.bottomBar, { paddingBottom: insets.bottom + 4 }]}
    >
      {entry.text !== null && (
        <Text variant="entry" numberOfLines={4} style={styles.caption}>
          {entry.text}
        </Text>
      )}
      <View style={styles.row}>
        <IconButton icon={Share} label={`Share ${entry.type}`} onPress={props.onShare} />
        {pageCount > 1 && (
          <View style={styles.pager}>
            <IconButton
              icon={ChevronLeft}
              label="Previous"
              isDisabled={index === 0}
              onPress={() => onSelectIndex(index - 1)}
            />
            <Text variant="label" aria-live="polite" color="textSecondary">
              {index + 1} of {pageCount}
            </Text>
            <IconButton
              icon={ChevronRight}
              label="Next"
              isDisabled={index === pageCount - 1}
              onPress={() => onSelectIndex(index + 1)}
            />
          </View>
        )}
        <IconButton icon={Trash} label={`Delete ${entry.type}`} onPress={props.onDelete} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The background is nearly opaque, so the text keeps its contrast over a white photo.
  bar: { position: 'absolute', left: 0, right: 0, backgroundColor: `${DARK_COLORS.background}E0` },
  topBar: { top: 0 },
  bottomBar: { bottom: 0, paddingTop: 8 },
  row: {
    paddingHorizontal: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  titles: { flex: 1, alignItems: 'center' },
  pager: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  caption: { marginHorizontal: SCREEN_MARGIN, marginVertical: 8 },
});
