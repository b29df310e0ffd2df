import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useMediaUri } from '../entries/mediaFiles';
import { MissingMedia } from './MissingMedia';
import {
  clampOffset,
  DOUBLE_TAP_SCALE,
  getFittedSize,
  getOffsetAfterZoom,
  MAX_SCALE,
  type Size,
} from './zoomGeometry';

const DISMISS_DISTANCE = 120;
const DRAG_SLOP = 16;

interface ZoomablePhotoProps {
  mediaPath: string;
  thumbnailPath: string | null;
  label: string;
  viewport: Size;
  /** Only the page in view is decoded at full size. */
  isActive: boolean;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  onTap: () => void;
  onDismiss: () => void;
}

/** Pinch or double-tap to zoom, drag to pan, and drag down to close. */
export function ZoomablePhoto(props: ZoomablePhotoProps): ReactNode {
  const { mediaPath, viewport, isActive, isZoomed, onZoomChange, onTap, onDismiss } = props;
  const uri = useMediaUri(mediaPath);
  const thumbnailUri = useMediaUri(props.thumbnailPath ?? mediaPath);
  const [hasFailed, setHasFailed] = useState(false);
  const [aspectRatio, setAspectRatio] = useState(viewport.width / viewport.height);
  const fittedSize = getFittedSize(aspectRatio, viewport);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  /** Scales around the screen point (`x`, `y`). */
  const zoomTo = (nextScale: number, x: number, y: number, isAnimated: boolean): void => {
    'worklet';
    const scaleChange = nextScale / scale.get();
    const movedX = getOffsetAfterZoom(offsetX.get(), x - viewport.width / 2, scaleChange);
    const movedY = getOffsetAfterZoom(offsetY.get(), y - viewport.height / 2, scaleChange);
    const nextX = clampOffset(movedX, fittedSize.width * nextScale, viewport.width);
    const nextY = clampOffset(movedY, fittedSize.height * nextScale, viewport.height);
    scale.set(isAnimated ? withTiming(nextScale) : nextScale);
    offsetX.set(isAnimated ? withTiming(nextX) : nextX);
    offsetY.set(isAnimated ? withTiming(nextY) : nextY);
  };

  const pinchGesture = usePinchGesture({
    onActivate: () => {
      'worklet';
      scheduleOnRN(onZoomChange, true);
    },
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      zoomTo(Math.min(MAX_SCALE, Math.max(1, scale.get() * scaleChange)), focalX, focalY, false);
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onZoomChange, scale.get() > 1);
    },
  });
  const panGesture = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      offsetX.set(
        clampOffset(offsetX.get() + changeX, fittedSize.width * scale.get(), viewport.width),
      );
      offsetY.set(
        clampOffset(offsetY.get() + changeY, fittedSize.height * scale.get(), viewport.height),
      );
    },
  });
  // A sideways drag fails this gesture and pages instead.
  const dismissGesture = usePanGesture({
    enabled: !isZoomed,
    maxPointers: 1,
    activeOffsetY: DRAG_SLOP,
    failOffsetX: [-DRAG_SLOP, DRAG_SLOP],
    onUpdate: ({ translationY }) => {
      'worklet';
      offsetY.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, canceled }) => {
      'worklet';
      if (!canceled && translationY > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      else offsetY.set(withTiming(0));
    },
  });
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDelay: 250,
    maxDistance: 2 * DRAG_SLOP,
    onActivate: ({ x, y }) => {
      'worklet';
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      zoomTo(nextScale, x, y, true);
      scheduleOnRN(onZoomChange, nextScale > 1);
    },
  });
  const tapGesture = useTapGesture({
    maxDistance: DRAG_SLOP,
    onActivate: () => {
      'worklet';
      scheduleOnRN(onTap);
    },
  });
  const tapGestures = useExclusiveGestures(doubleTapGesture, tapGesture);
  const gesture = useSimultaneousGestures(pinchGesture, panGesture, dismissGesture, tapGestures);
  const photoStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  if (hasFailed) return <MissingMedia title="This photo could not be shown" />;
  return (
    <GestureDetector gesture={gesture} touchAction={isZoomed ? 'none' : 'pan-x'}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[styles.fill, photoStyle]}>
          <Image
            accessible
            accessibilityLabel={props.label}
            source={{ uri: isActive ? uri : thumbnailUri }}
            contentFit="contain"
            allowDownscaling={false}
            // The disk cache would keep a copy after the entry is deleted. `placeholder` always uses it.
            cachePolicy="none"
            onLoad={({ source }) =>
              source.height > 0 && setAspectRatio(source.width / source.height)
            }
            onError={() => setHasFailed(isActive)}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' }, fill: { flex: 1 } });
