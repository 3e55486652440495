import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowGroupSkeleton } from './ListSkeleton';
import { Skeleton } from './Skeleton';

/** The loading state of a screen that has a cover photo above its cards. */
export function CoverSkeleton(): ReactNode {
  return (
    <View className="gap-3 px-gutter pt-1">
      <Skeleton className="h-44 rounded-sheet" />
      <Skeleton className="h-6 w-3/4 rounded-full" />
      <Skeleton className="h-16 rounded-card" />
      <RowGroupSkeleton rowCount={3} className="" />
    </View>
  );
}
