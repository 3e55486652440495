import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Skeleton } from '../common';

interface VisitListSkeletonProps {
  cardCount?: number;
}

export function VisitListSkeleton({ cardCount = 3 }: VisitListSkeletonProps): ReactNode {
  return (
    <View className="gap-3 px-gutter pt-1">
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} size="large" className="gap-3 p-4">
          <Skeleton className="h-5 w-3/5 rounded-full" />
          <View className="flex-row items-center gap-3">
            <Skeleton className="h-20 w-24 rounded-input" />
            <View className="flex-1 gap-2.5">
              <Skeleton className="h-4 rounded-full" />
              <Skeleton className="h-3 w-3/5 rounded-full" />
            </View>
          </View>
          <Skeleton className="h-16 rounded-card" />
        </Card>
      ))}
    </View>
  );
}
