import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getDistanceMeters, type Coordinate } from '../../core/geo/coordinate';
import { getEnclosingRegion, type MapRegion } from '../../core/geo/mapRegion';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { MarkerView } from '../../ui/map/MarkerView';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { SCREEN_MARGIN } from '../../ui/theme';
import { CoordinateField, formatCoordinate } from './CoordinateField';

interface PositionPickerProps {
  /** Read once. With null the map opens on the world, and the user must zoom in. */
  initialCoordinate: Coordinate | null;
  onChange: (coordinate: Coordinate) => void;
  style?: StyleProp<ViewStyle>;
}

/** In a wider view, the centre is too vague to be the first choice of a position. */
const MAX_LATITUDE_DELTA = 0.2;
/** A map settles on whole pixels, so its centre differs slightly from the requested one. */
const MIN_MOVE_METERS = 3;

/** The user moves the map under a fixed pin, or types coordinates. */
export function PositionPicker({
  initialCoordinate,
  onChange,
  style,
}: PositionPickerProps): ReactNode {
  const { MapView } = useServices();
  const [coordinate, setCoordinate] = useState(initialCoordinate);
  const [region, setRegion] = useState(() => getEnclosingRegion(coordinate ? [coordinate] : []));
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [typedCoordinate, setTypedCoordinate] = useState<Coordinate | null>(null);

  function selectCoordinate(selected: Coordinate): void {
    setCoordinate(selected);
    onChange(selected);
  }

  function selectCenter({ latitude, longitude, latitudeDelta }: MapRegion): void {
    const center = { latitude, longitude };
    const isChosen = coordinate
      ? getDistanceMeters(coordinate, center) >= MIN_MOVE_METERS
      : latitudeDelta <= MAX_LATITUDE_DELTA;
    if (isChosen) selectCoordinate(center);
  }

  function openSheet(): void {
    setTypedCoordinate(coordinate);
    setIsSheetVisible(true);
  }

  function applyTypedCoordinate(): void {
    if (typedCoordinate === null) return;
    selectCoordinate(typedCoordinate);
    setRegion(getEnclosingRegion([typedCoordinate]));
    setIsSheetVisible(false);
  }

  const fallback = (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fallback}>
      <CoordinateField
        initialCoordinate={coordinate}
        onChange={(typed) => typed && selectCoordinate(typed)}
      />
      <Text variant="caption">
        This version of the app cannot show a map. Type the position, or paste it from a map app.
      </Text>
    </ScrollView>
  );

  return (
    <MapView
      region={region}
      onRegionChange={selectCenter}
      accessibilityLabel="Map for choosing the position"
      fallback={fallback}
      style={style}
    >
      <View aria-hidden style={styles.pin}>
        <MarkerView variant="position" isSelected />
      </View>
      <View style={styles.hint}>
        <Chip
          variant="floating"
          maxFontScale={1.3}
          label={coordinate ? formatCoordinate(coordinate) : 'Zoom in to place the pin'}
        />
      </View>
      <IconButton
        icon={Keyboard}
        label="Type coordinates"
        variant="floating"
        onPress={openSheet}
        style={styles.typeButton}
      />
      <Sheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title="Type coordinates"
        footer={
          <Button
            label="Move the pin"
            isDisabled={typedCoordinate === null}
            onPress={applyTypedCoordinate}
          />
        }
      >
        <CoordinateField initialCoordinate={coordinate} onChange={setTypedCoordinate} />
      </Sheet>
    </MapView>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  hint: {
    position: 'absolute',
    top: 16,
    left: 12,
    right: 64,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
  typeButton: { position: 'absolute', top: 12, right: 12 },
  fallback: { padding: SCREEN_MARGIN, gap: 12 },
});
