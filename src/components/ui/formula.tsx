import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { FormulaLine } from '@/i18n/target-labels';

import { Divider } from './card';
import { Text } from './text';

const LINE_CLASSES = 'flex-row flex-wrap items-center justify-between gap-x-3';

type FormulaProps = { lines: readonly FormulaLine[]; result: FormulaLine };

/** The steps of a calculation, then its result. */
export function Formula({ lines, result }: FormulaProps): ReactNode {
  return (
    <View className="gap-3">
      {lines.map(({ label, product, detail = product, value }) => (
        <View key={label} accessible className={LINE_CLASSES}>
          <View className="min-w-1/2 flex-1">
            <Text>{label}</Text>
            {detail ? <Text variant="secondary">{detail}</Text> : null}
          </View>
          <Text weight="semibold" className="tabular-nums">
            {value}
          </Text>
        </View>
      ))}
      <Divider />
      <View accessible className={LINE_CLASSES}>
        <Text weight="semibold" className="shrink">
          {result.label}
        </Text>
        <Text variant="title" tone="primary" className="shrink tabular-nums">
          {result.value}
        </Text>
      </View>
    </View>
  );
}
