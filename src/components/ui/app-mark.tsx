import type { ReactNode } from 'react';
import { Image, View } from 'react-native';

import markImage from '../../../assets/mark.png';

export function AppMark(): ReactNode {
  return (
    <View aria-hidden className="size-14 items-center justify-center rounded-xl bg-primary">
      <Image
        source={markImage}
        tintColorClassName="accent-primary-foreground"
        resizeMode="contain"
        style={{ width: 40, height: 40 }}
      />
    </View>
  );
}
