import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton } from './Skeleton';

interface FormSkeletonProps {
  fieldCount?: number;
}

export function FormSkeleton({ fieldCount = 4 }: FormSkeletonProps): ReactNode {
  return (
    <View className="gap-5 px-gutter pt-2">
      {Array.from({ length: fieldCount }, (_, index) => (
        <View key={index} className="gap-2">
          <Skeleton className="h-4 w-24 rounded-full" />
          <Skeleton className="h-[50px] rounded-input" />
        </View>
      ))}
    </View>
  );
}
