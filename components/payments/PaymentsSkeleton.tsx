import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowGroupSkeleton, Skeleton } from '../common';

/** A summary card above a list of dues. */
export function PaymentsSkeleton(): ReactNode {
  return (
    <View className="gap-5 px-gutter pt-1">
      <Skeleton className="h-40 rounded-sheet" />
      <RowGroupSkeleton className="" />
    </View>
  );
}
