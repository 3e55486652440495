import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { LocalDraft } from '../../hooks/useLocalDrafts';
import { RemoteImage } from '../common';
import { ListingRowCard } from './ListingRowCard';

interface LocalDraftListProps {
  drafts: LocalDraft[];
}

/** Drafts as the phone has them, which open with no connection. */
export function LocalDraftList({ drafts }: LocalDraftListProps): ReactNode {
  const navigation = useAppNavigation();
  if (drafts.length === 0) return null;

  return (
    <View className="gap-3 pb-3">
      {drafts.map(({ id, title, coverUri, nextStep }) => (
        <ListingRowCard
          key={id}
          photo={
            coverUri ? (
              <Image source={coverUri} style={{ flex: 1 }} />
            ) : (
              <RemoteImage image={null} className="flex-1" />
            )
          }
          badge={{ label: 'On this phone', tone: 'muted', icon: 'phone-portrait' }}
          title={title}
          subtitle={`Continue from step ${nextStep} of 6`}
          onPress={() => navigation.navigate('ListingWizard', { propertyId: id })}
        />
      ))}
    </View>
  );
}
