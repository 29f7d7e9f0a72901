import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StorageBanners } from '@/components/storage/storage-banners';

import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { UndoBar } from './undo-bar';

/** Space between the focused field and the keyboard or footer, enough for the field's error. */
export const FOCUSED_FIELD_GAP = 48;

type ScreenProps = ScreenHeaderProps & {
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when `children` fills the screen itself, as a `ScreenList` does. */
  isScrollable?: boolean;
  children: ReactNode;
};

/** The frame of every screen: safe areas, header, storage banners, content, Undo and footer. */
export function Screen({
  footer,
  isScrollable = true,
  children,
  ...header
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  // The tab bar covers the bottom inset itself.
  const bottomInset = header.kind === 'tab' ? 0 : insets.bottom;

  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingBottom: bottomInset,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}>
      <ScreenHeader {...header} />
      <StorageBanners />
      <View className="flex-1">
        {isScrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + FOCUSED_FIELD_GAP}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flexGrow: 1 }}>
            <View className="grow gap-3 px-4 pt-1 pb-6">{children}</View>
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
        <UndoBar />
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            className="gap-2 bg-background px-4 py-3"
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
