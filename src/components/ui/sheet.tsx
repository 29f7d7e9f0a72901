import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { usePathname } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { createContext, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/use-announcement';
import { useLocalizer } from '@/hooks/use-localizer';

import { IconButton } from './button';
import { useOpenSheetRegistration } from './sheet-provider';
import { Text } from './text';

const EDGE_GAP = 16;

/** True once the surrounding sheet has finished sliding in. */
export const SheetOpenedContext = createContext(false);

// The library's own parts carry English accessibility labels; these are silent.
function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return (
    <View
      style={style}
      className="pointer-events-none rounded-t-2xl border border-border bg-card"
    />
  );
}

function Handle(): ReactNode {
  return <View className="mt-2 h-1 w-9 self-center rounded-full bg-border" />;
}

type SheetProps = { title: string; onClose: () => void; children: ReactNode };

/**
 * Open for as long as it is rendered: `{isOpen && <Sheet … />}`. Its content renders in a portal one
 * commit late, so text fields must keep their state in a component inside `children`.
 */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const { t } = useLocalizer();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);
  const [hasOpened, setHasOpened] = useState(false);
  const requestClose = useEffectEvent(onClose);
  useOpenSheetRegistration();
  useAnnouncement(title);

  // A tapped reminder can open another screen, which would otherwise appear beneath this sheet.
  const pathname = usePathname();
  const [ownerPathname] = useState(pathname);
  useEffect(() => {
    if (pathname !== ownerPathname) requestClose();
  }, [pathname, ownerPathname]);

  useEffect(() => {
    isMountedRef.current = true;
    Keyboard.dismiss();
    const modal = modalRef.current;
    modal?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => {
      isMountedRef.current = false;
      subscription.remove();
      // The library leaves a sheet on screen that is unmounted before it starts to slide in.
      modal?.dismiss();
    };
  }, []);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + EDGE_GAP}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onChange={() => setHasOpened(true)}
      // After unmounting, the closing animation still reports a dismissal, which must not close
      // the next sheet.
      onDismiss={() => isMountedRef.current && onClose()}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="gap-4 px-4"
          style={{ paddingBottom: Math.max(insets.bottom, keyboardHeight) + EDGE_GAP }}>
          <View className="-mb-2 flex-row items-start gap-2">
            <Text role="heading" variant="heading" className="flex-1 py-2.5">
              {title}
            </Text>
            <IconButton
              icon={X}
              tone="muted"
              accessibilityLabel={t('common.close')}
              onPress={onClose}
              className="-mr-3"
            />
          </View>
          <SheetOpenedContext value={hasOpened}>{children}</SheetOpenedContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
