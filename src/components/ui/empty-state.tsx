import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconComponent } from '@/constants/icons';

import { IconTile, type TileTone } from './icon';
import { Text } from './text';

type EmptyStateProps = {
  icon: IconComponent;
  tone?: TileTone;
  title: string;
  message?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
};

/** A screen's empty, complete, locked or error state. */
export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View className="gap-6 py-10">
      <View className="items-center gap-2 px-2">
        <IconTile icon={icon} tone={tone} isLarge className="mb-2" />
        <Text role="heading" variant="heading" className="max-w-full text-center">
          {title}
        </Text>
        {message ? (
          <Text tone="muted" className="max-w-full text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View className="gap-3">{children}</View> : null}
    </View>
  );
}
