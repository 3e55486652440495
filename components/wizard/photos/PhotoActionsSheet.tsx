import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import type { WizardForm } from '../../../hooks/useWizardForm';
import { moveDraftPhoto, removeDraftPhoto } from '../../../services/drafts/draftEdits';
import { MenuRow, Sheet } from '../../common';

interface PhotoActionsSheetProps {
  form: WizardForm;
  index: number;
  isOpen: boolean;
  onClose: () => void;
}

/** Reorders a photo without a drag, for screen readers and switch access too. */
export function PhotoActionsSheet({
  form,
  index,
  isOpen,
  onClose,
}: PhotoActionsSheetProps): ReactNode {
  const { photos } = form.draft;
  const photo = photos[index];

  function movePhoto(toIndex: number): void {
    if (photo) form.editDraft((draft) => moveDraftPhoto(draft, photo.id, toIndex));
    AccessibilityInfo.announceForAccessibility(`Moved to position ${toIndex + 1}`);
    onClose();
  }

  function removePhoto(): void {
    if (photo) form.editDraft((draft) => removeDraftPhoto(draft, photo.id));
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={index === 0 ? 'Cover photo' : `Photo ${index + 1}`}>
      <View>
        {index > 0 && (
          <MenuRow
            variant="action"
            icon="star-outline"
            label="Make it the cover"
            onPress={() => movePhoto(0)}
          />
        )}
        {index > 1 && (
          <MenuRow
            variant="action"
            icon="arrow-back"
            label={`Move to position ${index}`}
            onPress={() => movePhoto(index - 1)}
          />
        )}
        {index < photos.length - 1 && (
          <MenuRow
            variant="action"
            icon="arrow-forward"
            label={`Move to position ${index + 2}`}
            onPress={() => movePhoto(index + 1)}
          />
        )}
        <MenuRow variant="destructive" icon="trash-outline" label="Remove" onPress={removePhoto} />
      </View>
    </Sheet>
  );
}
