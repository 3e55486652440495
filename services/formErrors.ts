import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { showToast } from '../utils/toast';
import { ApiError } from './errors';

/** The `meta` of a mutation whose form passes its errors to `showFieldErrors`. */
export const FORM_MUTATION_META = { handledErrorCodes: ['validation_failed'] };

/**
 * Shows each message of a 422 response below its field, or as a toast if `form` has no such field.
 * Focuses the first refused field in the order of `defaultValues`, which scrolls it into view.
 */
export function showFieldErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'getFieldState' | 'setError' | 'setFocus'>,
  error: unknown
): void {
  if (!(error instanceof ApiError)) return;

  for (const [fieldPath, message] of Object.entries(error.fieldErrors)) {
    const [fieldName = fieldPath] = fieldPath.split('.');
    if (fieldName in form.getValues()) form.setError(fieldName as FieldPath<Values>, { message });
    else showToast('error', message);
  }

  const fieldNames = Object.keys(form.getValues()) as FieldPath<Values>[];
  const firstRefusedName = fieldNames.find((name) => form.getFieldState(name).invalid);
  if (firstRefusedName) form.setFocus(firstRefusedName);
}
