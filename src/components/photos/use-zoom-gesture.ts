import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

import { calculateZoomOffset, clampOffset, type Size } from './zoom-geometry';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 3;

/** `x` and `y` are the offset of the image's centre from the viewport's centre. */
type Zoom = { scale: number; x: number; y: number };

type ZoomGesture = { gesture: ComposedGesture; animatedStyle: AnimatedStyle<ViewStyle> };

/** Pinch, pan and double tap for an image that measures `image` at scale 1. */
export function useZoomGesture(image: Size, viewport: Size): ZoomGesture {
  const zoom = useSharedValue<Zoom>({ scale: 1, x: 0, y: 0 });

  const clampZoom = ({ scale, x, y }: Zoom): Zoom => {
    'worklet';
    return {
      scale,
      x: clampOffset(x, image.width * scale, viewport.width),
      y: clampOffset(y, image.height * scale, viewport.height),
    };
  };

  const calculateZoom = (scale: number, focalX: number, focalY: number): Zoom => {
    'worklet';
    const current = zoom.get();
    const factor = scale / current.scale;
    return clampZoom({
      scale,
      x: calculateZoomOffset(current.x, focalX - viewport.width / 2, factor),
      y: calculateZoomOffset(current.y, focalY - viewport.height / 2, factor),
    });
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoom.set(calculateZoom(clamp(zoom.get().scale * scaleChange, 1, MAX_SCALE), focalX, focalY));
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({ x, y }) => {
      zoom.set(withTiming(calculateZoom(zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE, x, y)));
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), animatedStyle };
}
