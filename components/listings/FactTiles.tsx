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
          className="grow flex-row items-center gap-2 rounded-card bg-surface-muted px-2.5 py-2.5">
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
