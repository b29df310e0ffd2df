import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useLocaleSettings } from '../../services/LocaleContext';
import { MAX_FONT_SCALE, Text } from '../../ui/Text';
import { createThemedStyles, RADII, SCREEN_MARGIN, TEXT_STYLES } from '../../ui/theme';

/** The time column grows less than other text, which leaves the width to the entries. */
const MAX_LABEL_SCALE = 1.3;
const MARKER_SIZE = 12;
const LINE_HEIGHT = TEXT_STYLES.heading.lineHeight;

interface TimelineRailProps {
  label?: string;
  marker?: 'stop' | 'entry';
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** The time column and the vertical line that every timeline row shares. */
export function TimelineRail(props: TimelineRailProps): ReactNode {
  const { label, marker, isFirst, isLast, children } = props;
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const labelScale = Math.min(fontScale, MAX_LABEL_SCALE);
  const labelWidth = (useLocaleSettings().uses24HourClock ? 44 : 64) * labelScale;
  // The label and the marker are centred on the first line of the content.
  const firstLineHeight = LINE_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE);
  const labelTop = (firstLineHeight - LINE_HEIGHT * labelScale) / 2;
  const markerTop = (firstLineHeight - MARKER_SIZE) / 2;

  return (
    <View style={styles.row}>
      <View style={{ width: labelWidth, paddingTop: labelTop }}>
        {label !== undefined && (
          <Text variant="caption" maxFontSizeMultiplier={MAX_LABEL_SCALE} style={styles.label}>
            {label}
          </Text>
        )}
      </View>
      <View style={styles.rail}>
        {!(isLast && marker) && <View style={[styles.line, isFirst && { top: markerTop }]} />}
        {isLast && marker && !isFirst && <View style={[styles.line, { height: markerTop }]} />}
        {marker && (
          <View
            style={[
              styles.marker,
              marker === 'entry' && styles.entryMarker,
              { marginTop: markerTop },
            ]}
          />
        )}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', paddingHorizontal: SCREEN_MARGIN },
  label: { lineHeight: LINE_HEIGHT, fontVariant: ['tabular-nums'] },
  rail: { width: MARKER_SIZE, marginLeft: 4, marginRight: 12, alignItems: 'center' },
  line: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: colors.border },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: RADII.full,
    backgroundColor: colors.accent,
  },
  entryMarker: { borderWidth: 2, borderColor: colors.route, backgroundColor: colors.background },
  content: { flex: 1 },
}));
