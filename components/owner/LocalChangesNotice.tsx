import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { DraftSyncState, LocalDraft } from '../../hooks/useLocalDrafts';
import { Notice } from '../common';

const MESSAGES: Record<Exclude<DraftSyncState, 'idle'>, string> = {
  waiting: 'Some changes are only on this phone.',
  conflict: 'It was also changed on another device.',
  unpublished: 'You have changes that are not saved yet.',
};

interface LocalChangesNoticeProps {
  draft: LocalDraft;
}

export function LocalChangesNotice({ draft }: LocalChangesNoticeProps): ReactNode {
  const navigation = useAppNavigation();
  if (draft.syncState === 'idle') return null;

  return (
    <Notice
      tone="warning"
      icon="phone-portrait-outline"
      message={MESSAGES[draft.syncState]}
      action={{
        label: 'Continue',
        onPress: () => navigation.navigate('ListingWizard', { propertyId: draft.id }),
      }}
    />
  );
}
