import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import type { StockReference } from '@/domain/kit-summary';
import type { FormExit } from '@/hooks/use-form-exit';
import { useLocalizer } from '@/hooks/use-localizer';
import { useActions } from '@/hooks/use-stores';
import { getEntryName, getFullStockName } from '@/i18n/item-labels';

type RemoveItemButtonProps = Pick<StockReference, 'item' | 'entry'> & { exit: FormExit };

/** Hides a built-in item and deletes any other. Both offer Undo in place of a question. */
export function RemoveItemButton({ item, entry, exit }: RemoveItemButtonProps): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { setHidden, deleteItem } = useActions();

  if (item.templateKey !== null) {
    const name = getEntryName(entry, localizer);
    const undoMessage = t('kits.hidden', { name });
    return (
      <Button
        variant="outline"
        icon={EyeOff}
        label={entry.stock.length > 1 ? t('item.hideSupply', { name }) : t('item.hide')}
        onPress={() =>
          exit.commitAndClose(() =>
            setHidden({ itemIds: [item.id], hidden: true }, { undoMessage })
          )
        }
      />
    );
  }
  const undoMessage = t('common.deleted', { name: getFullStockName({ item, entry }, localizer) });
  return (
    <Button
      variant="destructiveOutline"
      icon={Trash2}
      label={t('item.delete')}
      onPress={() => exit.commitAndClose(() => deleteItem(item.id, { undoMessage }))}
    />
  );
}
