import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { RowGroup } from './RowGroup';
import { Skeleton } from './Skeleton';

const SCREEN_PADDING = 'px-gutter pt-1';

interface RowSkeletonProps {
  /** What a loaded row starts with. */
  leading: 'photo' | 'icon' | 'none';
}

function RowSkeleton({ leading }: RowSkeletonProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3 py-3">
      {leading === 'photo' && <Skeleton className="h-16 w-16 rounded-input" />}
      {leading === 'icon' && <Skeleton className="h-10 w-10 rounded-input" />}
      <View className="flex-1 gap-2.5">
        <Skeleton className="h-4 w-4/5 rounded-full" />
        <Skeleton className="h-3 w-1/2 rounded-full" />
        {leading === 'none' && <Skeleton className="mt-2 h-6 w-20 rounded-full" />}
      </View>
    </View>
  );
}

interface ListSkeletonProps extends Partial<RowSkeletonProps> {
  rowCount?: number;
  /** Sets the padding. The default suits a list that fills the screen. */
  className?: string;
}

/** The loading state of a list that has a card for each item. */
export function ListSkeleton({
  leading = 'photo',
  rowCount = 5,
  className = SCREEN_PADDING,
}: ListSkeletonProps): ReactNode {
  return (
    <View className={`gap-3 ${className}`}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} className="px-3">
          <RowSkeleton leading={leading} />
        </Card>
      ))}
    </View>
  );
}

/** The loading state of a `RowGroup`. */
export function RowGroupSkeleton({
  leading = 'icon',
  rowCount = 5,
  className = SCREEN_PADDING,
}: ListSkeletonProps): ReactNode {
  return (
    <View className={className}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <RowSkeleton key={index} leading={leading} />
        ))}
      </RowGroup>
    </View>
  );
}
