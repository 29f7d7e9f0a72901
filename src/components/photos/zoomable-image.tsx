import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useZoomGesture } from './use-zoom-gesture';
import { fitImageSize, type Size } from './zoom-geometry';

const UNMEASURED_SIZE: Size = { width: 1, height: 1 };

type ZoomableImageProps = { uri: string; accessibilityLabel: string; onError: () => void };

export function ZoomableImage({ uri, accessibilityLabel, onError }: ZoomableImageProps): ReactNode {
  const [imageSize, setImageSize] = useState(UNMEASURED_SIZE);
  const [viewport, setViewport] = useState(UNMEASURED_SIZE);
  const { gesture, animatedStyle } = useZoomGesture(fitImageSize(imageSize, viewport), viewport);

  return (
    <GestureDetector gesture={gesture}>
      <View
        className="flex-1 overflow-hidden"
        collapsable={false}
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}>
        <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
          <Image
            accessible
            accessibilityLabel={accessibilityLabel}
            source={{ uri }}
            style={StyleSheet.absoluteFill}
            contentFit="contain"
            // Decoding at the view's size would blur small print when zoomed.
            allowDownscaling={false}
            // The default policy would keep a copy of the document in a disk cache.
            cachePolicy="none"
            onLoad={({ source }) => setImageSize(source)}
            onError={onError}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
