import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button } from './button';

type AddRowProps = { label: string; accessibilityLabel?: string; onPress: () => void };

/** The last row of a `ListCard`, which adds to the list. */
export function AddRow(props: AddRowProps): ReactNode {
  return (
    <Button {...props} variant="link" size="small" icon={Plus} className="justify-start px-0" />
  );
}
