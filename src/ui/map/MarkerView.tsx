import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Text } from '../Text';
import { MIN_TOUCH_SIZE, RADII, useColors } from '../theme';
import { useMapColors } from './mapColors';

interface MarkerViewProps {
  variant: 'position' | 'place' | 'stop' | 'cluster';
  label?: string;
  photoUri?: string;
  isSelected?: boolean;
  onPhotoLoad?: () => void;
}

const PHOTO_SIZE = 42;
const HALO_MARGIN = 13;
const SHADOW_MARGIN = 5;

function getBodySize({ variant, label = '', photoUri, isSelected }: MarkerViewProps): {
  width: number;
  height: number;
} {
  if (photoUri !== undefined) return { width: PHOTO_SIZE, height: PHOTO_SIZE };
  if (variant === 'stop') {
    const height = isSelected ? 38 : 32;
    return { width: height + Math.max(0, label.length - 2) * 7, height };
  }
  const dotSize = isSelected ? 24 : 20;
  const diameter = variant === 'cluster' ? 28 + 5 * label.length : dotSize;
  return { width: diameter, height: diameter };
}

/** The size of the whole view, whose centre is the coordinate. Android clips to it. */
export function getMarkerSize(props: MarkerViewProps): { width: number; height: number } {
  const { width, height } = getBodySize(props);
  const selectedMargin = props.isSelected ? HALO_MARGIN : SHADOW_MARGIN;
  const margin = props.variant === 'position' ? 20 : selectedMargin;
  return {
    width: Math.max(MIN_TOUCH_SIZE, width + 2 * margin),
    height: Math.max(MIN_TOUCH_SIZE, height + 2 * margin),
  };
}

export function MarkerView(props: MarkerViewProps): ReactNode {
  const { variant, label, photoUri, isSelected, onPhotoLoad } = props;
  const colors = useColors();
  const mapColors = useMapColors();
  const hasHalo = variant === 'position' || isSelected;
  const bodyColors = {
    backgroundColor: colors.accent,
    borderColor: mapColors.casing,
    boxShadow: `0 1px 4px ${mapColors.markerShadow}`,
  };

  return (
    <View
      collapsable={false}
      style={[styles.pill, getMarkerSize(props), hasHalo && { backgroundColor: mapColors.halo }]}
    >
      <View style={[styles.pill, styles.body, getBodySize(props), bodyColors]}>
        {photoUri !== undefined && (
          // A fade would be caught halfway when Android draws the marker into a bitmap.
          <Image
            aria-hidden
            source={{ uri: photoUri }}
            fadeDuration={0}
            onLoad={onPhotoLoad}
            style={styles.photo}
          />
        )}
        {label !== undefined && (
          <Text variant="button" color="onAccent" allowFontScaling={false} style={styles.label}>
            {label}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: RADII.full, alignItems: 'center', justifyContent: 'center' },
  body: { borderWidth: 2.5 },
  photo: { width: '100%', height: '100%', borderRadius: PHOTO_SIZE / 2 },
  label: { fontSize: 13, lineHeight: 16 },
});
