import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { LAST_STEP } from '../../constants/listingWizard';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { LocalDraft } from '../../hooks/useLocalDrafts';
import { Notice, RemoteImage } from '../common';
import { DiscardDraftDialog } from './DiscardDraftDialog';
import { ListingRowCard } from './ListingRowCard';

interface LocalDraftListProps {
  drafts: LocalDraft[];
}

/** Drafts as the phone has them, which open with no connection. */
export function LocalDraftList({ drafts }: LocalDraftListProps): ReactNode {
  const navigation = useAppNavigation();
  const [idToDiscard, setIdToDiscard] = useState<string | null>(null);
  if (drafts.length === 0) return null;

  return (
    <View className="gap-3 pb-3">
      {drafts.map(({ id, title, coverUri, nextStep, isOnServer }) => (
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
          subtitle={`Continue from step ${nextStep} of ${LAST_STEP}`}
          onPress={() => navigation.navigate('ListingWizard', { propertyId: id })}>
          {!isOnServer && (
            <Notice
              tone="muted"
              message="Not saved to your account yet."
              action={{ label: 'Delete', onPress: () => setIdToDiscard(id) }}
            />
          )}
        </ListingRowCard>
      ))}
      <DiscardDraftDialog propertyId={idToDiscard} onClose={() => setIdToDiscard(null)} />
    </View>
  );
}
