import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLocalizer } from '@/hooks/use-localizer';

export function BackupProgress({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactNode {
  const { format } = useLocalizer();
  useAnnouncement(label);
  return (
    <Card className="gap-3">
      <View aria-hidden className="flex-row justify-between gap-3">
        <Text className="shrink">{label}</Text>
        <Text weight="semibold" className="tabular-nums">
          {format.percent(Math.floor(fraction * 100))}
        </Text>
      </View>
      <ProgressBar fraction={fraction} accessibilityLabel={label} />
    </Card>
  );
}
