import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, ListSkeleton, Skeleton } from '../common';

const ROW_COUNT = 5;

/** The loading state of the booking and agreement screens: a summary card above a card of rows. */
export function BookingSkeleton(): ReactNode {
  return (
    <View className="gap-5 px-gutter pt-1">
      <ListSkeleton rowCount={1} className="" />
      <Skeleton className="h-5 w-40 rounded-full" />
      <Card className="gap-6 p-4">
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <View key={index} className="flex-row justify-between">
            <Skeleton className="h-4 w-1/2 rounded-full" />
            <Skeleton className="h-4 w-16 rounded-full" />
          </View>
        ))}
      </Card>
    </View>
  );
}
