import type { ReactNode } from 'react';
import { FIRST_STEP, LAST_STEP, WIZARD_STEPS } from '../../constants/listingWizard';
import type { WizardFlow } from '../../hooks/useWizardFlow';
import type { ListingStep } from '../../types/api';
import type { ListingDraft } from '../../types/listingDrafts';
import { ActionBar, Button } from '../common';

interface WizardActionBarProps {
  draft: ListingDraft;
  flow: WizardFlow;
}

export function WizardActionBar({ draft, flow }: WizardActionBarProps): ReactNode {
  const isLastStep = flow.step === LAST_STEP;
  const needsSubmission = draft.serverListing?.canSubmit ?? true;
  const offlineMessage = `Reconnect to ${needsSubmission ? 'submit' : 'save'}. Nothing is lost.`;

  return (
    <ActionBar offlineMessage={isLastStep ? offlineMessage : undefined}>
      {flow.step !== FIRST_STEP && (
        <Button
          variant="neutral"
          label="Back"
          disabled={flow.isPublishing}
          onPress={flow.openPreviousStep}
          className="min-w-20"
        />
      )}
      {isLastStep ? (
        <Button
          label={needsSubmission ? 'Submit for verification' : 'Save changes'}
          requiresConnection
          isLoading={flow.isPublishing}
          onPress={flow.publishListing}
          className="flex-1"
        />
      ) : (
        <Button
          label={`Next: ${WIZARD_STEPS[(flow.step + 1) as ListingStep].name.toLowerCase()}`}
          disabled={flow.isPublishing}
          onPress={flow.openNextStep}
          className="flex-1"
        />
      )}
    </ActionBar>
  );
}
