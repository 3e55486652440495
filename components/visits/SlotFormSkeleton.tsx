import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton } from '../common';

function SkeletonRow({ count, className }: { count: number; className: string }): ReactNode {
  return (
    <View className="flex-row gap-2">
      {Array.from({ length: count }, (_, index) => (
        <Skeleton key={index} className={`flex-1 rounded-card ${className}`} />
      ))}
    </View>
  );
}

export function SlotFormSkeleton(): ReactNode {
  return (
    <View className="gap-4 px-gutter pt-1">
      <Skeleton className="h-[72px] rounded-card" />
      <Skeleton className="h-5 w-28 rounded-full" />
      <SkeletonRow count={5} className="h-20" />
      <Skeleton className="h-5 w-28 rounded-full" />
      <SkeletonRow count={3} className="h-11" />
      <SkeletonRow count={3} className="h-11" />
    </View>
  );
}
