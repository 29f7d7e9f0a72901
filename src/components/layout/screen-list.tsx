import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { FOCUSED_FIELD_GAP } from './screen';

// The bottom padding lets the last row scroll clear of the Undo bar.
const CONTENT_STYLE = { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 80 };
// Anchoring would scroll the header away when a filter changes the first rows.
const POSITION_ANCHORING = { disabled: true };

function ListScrollView(props: ScrollViewProps): ReactNode {
  return <KeyboardAwareScrollView {...props} bottomOffset={FOCUSED_FIELD_GAP} />;
}

/** A virtualised list with the screen's padding, for a `Screen` with `isScrollable={false}`. */
export function ScreenList<Row>(props: FlashListProps<Row>): ReactNode {
  return (
    <FlashList
      contentContainerStyle={CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={POSITION_ANCHORING}
      renderScrollComponent={ListScrollView}
      {...props}
    />
  );
}
