import { useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import { panCamera, zoomCamera, type Camera, type Point } from './camera';

interface MapGestures {
  isDragging: boolean;
  handlers: ViewProps & { onWheel: (event: { deltaY: number }) => void };
}

const WHEEL_DISTANCE_PER_ZOOM_LEVEL = 240;

/** `spread` is the distance between two fingers, or 0 for one. */
function readTouch({ nativeEvent }: GestureResponderEvent): Point & { spread: number } {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

/** Pans by dragging, and zooms by pinching or with the mouse wheel. */
export function useMapGestures(
  updateCamera: (update: (camera: Camera) => Camera) => void,
): MapGestures {
  const [isDragging, setIsDragging] = useState(false);
  const lastTouch = useRef({ x: 0, y: 0, spread: 0 });

  function rememberTouch(event: GestureResponderEvent): void {
    lastTouch.current = readTouch(event);
  }

  return {
    isDragging,
    handlers: {
      onStartShouldSetResponder: () => true,
      onResponderStart: rememberTouch,
      onResponderEnd: rememberTouch,
      onResponderTerminationRequest: () => false,
      onResponderMove(event) {
        const previous = lastTouch.current;
        const touch = readTouch(event);
        const offset = { x: touch.x - previous.x, y: touch.y - previous.y };
        const levelCount =
          previous.spread && touch.spread && Math.log2(touch.spread / previous.spread);
        lastTouch.current = touch;
        setIsDragging(true);
        updateCamera((camera) => zoomCamera(panCamera(camera, offset), levelCount));
      },
      onResponderRelease: () => setIsDragging(false),
      onWheel: ({ deltaY }) =>
        updateCamera((camera) => zoomCamera(camera, -deltaY / WHEEL_DISTANCE_PER_ZOOM_LEVEL)),
    },
  };
}
