import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Clause } from '../../types/api';
import { AppText } from '../common';

interface ClauseListProps {
  clauses: Clause[];
}

export function ClauseList({ clauses }: ClauseListProps): ReactNode {
  return (
    <View className="gap-3">
      {clauses.map(({ title, text }, index) => (
        <View key={title} accessible className="flex-row gap-1.5">
          <AppText
            variant="label"
            weight="extrabold"
            color="textSecondary"
            className="min-w-[18px]">
            {index + 1}
          </AppText>
          <AppText variant="label" weight="semibold" color="textSecondary" className="flex-1">
            <AppText variant="label" weight="extrabold">{`${title}. `}</AppText>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}
