import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Skeleton } from '../common';

const CLAUSE_COUNT = 4;

function PartySkeleton(): ReactNode {
  return (
    <View className="flex-1 flex-row items-center gap-2.5">
      <Skeleton className="h-10 w-10 rounded-full" />
      <Skeleton className="h-4 flex-1 rounded-full" />
    </View>
  );
}

export function AgreementSkeleton(): ReactNode {
  return (
    <Card className="mx-gutter mt-1 gap-5 p-4">
      <View className="flex-row gap-4">
        <PartySkeleton />
        <PartySkeleton />
      </View>
      <Skeleton className="h-14 rounded-input" />
      {Array.from({ length: CLAUSE_COUNT }, (_, index) => (
        <View key={index} className="gap-2">
          <Skeleton className="h-3 rounded-full" />
          <Skeleton className="h-3 w-3/5 rounded-full" />
        </View>
      ))}
    </Card>
  );
}
