import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowGroupSkeleton } from './ListSkeleton';
import { Skeleton } from './Skeleton';

/** The loading state of a screen that has a large card above a list. */
export function SummarySkeleton(): ReactNode {
  return (
    <View className="gap-5 px-gutter pt-1">
      <Skeleton className="h-40 rounded-sheet" />
      <RowGroupSkeleton className="" />
    </View>
  );
}
