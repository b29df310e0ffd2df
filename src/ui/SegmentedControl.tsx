import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { createThemedStyles, FONTS, MIN_TOUCH_SIZE } from './theme';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.track}>
      {props.options.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => props.onChange(value)}
            style={styles.touchArea}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text variant="button" isCentered style={!isSelected && styles.unselectedLabel}>
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: 22,
    backgroundColor: colors.surfaceMuted,
  },
  touchArea: { flexGrow: 1, minWidth: 56, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: { flexGrow: 1, paddingHorizontal: 8, borderRadius: 19, justifyContent: 'center' },
  selectedSegment: {
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
  unselectedLabel: { fontFamily: FONTS.sansMedium },
}));
