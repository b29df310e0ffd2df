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
import type { IconGlyph } from '../../ui/Icon';
import { navigateBack } from '../../ui/navigateBack';
import { Text } from '../../ui/Text';
import { DARK_COLORS, MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

/** Without the top inset. */
export const TOP_BAR_HEIGHT = 60;
/** The largest scale at which both titles fit in that height. */
const TOP_BAR_MAX_FONT_SCALE = 1.4;

interface BarButtonProps {
  icon: IconGlyph;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

/** The viewer is dark in both themes, so it cannot use the themed `IconButton`. */
function BarButton({ icon: Glyph, label, isDisabled, onPress }: BarButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Glyph aria-hidden size={22} color={DARK_COLORS.text} strokeWidth={1.9} />
    </Touchable>
  );
}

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
        <BarButton icon={X} label="Close" onPress={navigateBack} />
        <View style={styles.titles}>
          <Text
            variant="heading"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={TOP_BAR_MAX_FONT_SCALE}
            style={styles.primaryText}
          >
            {placeName ?? 'Between stops'}
          </Text>
          <Text
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={TOP_BAR_MAX_FONT_SCALE}
            style={styles.secondaryText}
          >
            {formatRelativeDay(entry.day, 'short')}, {formatTime(entry.time)}
          </Text>
        </View>
        <BarButton icon={Pencil} label="Edit entry" onPress={onEdit} />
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
        <Text variant="entry" numberOfLines={4} style={[styles.primaryText, styles.caption]}>
          {entry.text}
        </Text>
      )}
      <View style={styles.row}>
        <BarButton icon={Share} label={`Share ${entry.type}`} onPress={props.onShare} />
        {pageCount > 1 && (
          <View style={styles.pager}>
            <BarButton
              icon={ChevronLeft}
              label="Previous"
              isDisabled={index === 0}
              onPress={() => onSelectIndex(index - 1)}
            />
            <Text variant="label" aria-live="polite" style={styles.secondaryText}>
              {index + 1} of {pageCount}
            </Text>
            <BarButton
              icon={ChevronRight}
              label="Next"
              isDisabled={index === pageCount - 1}
              onPress={() => onSelectIndex(index + 1)}
            />
          </View>
        )}
        <BarButton icon={Trash} label={`Delete ${entry.type}`} onPress={props.onDelete} />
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
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  titles: { flex: 1, alignItems: 'center' },
  pager: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  caption: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
  primaryText: { color: DARK_COLORS.text },
  secondaryText: { color: DARK_COLORS.textSecondary },
});
