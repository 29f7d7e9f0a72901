import { Canvas, Path } from '@shopify/react-native-skia';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { useColor } from '@/hooks/use-color';

const ANIMATION_DURATION_MS = 300;

type ProgressArcProps = {
  /** From 0 to 1. */
  fraction: number;
  diameter: number;
  /** Less than `diameter` for an arc that is open at the bottom. */
  height: number;
  strokeWidth: number;
  /** Degrees clockwise from the top. */
  startAngle: number;
  sweepAngle: number;
  /** Native text, centred over the drawing. */
  children: ReactNode;
};

/** An SVG path of two half arcs, since one arc command cannot draw a full circle. */
function createArcPath(
  center: number,
  radius: number,
  startAngle: number,
  sweepAngle: number
): string {
  const getPoint = (angle: number): string => {
    const radians = (angle * Math.PI) / 180;
    return `${center + radius * Math.sin(radians)} ${center - radius * Math.cos(radians)}`;
  };
  const arcCommand = `A ${radius} ${radius} 0 0 1`;
  const middlePoint = getPoint(startAngle + sweepAngle / 2);
  const endPoint = getPoint(startAngle + sweepAngle);
  return `M ${getPoint(startAngle)} ${arcCommand} ${middlePoint} ${arcCommand} ${endPoint}`;
}

export function ProgressArc({
  fraction,
  diameter,
  height,
  strokeWidth,
  startAngle,
  sweepAngle,
  children,
}: ProgressArcProps): ReactNode {
  const trackColor = useColor('muted');
  const fillColor = useColor('primary');
  const animatedFraction = useSharedValue(fraction);
  useEffect(() => {
    // withTiming follows the system's reduced-motion setting by default.
    animatedFraction.set(withTiming(fraction, { duration: ANIMATION_DURATION_MS }));
  }, [animatedFraction, fraction]);

  const path = createArcPath(diameter / 2, (diameter - strokeWidth) / 2, startAngle, sweepAngle);
  const stroke = { path, strokeWidth, style: 'stroke', strokeCap: 'round' } as const;
  return (
    <View style={{ width: diameter, height }}>
      <View aria-hidden className="pointer-events-none absolute inset-0">
        <Canvas style={{ width: diameter, height }}>
          <Path {...stroke} color={trackColor} />
          <Path {...stroke} color={fillColor} end={animatedFraction} />
        </Canvas>
      </View>
      <View className="flex-1 items-center justify-center">{children}</View>
    </View>
  );
}
