import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { SavedHome } from '../../types/api';
import { AppText, Card, RemoteImage } from '../common';
import { CompactListingCard } from '../listings/CompactListingCard';
import { LocalityLine } from '../listings/LocalityLine';
import { SaveButton } from './SaveButton';

interface SavedHomeCardProps {
  home: SavedHome;
}

export const SavedHomeCard = memo(function SavedHomeCard({ home }: SavedHomeCardProps): ReactNode {
  const saveButton = <SaveButton listing={home} variant="plain" offersUndo />;
  if (home.listing) return <CompactListingCard listing={home.listing} accessory={saveButton} />;

  return (
    <Card className="flex-row gap-3 p-2">
      <RemoteImage image={null} className="min-h-[88px] w-[104px] rounded-input" />
      <View className="flex-1 justify-center gap-0.5 pr-1">
        <AppText variant="micro" weight="extrabold" color="muted" className="pr-8">
          Not listed right now
        </AppText>
        <AppText weight="extrabold" numberOfLines={1}>
          {home.title}
        </AppText>
        <LocalityLine locality={home.locality} />
      </View>
      <View className="absolute right-0 top-0">{saveButton}</View>
    </Card>
  );
});
