import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { VisitProperty } from '../../types/api';
import { AppText, RemoteImage } from '../common';
import { LocalityLine } from '../listings/LocalityLine';
import { MonthlyRent } from '../listings/MonthlyRent';

interface VisitPropertySummaryProps {
  property: VisitProperty;
  /** Shown in place of the rent. */
  address?: string;
}

export function VisitPropertySummary({ property, address }: VisitPropertySummaryProps): ReactNode {
  const { cover, title, locality, rentPaise } = property;

  return (
    <View className="flex-row items-center gap-3">
      <RemoteImage
        image={cover}
        className={`self-start rounded-input ${address ? 'h-16 w-16' : 'h-20 w-24'}`}
      />
      <View className="flex-1 gap-0.5">
        <AppText weight="extrabold" numberOfLines={2}>
          {title}
        </AppText>
        {address ? (
          <AppText variant="caption" color="textSecondary">
            {[address, locality].filter(Boolean).join(', ')}
          </AppText>
        ) : (
          <>
            {locality !== null && <LocalityLine locality={locality} />}
            {rentPaise !== null && <MonthlyRent rentPaise={rentPaise} variant="subheading" />}
          </>
        )}
      </View>
    </View>
  );
}
