import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowGroupSkeleton } from '../common';
import { VisitListSkeleton } from './VisitListSkeleton';

export function VisitDetailSkeleton(): ReactNode {
  return (
    <View className="gap-4">
      <VisitListSkeleton cardCount={1} />
      <RowGroupSkeleton rowCount={2} />
    </View>
  );
}
