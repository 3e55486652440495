import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FIRST_STEP, LAST_STEP } from '../../constants/listingWizard';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBackButton } from '../../hooks/useBackButton';
import { useWizardFlow } from '../../hooks/useWizardFlow';
import { useWizardForm } from '../../hooks/useWizardForm';
import { hasUnsyncedInput, isSubmitted } from '../../services/drafts/draftState';
import type { ListingStep } from '../../types/api';
import type { ListingDraft } from '../../types/listingDrafts';
import { findInvalidStep } from '../../utils/listingValidation';
import { Screen, ScrollContent } from '../common';
import { ConflictView } from './ConflictView';
import { ListingStatusNotice } from './ListingStatusNotice';
import { LockedListingView } from './LockedListingView';
import { PublishedView } from './PublishedView';
import { ReverificationDialog } from './ReverificationDialog';
import { SaveStatus } from './SaveStatus';
import { TenantPreview } from './TenantPreview';
import { UnsavedEditsSheet } from './UnsavedEditsSheet';
import { WizardActionBar } from './WizardActionBar';
import { WizardHeader } from './WizardHeader';
import { AddressStep } from './steps/AddressStep';
import { AmenitiesStep } from './steps/AmenitiesStep';
import { BasicsStep } from './steps/BasicsStep';
import { PhotosStep } from './steps/PhotosStep';
import { RentStep } from './steps/RentStep';
import { ReviewStep } from './steps/ReviewStep';

interface ListingWizardProps {
  draft: ListingDraft;
  initialStep: ListingStep | undefined;
}

export function ListingWizard({ draft, initialStep }: ListingWizardProps): ReactNode {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const form = useWizardForm(draft);
  const flow = useWizardFlow(form, initialStep);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const [isLeaving, setIsLeaving] = useState(false);
  const { serverListing } = draft;
  const { step, publishResult } = flow;

  function closeWizard(): void {
    if (isSubmitted(draft) && hasUnsyncedInput(draft)) setIsLeaving(true);
    else navigation.goBack();
  }

  function openPreview(): void {
    const invalidStep = findInvalidStep(form.errors);
    if (invalidStep && invalidStep !== LAST_STEP) flow.showStepErrors(invalidStep);
    else setIsPreviewOpen(true);
  }

  function renderReplacementView(): ReactNode {
    if (publishResult?.outcome === 'saved')
      return <PublishedView listing={publishResult.listing} />;
    if (serverListing?.canEdit === false) return <LockedListingView form={form} />;
    if (serverListing && draft.conflictingFields.length > 0) {
      return <ConflictView form={form} serverListing={serverListing} />;
    }
    return isPreviewOpen && <TenantPreview form={form} onClose={() => setIsPreviewOpen(false)} />;
  }

  const replacementView = renderReplacementView();
  useBackButton(
    isFocused && !replacementView,
    step === FIRST_STEP ? closeWizard : flow.openPreviousStep
  );
  if (replacementView) return replacementView;

  return (
    <Screen>
      <WizardHeader
        title={isSubmitted(draft) ? 'Edit property' : 'Add property'}
        step={step}
        onStepChange={flow.openStep}
        onClose={closeWizard}
        trailing={<SaveStatus draft={draft} flow={flow} />}
      />
      <ScrollContent key={step}>
        <View style={{ pointerEvents: flow.isPublishing ? 'none' : 'auto' }} className="gap-4 pt-4">
          <ListingStatusNotice draft={draft} />
          {step === 1 && <BasicsStep form={form} />}
          {step === 2 && <AddressStep form={form} />}
          {step === 3 && <PhotosStep form={form} />}
          {step === 4 && <RentStep form={form} />}
          {step === 5 && <AmenitiesStep form={form} />}
          {step === 6 && (
            <ReviewStep form={form} onOpenStep={flow.openStep} onPreview={openPreview} />
          )}
        </View>
      </ScrollContent>
      <WizardActionBar draft={draft} flow={flow} />
      <ReverificationDialog draft={draft} flow={flow} />
      <UnsavedEditsSheet form={form} isOpen={isLeaving} onClose={() => setIsLeaving(false)} />
    </Screen>
  );
}
