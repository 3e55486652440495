import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Skeleton } from '../common';

export function ConversationSkeleton(): ReactNode {
  return (
    <View className="gap-6 px-gutter pt-1">
      <Card>
        <Skeleton className="h-5 w-3/5 rounded-full" />
      </Card>
      <Skeleton className="h-20 w-4/5 self-end rounded-card rounded-br" />
      <Skeleton className="h-24 w-4/5 rounded-card rounded-bl" />
    </View>
  );
}
