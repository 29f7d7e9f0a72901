import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useLocalizer } from '@/hooks/use-localizer';

import { ProgressArc } from './progress-arc';
import { MAX_FONT_SCALE, Text } from './text';

const DIAMETERS = { small: 64, large: 76 } as const;

type RingProps = { percent: number; size: keyof typeof DIAMETERS };

/** A kit's readiness. It grows with the system text size, so that the figure stays inside. */
export function Ring({ percent, size }: RingProps): ReactNode {
  const { format } = useLocalizer();
  const { fontScale } = useWindowDimensions();
  const diameter = DIAMETERS[size] * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  return (
    <ProgressArc
      fraction={percent / 100}
      diameter={diameter}
      height={diameter}
      strokeWidth={7}
      startAngle={0}
      sweepAngle={360}>
      <Text
        variant={size === 'small' ? 'secondary' : 'body'}
        tone="default"
        weight="semibold"
        className="tabular-nums">
        {format.percent(percent)}
      </Text>
    </ProgressArc>
  );
}
