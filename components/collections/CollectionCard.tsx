import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHomeNavigation } from '../../hooks/useHomeNavigation';
import type { Collection } from '../../types/api';
import { formatQuantity } from '../../utils/text';
import { AppText, Card, RemoteImage } from '../common';

const SIZES = {
  small: { photoClassName: 'h-[92px]', textClassName: 'px-3 py-2', titleVariant: 'label' },
  large: { photoClassName: 'h-40', textClassName: 'px-4 py-3', titleVariant: 'subheading' },
} as const;

interface CollectionCardProps {
  collection: Collection;
  size: keyof typeof SIZES;
}

export function CollectionCard({ collection, size }: CollectionCardProps): ReactNode {
  const navigation = useHomeNavigation();
  const { photoClassName, textClassName, titleVariant } = SIZES[size];

  return (
    <Card
      onPress={() => navigation.navigate('CollectionHomes', { collectionId: collection.id })}
      className="p-0">
      <RemoteImage image={collection.cover} className={`rounded-t-card ${photoClassName}`} />
      <View className={textClassName}>
        <AppText variant={titleVariant} weight="extrabold" numberOfLines={size === 'small' ? 1 : 2}>
          {collection.title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatQuantity(collection.homeCount, 'home')}
        </AppText>
      </View>
    </Card>
  );
}
