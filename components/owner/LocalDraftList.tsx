import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { LAST_STEP } from '../../constants/listingWizard';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { LocalDraft } from '../../hooks/useLocalDrafts';
import { Notice, RemoteImage } from '../common';
import { DiscardDraftDialog } from './DiscardDraftDialog';
import { ListingRowCard } from './ListingRowCard';

interface LocalDraftCardProps {
  draft: LocalDraft;
}

function LocalDraftCard({ draft }: LocalDraftCardProps): ReactNode {
  const navigation = useAppNavigation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <ListingRowCard
        photo={
          draft.coverUri ? (
            <Image source={draft.coverUri} style={{ flex: 1 }} />
          ) : (
            <RemoteImage image={null} className="flex-1" />
          )
        }
        badge={{ label: 'On this phone', tone: 'muted', icon: 'phone-portrait-outline' }}
        title={draft.title}
        subtitle={
          draft.isSubmitted
            ? 'Your changes are not saved yet'
            : `Continue from step ${draft.nextStep} of ${LAST_STEP}`
        }
        onPress={() => navigation.navigate('ListingWizard', { propertyId: draft.id })}>
        {!draft.isOnServer && (
          <Notice
            tone="muted"
            message="Not saved to your account yet."
            action={{ label: 'Delete', onPress: () => setIsDialogOpen(true) }}
          />
        )}
      </ListingRowCard>
      <DiscardDraftDialog
        propertyId={draft.id}
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}

interface LocalDraftListProps {
  drafts: LocalDraft[];
}

/** Drafts as the phone has them, which open with no connection. */
export function LocalDraftList({ drafts }: LocalDraftListProps): ReactNode {
  if (drafts.length === 0) return null;

  return (
    <View className="gap-3 pb-3">
      {drafts.map((draft) => (
        <LocalDraftCard key={draft.id} draft={draft} />
      ))}
    </View>
  );
}
