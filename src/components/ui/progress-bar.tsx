import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/lib/class-names';

type ProgressBarProps = {
  /** From 0 to 1; larger values show as full. */
  fraction: number;
  tone?: 'primary' | 'warning';
  /** Omit where the text beside the bar already gives its value. */
  accessibilityLabel?: string;
};

export function ProgressBar({
  fraction,
  tone = 'primary',
  accessibilityLabel,
}: ProgressBarProps): ReactNode {
  const percent = Math.floor(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-hidden={accessibilityLabel === undefined}
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-muted">
      <View
        className={mergeClasses(
          'h-full rounded-full',
          tone === 'primary' ? 'bg-primary' : 'bg-warning'
        )}
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
