import { useState, type Ref } from 'react';
import type { TextInput } from 'react-native';
import { LISTING_PART_LABELS } from '../constants/listingWizard';
import { useCity } from '../contexts/CityContext';
import { useListingDrafts } from '../contexts/ListingDraftsContext';
import { setDraftValues } from '../services/drafts/draftEdits';
import type { City, ListingStep } from '../types/api';
import type {
  ListingDraft,
  ListingErrors,
  ListingFormValues,
  ListingPart,
  TextFieldName,
} from '../types/listingDrafts';
import { findInvalidPart, getDraftErrors, getStepParts } from '../utils/listingValidation';
import { useCities } from './useCities';

interface FrameProps {
  label: string;
  error: string | undefined;
}

interface InputProps extends FrameProps {
  ref: Ref<TextInput>;
  value: string;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

export interface WizardForm {
  draft: ListingDraft;
  values: ListingFormValues;
  cities: City[];
  city: City | undefined;
  /** Every error, including those that no field shows yet. */
  errors: ListingErrors;
  editDraft: (edit: (draft: ListingDraft) => ListingDraft) => void;
  setValues: (values: Partial<ListingFormValues>) => void;
  getFrameProps: (part: ListingPart) => FrameProps;
  getInputProps: (name: TextFieldName) => InputProps;
  /** Shows the errors of `step`, and focuses its first invalid field if that is a text field. */
  revealErrors: (step: ListingStep) => void;
}

/**
 * The stored draft is the form's state, because the sync also writes to it. A field shows its error
 * once the user has left it with some text, or has tried to leave its step.
 */
export function useWizardForm(draft: ListingDraft): WizardForm {
  const { sync } = useListingDrafts();
  const { city: currentCity } = useCity();
  // Offline with no cached list, the stored current city is the only choice.
  const cities = useCities().data ?? (currentCity ? [currentCity] : []);
  const [revealedParts, setRevealedParts] = useState<ReadonlySet<ListingPart>>(new Set());
  const [inputs] = useState(() => new Map<ListingPart, TextInput | null>());
  const { values } = draft;
  const errors = getDraftErrors(draft, cities);

  function revealParts(parts: ListingPart[]): void {
    setRevealedParts((previousParts) => new Set([...previousParts, ...parts]));
  }

  function setValues(newValues: Partial<ListingFormValues>): void {
    sync.editDraft(draft.id, (current) => setDraftValues(current, newValues));
  }

  function getFrameProps(part: ListingPart): FrameProps {
    const error = revealedParts.has(part) ? errors[part] : draft.serverErrors[part];
    return { label: LISTING_PART_LABELS[part], error };
  }

  return {
    draft,
    values,
    cities,
    city: cities.find(({ id }) => id === values.cityId),
    errors,
    editDraft: (edit) => sync.editDraft(draft.id, edit),
    setValues,
    getFrameProps,
    getInputProps: (name) => ({
      ...getFrameProps(name),
      ref: (input) => void inputs.set(name, input),
      value: values[name],
      onChangeText: (text) => setValues({ [name]: text }),
      onBlur: () => revealParts(values[name] === '' ? [] : [name]),
    }),
    revealErrors(step) {
      revealParts(getStepParts(step));
      const invalidPart = findInvalidPart(errors, step);
      if (invalidPart) inputs.get(invalidPart)?.focus();
    },
  };
}
