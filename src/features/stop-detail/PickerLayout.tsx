import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import type { Coordinate } from '../../core/geo/coordinate';
import { IconButton } from '../../ui/IconButton';
import { navigateBack } from '../../ui/navigateBack';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { createThemedStyles, RADII, SCREEN_MARGIN } from '../../ui/theme';
import { PositionPicker } from '../map/PositionPicker';

/** The screen does not scroll, so larger text would leave no height for the map. */
const MAX_DESCRIPTION_FONT_SCALE = 1.5;

interface PickerLayoutProps {
  title: string;
  description: string;
  initialCoordinate: Coordinate | null;
  onChange: (coordinate: Coordinate) => void;
  /** The buttons below the map. */
  children: ReactNode;
}

/** A full-screen form for choosing a position on the map. */
export function PickerLayout(props: PickerLayoutProps): ReactNode {
  const { title, description, initialCoordinate, onChange, children } = props;
  const styles = useStyles();
  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.header}>
          <IconButton icon={X} label="Close" variant="muted" onPress={navigateBack} />
          <Text variant="title" role="heading" style={styles.fill}>
            {title}
          </Text>
        </View>
        <Text
          color="textSecondary"
          maxFontSizeMultiplier={MAX_DESCRIPTION_FONT_SCALE}
          style={styles.description}
        >
          {description}
        </Text>
        <View style={styles.mapFrame}>
          <PositionPicker
            initialCoordinate={initialCoordinate}
            onChange={onChange}
            style={styles.fill}
          />
        </View>
        <View style={styles.footer}>{children}</View>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  header: {
    paddingHorizontal: 16,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  description: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 14 },
  mapFrame: {
    flex: 1,
    marginHorizontal: 8,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 16, paddingBottom: 12, gap: 8 },
}));
