import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Skeleton } from './Skeleton';

interface ListSkeletonProps {
  rowCount?: number;
  /** Sets the padding. The default suits a list that fills the screen. */
  className?: string;
}

export function ListSkeleton({
  rowCount = 5,
  className = 'px-gutter pt-1',
}: ListSkeletonProps): ReactNode {
  return (
    <View className={`gap-3 ${className}`}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3 p-3">
          <Skeleton className="h-16 w-16 rounded-input" />
          <View className="flex-1 gap-2.5">
            <Skeleton className="h-4 w-4/5 rounded-full" />
            <Skeleton className="h-3 w-1/2 rounded-full" />
          </View>
        </Card>
      ))}
    </View>
  );
}
