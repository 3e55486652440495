import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListSkeleton, Skeleton } from '../common';

/** A large card above a list, which is the shape of every payment screen. */
export function PaymentsSkeleton(): ReactNode {
  return (
    <View className="gap-5 px-gutter pt-1">
      <Skeleton className="h-40 rounded-sheet" />
      <ListSkeleton rowCount={4} className="" />
    </View>
  );
}
