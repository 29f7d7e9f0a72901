import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

type SectionHeaderProps = { title: string; action?: ReactNode };

/** `action` is usually a small link `Button`. */
export function SectionHeader({ title, action }: SectionHeaderProps): ReactNode {
  return (
    <View className="flex-row items-center justify-between gap-2">
      <Text role="heading" variant="secondary" weight="semibold" className="shrink px-0.5 py-2">
        {title}
      </Text>
      {action}
    </View>
  );
}

export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }): ReactNode {
  return (
    <View>
      <SectionHeader {...headerProps} />
      <View className="gap-3">{children}</View>
    </View>
  );
}

/** Stands in for an empty section's content and says what belongs there. */
export function SectionHint({ text }: { text: string }): ReactNode {
  return (
    <View className="rounded-xl border border-dashed border-border p-4">
      <Text variant="secondary">{text}</Text>
    </View>
  );
}
