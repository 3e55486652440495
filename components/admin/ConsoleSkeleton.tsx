import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, RowGroupSkeleton, Skeleton } from '../common';

function QueueTileSkeleton(): ReactNode {
  return (
    <Card className="flex-1 gap-3 p-3">
      <Skeleton className="h-10 w-10 rounded-input" />
      <Skeleton className="h-7 w-8 rounded-tag" />
      <Skeleton className="h-7 w-4/5 rounded-tag" />
    </Card>
  );
}

export function ConsoleSkeleton(): ReactNode {
  return (
    <View className="gap-3">
      <Skeleton className="h-5 w-20 rounded-full" />
      <View className="flex-row gap-2">
        <QueueTileSkeleton />
        <QueueTileSkeleton />
        <QueueTileSkeleton />
      </View>
      <Skeleton className="mt-3 h-5 w-32 rounded-full" />
      <RowGroupSkeleton rowCount={2} className="" />
    </View>
  );
}
