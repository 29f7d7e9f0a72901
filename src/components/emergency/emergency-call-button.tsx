import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EMERGENCY_NUMBER } from '@/constants/emergency';
import { useLocalizer } from '@/hooks/use-localizer';
import { useServices } from '@/hooks/use-stores';

type EmergencyCallButtonProps = { variant: 'destructive' | 'destructiveOutline' };

export function EmergencyCallButton({ variant }: EmergencyCallButtonProps): ReactNode {
  const { t } = useLocalizer();
  const { device } = useServices();
  const [hasDialler, setHasDialler] = useState(true);
  return (
    <View className="gap-2">
      <Button
        variant={variant}
        icon={Phone}
        label={t('emergency.call')}
        className={variant === 'destructive' ? 'min-h-14' : undefined}
        onPress={() => void device.openDialler(EMERGENCY_NUMBER).then(setHasDialler)}
      />
      {!hasDialler && (
        <Banner isAlert tone="destructive" icon={PhoneOff} message={t('emergency.noDialler')} />
      )}
    </View>
  );
}
