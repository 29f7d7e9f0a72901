import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Backpack from 'lucide-react-native/icons/backpack';
import BookOpen from 'lucide-react-native/icons/book-open';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { Platform, Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useLocalizer } from '@/hooks/use-localizer';
import { mergeClasses } from '@/lib/class-names';

const TABS = [
  { routeName: 'index', labelKey: 'tabs.home', icon: House },
  { routeName: 'kits', labelKey: 'tabs.kits', icon: Backpack },
  { routeName: 'guides', labelKey: 'tabs.guides', icon: BookOpen },
  { routeName: 'plan', labelKey: 'tabs.plan', icon: ClipboardList },
  { routeName: 'settings', labelKey: 'tabs.settings', icon: Settings },
] as const;

// iOS has no trait for a tab, so VoiceOver would not announce one as a control.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useLocalizer();
  const activeRouteName = state.routes[state.index]?.name;
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-card"
      style={{
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}>
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isActive = routeName === activeRouteName;
        const tone = isActive ? 'primary' : 'muted';
        return (
          <Pressable
            key={routeName}
            role={TAB_ROLE}
            aria-label={t(labelKey)}
            aria-selected={isActive}
            // Five labels cannot grow with the system text size; iOS magnifies one on a long press.
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(labelKey)}
            onPress={() => navigation.navigate(routeName)}
            // Tabs share the spare width, so a long label takes room from the short ones.
            className="min-h-15 min-w-12 shrink grow items-center gap-1 px-0.5 pt-2 pb-1.5 active:opacity-60">
            <View
              className={mergeClasses(
                'h-7.5 w-12 items-center justify-center rounded-full',
                isActive && 'bg-primary-subtle'
              )}>
              <Icon icon={icon} tone={tone} />
            </View>
            <Text
              variant="caption"
              tone={tone}
              weight="semibold"
              numberOfLines={1}
              maxFontSizeMultiplier={1}>
              {t(labelKey)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
