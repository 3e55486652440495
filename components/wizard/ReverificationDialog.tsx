import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LISTING_PART_LABELS } from '../../constants/listingWizard';
import type { WizardFlow } from '../../hooks/useWizardFlow';
import { getReverifiedEdits } from '../../services/drafts/draftState';
import type { ListingDraft } from '../../types/listingDrafts';
import { ConfirmDialog, StatusBadge } from '../common';

interface ReverificationDialogProps {
  draft: ListingDraft;
  flow: WizardFlow;
}

export function ReverificationDialog({ draft, flow }: ReverificationDialogProps): ReactNode {
  const editLabels = new Set(getReverifiedEdits(draft).map((part) => LISTING_PART_LABELS[part]));

  return (
    <ConfirmDialog
      isOpen={flow.publishResult?.outcome === 'needsConsent'}
      title="Send for verification again?"
      message="Tenants cannot find or book this home until we have checked these changes:"
      confirmButton={{
        label: 'Save and send',
        requiresConnection: true,
        onPress: () => flow.publishListing({ allowsReverification: true }),
      }}
      cancelLabel="Keep editing"
      onCancel={flow.clearPublishResult}>
      <View className="mt-1 flex-row flex-wrap gap-1.5">
        {[...editLabels].map((label) => (
          <StatusBadge key={label} label={label} tone="warning" />
        ))}
      </View>
    </ConfirmDialog>
  );
}
