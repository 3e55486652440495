import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton } from './Skeleton';

const ROW_COUNT = 5;

/** The loading state of the `DetailRow`s in a card. */
export function DetailRowsSkeleton(): ReactNode {
  return (
    <View className="gap-5">
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} className="flex-row justify-between">
          <Skeleton className="h-4 w-2/5 rounded-full" />
          <Skeleton className="h-4 w-20 rounded-full" />
        </View>
      ))}
    </View>
  );
}
