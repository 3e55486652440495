import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { LAST_STEP } from '../../constants/listingWizard';
import { useConnectivity } from '../../hooks/useConnectivity';
import type { WizardFlow } from '../../hooks/useWizardFlow';
import { hasUnsyncedInput, isSubmitted } from '../../services/drafts/draftState';
import { planSyncOperation } from '../../services/drafts/syncPlan';
import type { ListingDraft } from '../../types/listingDrafts';
import { Button, StatusBadge } from '../common';

/** Below this width the full label would truncate the step's name beside it. */
const FULL_LABEL_MIN_WIDTH = 390;

interface SaveStatusProps {
  draft: ListingDraft;
  flow: WizardFlow;
}

/** A badge for a draft, which saves itself, or the Save button of a submitted listing. */
export function SaveStatus({ draft, flow }: SaveStatusProps): ReactNode {
  const { isOffline } = useConnectivity();
  const { width, fontScale } = useWindowDimensions();

  if (isSubmitted(draft)) {
    if (!hasUnsyncedInput(draft) || flow.step === LAST_STEP) return null;
    return (
      <Button
        variant="neutral"
        size="small"
        label={draft.serverListing?.canSubmit ? 'Submit' : 'Save'}
        requiresConnection
        isLoading={flow.isPublishing}
        onPress={flow.publishListing}
      />
    );
  }
  if (!draft.serverListing && !hasUnsyncedInput(draft)) return null;

  const isOnServer = draft.serverListing !== null && !planSyncOperation(draft);
  return (
    <StatusBadge
      variant="surface"
      tone="success"
      icon={isOnServer && !isOffline ? 'cloud-done' : 'phone-portrait-outline'}
      label={width / fontScale < FULL_LABEL_MIN_WIDTH ? 'Saved' : 'Draft saved'}
    />
  );
}
