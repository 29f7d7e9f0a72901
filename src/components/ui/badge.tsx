import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconComponent } from '@/constants/icons';
import { mergeClasses } from '@/lib/class-names';

import { getTintClasses, Icon, type TileTone } from './icon';
import { Text } from './text';

type BadgeProps = { label: string; tone: TileTone; icon?: IconComponent; className?: string };

export function Badge({ label, tone, icon, className }: BadgeProps): ReactNode {
  return (
    <View
      className={mergeClasses(
        'max-w-full flex-row items-center gap-1 self-start rounded-md px-2 py-0.5',
        getTintClasses({ tone }),
        className
      )}>
      {icon && <Icon icon={icon} tone={tone} size={12} />}
      <Text variant="caption" tone={tone} weight="semibold" className="shrink">
        {label}
      </Text>
    </View>
  );
}
