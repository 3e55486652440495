import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDraftStoreState, useListingDrafts } from '../../../contexts/ListingDraftsContext';
import type { WizardForm } from '../../../hooks/useWizardForm';
import { setUploadError } from '../../../services/drafts/draftEdits';
import { isPhotoUploaded } from '../../../services/drafts/draftState';
import type { DraftPhoto } from '../../../types/listingDrafts';
import { AppText, Icon, Touchable } from '../../common';

interface UploadStatusProps {
  form: WizardForm;
  photo: DraftPhoto;
  /** For screen readers, such as "photo 2". */
  photoName: string;
}

/** Drawn over a photo that the server does not have yet: waiting, uploading or failed. */
export function UploadStatus({ form, photo, photoName }: UploadStatusProps): ReactNode {
  const { sync } = useListingDrafts();
  const fraction = useDraftStoreState().uploadProgress[photo.id];

  function retryUpload(): void {
    form.editDraft((draft) => setUploadError(draft, photo.id, null));
    void sync.syncDraft(form.draft.id);
  }

  if (isPhotoUploaded(form.draft, photo)) return null;

  if (photo.uploadError) {
    return (
      <Touchable
        aria-label={`Upload failed. Retry ${photoName}`}
        onPress={retryUpload}
        className="absolute inset-0 items-center justify-center rounded-card border-2 border-danger bg-scrim pt-4">
        <Icon name="refresh" size={24} color="onInverse" />
        <AppText variant="label" weight="extrabold" color="onInverse">
          Retry
        </AppText>
      </Touchable>
    );
  }

  if (fraction === undefined) {
    return (
      <View
        accessible
        role="img"
        aria-label={`Waiting to upload ${photoName}`}
        className="pointer-events-none absolute bottom-1.5 right-1.5 h-6 w-6 items-center justify-center rounded-full bg-scrim">
        <Icon name="cloud-upload-outline" size={14} color="onInverse" />
      </View>
    );
  }

  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Uploading ${photoName}`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="pointer-events-none absolute inset-0 items-center justify-center gap-1.5 rounded-card bg-scrim">
      <AppText variant="label" weight="extrabold" color="onInverse">{`${percent}%`}</AppText>
      <View className="h-1.5 w-3/5 overflow-hidden rounded-full bg-border-strong">
        <View style={{ width: `${percent}%` }} className="h-full bg-inverse-primary" />
      </View>
    </View>
  );
}
