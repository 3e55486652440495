import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, DetailRowsSkeleton, Divider, RowGroupSkeleton, Skeleton } from '../common';

export function ReceiptSkeleton(): ReactNode {
  return (
    <View className="gap-5 px-gutter pt-1">
      <Card size="large" className="gap-4 p-4">
        <View className="items-center gap-2.5 pt-2">
          <Skeleton className="h-4 w-24 rounded-full" />
          <Skeleton className="h-8 w-36 rounded-full" />
          <Skeleton className="h-6 w-20 rounded-full" />
        </View>
        <Divider />
        <DetailRowsSkeleton />
      </Card>
      <RowGroupSkeleton rowCount={2} className="" />
    </View>
  );
}
