import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { CardSegment } from '@/components/ui/card';
import { SectionHeader } from '@/components/ui/section';

import { ScreenList } from './screen-list';

export type ListSection<Value> = { title: string; records: readonly Value[] };

type Row<Value> =
  | { type: 'header'; key: string; title: string }
  | { type: 'record'; key: string; record: Value; isFirst: boolean; isLast: boolean };

function listRows<Value extends { key: string }>({
  title,
  records,
}: ListSection<Value>): Row<Value>[] {
  if (records.length === 0) return [];
  const recordRows = records.map((record, index): Row<Value> => ({
    type: 'record',
    key: record.key,
    record,
    isFirst: index === 0,
    isLast: index === records.length - 1,
  }));
  return [{ type: 'header', key: `header/${title}`, title }, ...recordRows];
}

type ScreenSectionListProps<Value> = {
  /** An empty section is omitted. */
  sections: readonly ListSection<Value>[];
  renderRecord: (record: Value) => ReactNode;
  header: ReactElement;
  footer?: ReactElement;
};

/** A `ScreenList` that shows each section as a titled card of rows. */
export function ScreenSectionList<Value extends { key: string }>({
  sections,
  renderRecord,
  header,
  footer,
}: ScreenSectionListProps<Value>): ReactNode {
  return (
    <ScreenList
      data={sections.flatMap(listRows)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      renderItem={({ item: row }) =>
        row.type === 'header' ? (
          <View className="pt-3">
            <SectionHeader title={row.title} />
          </View>
        ) : (
          <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
            {renderRecord(row.record)}
          </CardSegment>
        )
      }
    />
  );
}
