import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { IconComponent } from '@/constants/icons';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { mergeClasses } from '@/lib/class-names';

import { Icon, IconTile, type TileTone } from './icon';
import { Text, type Tone } from './text';

export type RowContentProps = {
  title: string;
  description?: string;
  icon?: IconComponent;
  iconTone?: TileTone;
  titleTone?: Tone;
  isTitleStrong?: boolean;
  /** Further lines under the description, such as a badge. */
  children?: ReactNode;
};

/** A row's icon and text. At large text sizes the icon gives its width to the text. */
export function RowContent({
  title,
  description,
  icon,
  iconTone,
  titleTone,
  isTitleStrong,
  children,
}: RowContentProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <>
      {icon && !isLargeText && <IconTile icon={icon} tone={iconTone} />}
      <View className="flex-1">
        <Text tone={titleTone} weight={isTitleStrong ? 'semibold' : 'regular'}>
          {title}
        </Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
        {children}
      </View>
    </>
  );
}

export const ROW_CLASSES = 'min-h-15 flex-row items-center gap-3 py-2.5';

type ListRowProps = RowContentProps & {
  /** Makes the row a button, which screen readers name by its text. */
  onPress?: () => void;
  /** Replaces the chevron. Must not be a control when the row has `onPress`. */
  trailing?: ReactNode;
  className?: string;
};

export function ListRow({ onPress, trailing, className, ...content }: ListRowProps): ReactNode {
  if (!onPress) {
    return (
      <View className={mergeClasses(ROW_CLASSES, className)}>
        <RowContent {...content} />
        {trailing}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={mergeClasses(ROW_CLASSES, 'active:opacity-60', className)}>
      <RowContent {...content} />
      {trailing ?? <Icon icon={ChevronRight} tone="muted" size={18} />}
    </Pressable>
  );
}
