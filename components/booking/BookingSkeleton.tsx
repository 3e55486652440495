import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, DetailRowsSkeleton, ListSkeleton, Skeleton } from '../common';

/** A home's card above a card of amounts. */
export function BookingSkeleton(): ReactNode {
  return (
    <View className="gap-5 px-gutter pt-1">
      <ListSkeleton rowCount={1} className="" />
      <Skeleton className="h-5 w-40 rounded-full" />
      <Card>
        <DetailRowsSkeleton />
      </Card>
    </View>
  );
}
