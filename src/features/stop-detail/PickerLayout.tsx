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
          <View style={styles.titles}>
            <Text variant="title" role="heading">
              {title}
            </Text>
            <Text color="textSecondary">{description}</Text>
          </View>
          <IconButton icon={X} label="Close" variant="muted" onPress={navigateBack} />
        </View>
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
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 8,
    paddingBottom: 16,
    flexDirection: 'row',
    gap: 12,
  },
  titles: { flex: 1, paddingTop: 7, gap: 4 },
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
