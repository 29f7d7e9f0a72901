import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { PremiumGate } from '@/components/layout/premium-gate';
import { Screen } from '@/components/layout/screen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useLocalizer } from '@/hooks/use-localizer';
import { useStores } from '@/hooks/use-stores';

import { ExportContents } from './export-contents';

export function ExportScreen(): ReactNode {
  const { t } = useLocalizer();
  const { status, failure, exportPdf, cancelExport } = useStore(useStores().exportStore);
  const isLargeText = useIsLargeText();
  const isRendering = status === 'rendering';
  useAnnouncement(isRendering ? t('export.rendering') : null);
  // After leaving, a slow render must not open a system sheet over another screen.
  useEffect(() => cancelExport, [cancelExport]);

  const actions = (
    <>
      {failure && (
        <Banner
          isAlert
          tone="warning"
          icon={TriangleAlert}
          message={t(`export.failures.${failure}`)}
        />
      )}
      <Button
        icon={Printer}
        label={t(isRendering ? 'export.rendering' : 'export.print')}
        isBusy={status !== 'idle'}
        onPress={() => void exportPdf('print')}
      />
      <Button
        variant="outline"
        icon={Share2}
        label={t('export.share')}
        isDisabled={status !== 'idle'}
        onPress={() => void exportPdf('share')}
      />
    </>
  );

  return (
    <PremiumGate title={t('export.title')} description={t('export.introduction')}>
      {/* At large text sizes a fixed footer with a failure would not fit on a small screen. */}
      <Screen title={t('export.title')} footer={isLargeText ? null : actions}>
        <Text tone="muted">{t('export.introduction')}</Text>
        <ExportContents />
        <Text variant="secondary">{t('export.privacy')}</Text>
        {isLargeText && actions}
      </Screen>
    </PremiumGate>
  );
}
