import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { LISTING_LIMITS } from '../../../constants/listingWizard';
import { useAdapters } from '../../../contexts/AdaptersContext';
import { usePhotoPicker } from '../../../hooks/usePhotoPicker';
import type { WizardForm } from '../../../hooks/useWizardForm';
import { addDraftPhoto } from '../../../services/drafts/draftEdits';
import { createDraftPhoto } from '../../../services/drafts/draftState';
import { formatQuantity } from '../../../utils/text';
import { Notice } from '../../common';
import { AddPhotosButton } from '../../photos/AddPhotosButton';
import { PhotoSourceSheet } from '../../photos/PhotoSourceSheet';
import { PhotoActionsSheet } from '../photos/PhotoActionsSheet';
import { PhotoGrid } from '../photos/PhotoGrid';
import { StepHeading } from './StepHeading';

interface PhotosStepProps {
  form: WizardForm;
}

function describeUploadError({ draft, errors }: WizardForm): string | undefined {
  const failedCount = draft.photos.filter((photo) => photo.uploadError).length;
  if (errors.photos || failedCount === 0) return errors.photos;
  return `${formatQuantity(failedCount, 'photo')} did not upload. Tap Retry.`;
}

export function PhotosStep({ form }: PhotosStepProps): ReactNode {
  const { photoFiles } = useAdapters();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [areActionsOpen, setAreActionsOpen] = useState(false);
  const photoCount = form.draft.photos.length;
  const { maxPhotoCount } = LISTING_LIMITS;
  // A failed upload is shown at once. The lack of photos is shown only when the owner moves on.
  const error = photoCount > 0 ? describeUploadError(form) : form.getFrameProps('photos').error;

  const picker = usePhotoPicker({
    photoCount,
    maxPhotoCount,
    async onPhoto(cacheUri) {
      const id = randomUUID();
      const photo = createDraftPhoto(id, await photoFiles.saveFile(id, cacheUri));
      form.editDraft((draft) => addDraftPhoto(draft, photo));
    },
  });

  function openActions(index: number): void {
    setSelectedIndex(index);
    setAreActionsOpen(true);
  }

  return (
    <>
      <StepHeading
        title="Show off your home"
        subtitle={
          photoCount > 1
            ? 'Hold and drag to reorder. The first is the cover.'
            : 'The first photo is the cover.'
        }
        counter={`${photoCount} of ${maxPhotoCount}`}
      />
      {error !== undefined && <Notice isAlert tone="danger" icon="alert-circle" message={error} />}
      <PhotoGrid
        form={form}
        onSelect={openActions}
        addButton={<AddPhotosButton isBusy={picker.isPreparing} onPress={picker.openSheet} />}
      />
      <Notice
        icon="sunny-outline"
        message="Shoot in daylight, and include every room, the kitchen and the bathroom."
      />
      <PhotoSourceSheet picker={picker} />
      <PhotoActionsSheet
        form={form}
        index={selectedIndex}
        isOpen={areActionsOpen}
        onClose={() => setAreActionsOpen(false)}
      />
    </>
  );
}
