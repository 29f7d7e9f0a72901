import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalizer } from '@/hooks/use-localizer';
import { mergeClasses } from '@/lib/class-names';

import { IconButton } from './button';
import { Icon } from './icon';
import { Input, INPUT_FRAME_CLASSES } from './text-field';

type SearchFieldProps = { label: string; value: string; onChangeText: (text: string) => void };

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  const { t } = useLocalizer();
  return (
    <View className={mergeClasses(INPUT_FRAME_CLASSES, 'pl-3')}>
      <Icon icon={Search} tone="muted" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-w-0 flex-1 px-3"
      />
      {value !== '' && (
        <IconButton
          icon={X}
          tone="muted"
          accessibilityLabel={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
