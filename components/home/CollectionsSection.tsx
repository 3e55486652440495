import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCollections } from '../../hooks/useCollections';
import { useHomeNavigation } from '../../hooks/useHomeNavigation';
import { CollectionCarousel } from '../collections/CollectionCarousel';
import { Section, Skeleton, TextLink } from '../common';

interface CollectionsSectionProps {
  cityId: string;
}

/** Hidden if the city has no collection or the request fails, since Home works without it. */
export function CollectionsSection({ cityId }: CollectionsSectionProps): ReactNode {
  const navigation = useHomeNavigation();
  const { data, isLoading } = useCollections(cityId);

  if (isLoading) {
    return (
      <Section title="Collections">
        <View className="flex-row gap-3">
          <Skeleton className="h-[146px] flex-1 rounded-card" />
          <Skeleton className="h-[146px] flex-1 rounded-card" />
        </View>
      </Section>
    );
  }
  if (!data || data.items.length === 0) return null;

  return (
    <Section
      title="Collections"
      trailing={
        <TextLink
          label="See all"
          accessibilityLabel="See all collections"
          onPress={() => navigation.navigate('Collections', { cityId })}
        />
      }>
      <CollectionCarousel collections={data.items} />
    </Section>
  );
}
