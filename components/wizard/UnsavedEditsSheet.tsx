import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { WizardForm } from '../../hooks/useWizardForm';
import { revertDraft } from '../../services/drafts/draftEdits';
import { AppText, Button, Sheet } from '../common';

interface UnsavedEditsSheetProps {
  form: WizardForm;
  isOpen: boolean;
  onClose: () => void;
}

/** Asks what to do with the unsaved edits of a submitted listing, then leaves the wizard. */
export function UnsavedEditsSheet({ form, isOpen, onClose }: UnsavedEditsSheetProps): ReactNode {
  const navigation = useAppNavigation();

  function leaveWizard(): void {
    onClose();
    navigation.goBack();
  }

  function discardEdits(): void {
    form.editDraft(revertDraft);
    leaveWizard();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Keep your changes?"
      footer={
        <>
          <Button
            variant="destructive"
            label="Discard"
            onPress={discardEdits}
            className="min-w-28"
          />
          <Button label="Keep for later" onPress={leaveWizard} className="flex-1" />
        </>
      }>
      <AppText color="textSecondary">
        They stay on this phone, and your listing stays as it is until you come back and save.
      </AppText>
    </Sheet>
  );
}
