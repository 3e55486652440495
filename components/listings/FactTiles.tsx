import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ListingFact } from '../../utils/listingFacts';
import { AppText, Icon } from '../common';

interface FactTilesProps {
  facts: ListingFact[];
}

export function FactTiles({ facts }: FactTilesProps): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {facts.map(({ icon, value, label }) => (
        <View
          key={label}
          accessible
          className="grow flex-row items-center gap-1.5 rounded-card bg-surface-muted py-2.5 pl-2.5 pr-1.5">
          <Icon name={icon} size={19} color="primary" />
          <View>
            <AppText variant="label" weight="extrabold">
              {value}
            </AppText>
            <AppText variant="micro" weight="semibold" color="textSecondary">
              {label}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}
