import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { mergeClasses } from '@/lib/class-names';

export function Card({ className, ...props }: ViewProps): ReactNode {
  return (
    <View
      className={mergeClasses('border-border bg-card rounded-xl border p-4', className)}
      {...props}
    />
  );
}

export function Divider(): ReactNode {
  return <View className="h-px bg-border" />;
}

/** A card of rows with a divider between each pair. */
export function ListCard({ className, children, ...props }: ViewProps): ReactNode {
  return (
    <Card className={mergeClasses('px-3.5 py-0', className)} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

type CardSegmentProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row of a `ListCard`, for virtualised lists whose rows have no common parent. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  return (
    <View
      className={mergeClasses(
        'border-border bg-card border-r border-l px-3.5',
        isFirst && 'rounded-t-xl border-t',
        isLast && 'rounded-b-xl border-b'
      )}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
