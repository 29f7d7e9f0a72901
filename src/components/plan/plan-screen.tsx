import { router } from 'expo-router';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LockedCard } from '@/components/layout/locked-card';
import { Screen } from '@/components/layout/screen';
import { PhotoSection } from '@/components/photos/photo-section';
import { Button } from '@/components/ui/button';
import { PLAN_ENTRY_KINDS } from '@/domain/enums';
import { useLocalizer } from '@/hooks/use-localizer';
import { useIsPremium } from '@/hooks/use-stores';

import { PlanSection } from './plan-section';

export function PlanScreen(): ReactNode {
  const { t } = useLocalizer();
  const isPremium = useIsPremium();
  const exportButton = (
    <Button
      variant="outline"
      size="small"
      icon={Printer}
      label={t('export.action')}
      onPress={() => router.navigate('/export')}
    />
  );

  return (
    <Screen kind="tab" title={t('tabs.plan')} headerAction={isPremium ? exportButton : null}>
      {!isPremium && <LockedCard description={t('plan.locked')} />}
      <View className="gap-1">
        {PLAN_ENTRY_KINDS.map((kind) => (
          <PlanSection key={kind} kind={kind} />
        ))}
        <PhotoSection />
      </View>
    </Screen>
  );
}
