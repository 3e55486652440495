import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { FIRST_STEP, PHOTOS_STEP } from '../constants/listingWizard';
import { useListingDrafts } from '../contexts/ListingDraftsContext';
import type { PublishResult } from '../services/drafts/DraftSync';
import { getNextStep, isSubmitted } from '../services/drafts/draftState';
import type { ListingStep } from '../types/api';
import { playSuccessHaptic } from '../utils/haptics';
import { findInvalidPart, findInvalidStep, getDraftErrors } from '../utils/listingValidation';
import { showToast } from '../utils/toast';
import type { WizardForm } from './useWizardForm';

export interface WizardFlow {
  step: ListingStep;
  openStep: (step: ListingStep) => void;
  openPreviousStep: () => void;
  /** Stays on an invalid step and shows its errors. */
  openNextStep: () => void;
  showStepErrors: (step: ListingStep) => void;
  publishListing: (options?: { allowsReverification: boolean }) => void;
  isPublishing: boolean;
  publishResult: PublishResult | undefined;
  clearPublishResult: () => void;
}

export function useWizardFlow(form: WizardForm, initialStep: ListingStep | undefined): WizardFlow {
  const { draft } = form;
  const { store, sync } = useListingDrafts();
  const [step, setStep] = useState<ListingStep>(
    () => initialStep ?? (isSubmitted(draft) ? FIRST_STEP : getNextStep(draft))
  );

  function openStep(newStep: ListingStep): void {
    Keyboard.dismiss();
    setStep(newStep);
    void sync.syncDraft(draft.id);
  }

  function showStepErrors(invalidStep: ListingStep): void {
    setStep(invalidStep);
    form.revealErrors(invalidStep);
  }

  /** Reads the store, because the sync has changed the draft since this render. */
  function showSyncErrors(): void {
    const latestDraft = store.findDraft(draft.id) ?? draft;
    const invalidStep = findInvalidStep(getDraftErrors(latestDraft));
    if (invalidStep) {
      showStepErrors(invalidStep);
    } else if (latestDraft.photos.some(({ uploadError }) => uploadError)) {
      setStep(PHOTOS_STEP);
      showToast('error', 'Some photos did not upload. Try again, or remove them.');
    }
  }

  const publication = useMutation({
    mutationFn: (allowsReverification: boolean) =>
      sync.publishDraft(draft.id, allowsReverification),
    onSuccess({ outcome }) {
      if (outcome === 'saved') playSuccessHaptic();
      if (outcome === 'blocked') showSyncErrors();
    },
  });

  return {
    step,
    openStep,
    showStepErrors,
    openPreviousStep: () => openStep((step - 1) as ListingStep),
    openNextStep() {
      if (findInvalidPart(form.errors, step)) showStepErrors(step);
      else openStep((step + 1) as ListingStep);
    },
    publishListing({ allowsReverification } = { allowsReverification: false }) {
      Keyboard.dismiss();
      const invalidStep = findInvalidStep(form.errors);
      if (invalidStep) showStepErrors(invalidStep);
      else publication.mutate(allowsReverification);
    },
    isPublishing: publication.isPending,
    publishResult: publication.data,
    clearPublishResult: publication.reset,
  };
}
