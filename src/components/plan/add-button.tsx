import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { useLocalizer } from '@/hooks/use-localizer';
import { useIsPremium } from '@/hooks/use-stores';

type AddButtonProps = { accessibilityLabel: string; onPress: () => void };

/** The action in the header of a plan section. Absent without premium. */
export function AddButton(props: AddButtonProps): ReactNode {
  const { t } = useLocalizer();
  const isPremium = useIsPremium();
  if (!isPremium) return null;
  return (
    <Button {...props} variant="link" size="small" label={t('common.add')} className="-mr-2.5" />
  );
}
