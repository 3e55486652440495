import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AMENITIES } from '../../constants/listings';
import type { Amenity } from '../../types/api';
import { AppText, Icon, Section, TextLink } from '../common';

const COLLAPSED_COUNT = 6;

interface AmenitiesSectionProps {
  amenities: Amenity[];
}

export function AmenitiesSection({ amenities }: AmenitiesSectionProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleAmenities = isExpanded ? amenities : amenities.slice(0, COLLAPSED_COUNT);

  return (
    <Section
      title="Amenities"
      trailing={
        amenities.length > COLLAPSED_COUNT && (
          <TextLink
            label={isExpanded ? 'Show fewer' : `All ${amenities.length}`}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )
      }>
      <View className="flex-row flex-wrap gap-2">
        {visibleAmenities.map((amenity) => (
          <View
            key={amenity}
            className="min-h-[38px] flex-row items-center gap-1.5 rounded-full border border-border px-3.5">
            <Icon name={AMENITIES[amenity].icon} size={16} />
            <AppText variant="label">{AMENITIES[amenity].label}</AppText>
          </View>
        ))}
      </View>
    </Section>
  );
}
