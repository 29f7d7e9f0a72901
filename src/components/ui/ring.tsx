import type { ReactNode } from 'react';

import { useLocalizer } from '@/hooks/use-localizer';
import { useTextScale } from '@/hooks/use-text-scale';

import { ProgressArc } from './progress-arc';
import { Text } from './text';

const DIAMETERS = { small: 64, large: 76 } as const;

type RingProps = { percent: number; size: keyof typeof DIAMETERS };

/** A kit's readiness. It grows with the system text size, so that the figure stays inside. */
export function Ring({ percent, size }: RingProps): ReactNode {
  const { format } = useLocalizer();

  const diameter = DIAMETERS[size] * useTextScale();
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
