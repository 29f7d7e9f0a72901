import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { MAX_TITLE_FONT_SCALE } from '@/constants/fonts';
import { useLocalizer } from '@/hooks/use-localizer';
import { goBack } from '@/lib/navigation';

export type ScreenHeaderProps = {
  /**
   * `tab` has a large title and no back button, `stack` a back button, and `modal` a large title
   * with a close button. `root` takes no `title` and has no header.
   */
  kind?: 'tab' | 'root' | 'stack' | 'modal';
  title?: string;
  headerAction?: ReactNode;
};

export function ScreenHeader({
  kind = 'stack',
  title,
  headerAction,
}: ScreenHeaderProps): ReactNode {
  const { t } = useLocalizer();
  const isStack = kind === 'stack';
  const heading = title ? (
    <Text
      role="heading"
      variant={isStack ? 'heading' : 'title'}
      testID="screen-title"
      // The header does not scroll, so a larger title would leave no room for the content.
      maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
      className="shrink">
      {title}
    </Text>
  ) : null;

  if (kind === 'tab' || kind === 'root') {
    if (!title) return null;
    return (
      <View className="min-h-16 flex-row flex-wrap content-center items-center justify-between gap-x-2 px-4 py-2">
        {heading}
        {headerAction}
      </View>
    );
  }
  return (
    <View className="min-h-14 flex-row items-center px-1 py-1">
      {isStack && (
        <IconButton icon={ChevronLeft} accessibilityLabel={t('common.back')} onPress={goBack} />
      )}
      <View className={isStack ? 'flex-1 flex-row pr-3' : 'flex-1 flex-row pl-3'}>{heading}</View>
      {headerAction}
      {!isStack && <IconButton icon={X} accessibilityLabel={t('common.close')} onPress={goBack} />}
    </View>
  );
}
