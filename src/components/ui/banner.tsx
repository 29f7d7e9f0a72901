import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconComponent } from '@/constants/icons';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { mergeClasses } from '@/lib/class-names';

import { Button } from './button';
import { getTintClasses, Icon, type TileTone } from './icon';
import { Text } from './text';

type BannerProps = {
  tone: TileTone;
  icon?: IconComponent;
  title?: string;
  message?: string;
  /** The one recovery action. */
  action?: { label: string; onPress: () => void };
  /** Speaks the banner when it appears. For the outcome of an action, not for standing text. */
  isAlert?: boolean;
  className?: string;
  children?: ReactNode;
};

export function Banner({
  tone,
  icon,
  title,
  message,
  action,
  isAlert = false,
  className,
  children,
}: BannerProps): ReactNode {
  const isLargeText = useIsLargeText();
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('\n') : null);
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      className={mergeClasses(
        'flex-row gap-3 rounded-xl p-3.5',
        getTintClasses({ tone }),
        className
      )}>
      {icon && !isLargeText && (
        <View className={title ? 'pt-0.5' : undefined}>
          <Icon icon={icon} tone={tone} />
        </View>
      )}
      <View className="flex-1 gap-0.5">
        {title ? (
          <Text tone={tone === 'muted' ? 'default' : tone} weight="semibold">
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="secondary" tone="default">
            {message}
          </Text>
        ) : null}
        {children}
        {action && (
          <Button {...action} variant="outline" size="small" className="mt-2 self-start" />
        )}
      </View>
    </View>
  );
}
