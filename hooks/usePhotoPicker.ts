import { openSettings } from 'expo-linking';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  pickPhotos,
  recoverPickedPhotos,
  shrinkPhoto,
  type PhotoSource,
  type PickedPhoto,
} from '../services/photoPicker';
import { showToast } from '../utils/toast';

interface PhotoPickerOptions {
  photoCount: number;
  maxPhotoCount: number;
  /** Called for each photo in turn, with the URI of a shrunk JPEG in the cache directory. */
  onPhoto: (uri: string) => Promise<void> | void;
}

export interface PhotoPicker {
  /** Opens `PhotoSourceSheet`, or says that there is no room for another photo. */
  openSheet: () => void;
  closeSheet: () => void;
  isSheetOpen: boolean;
  pickFromSource: (source: PhotoSource) => Promise<void>;
  /** True while picked photos are being shrunk. */
  isPreparing: boolean;
}

/** Adds photos from the library or the camera. Render a `PhotoSourceSheet` with the result. */
export function usePhotoPicker({
  photoCount,
  maxPhotoCount,
  onPhoto,
}: PhotoPickerOptions): PhotoPicker {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isPreparing, setIsPreparing] = useState(false);
  const remainingCount = Math.max(0, maxPhotoCount - photoCount);

  function showLimit(): void {
    showToast('error', `Maximum ${maxPhotoCount} photos`);
  }

  async function addPhotos(photos: PickedPhoto[]): Promise<void> {
    if (photos.length === 0) return;
    setIsPreparing(true);
    for (const photo of photos.slice(0, remainingCount)) {
      try {
        await onPhoto(await shrinkPhoto(photo));
      } catch {
        showToast(
          'error',
          'We could not add a photo. It may be damaged, or your storage may be full.'
        );
      }
    }
    setIsPreparing(false);
    if (photos.length > remainingCount) showLimit();
  }

  async function pickFromSource(source: PhotoSource): Promise<void> {
    setIsSheetOpen(false);
    const result = await pickPhotos(source, remainingCount).catch(() => 'failed' as const);
    if (result === 'denied') {
      showToast('error', 'The camera is off for Chaabi.', {
        label: 'Settings',
        onPress: openSettings,
      });
    } else if (result === 'failed') {
      showToast('error', `We could not get photos from your ${source}. Try again.`);
    } else {
      await addPhotos(result);
    }
  }

  const addRecoveredPhotos = useEffectEvent(addPhotos);
  useEffect(() => {
    void recoverPickedPhotos().then((photos) => addRecoveredPhotos(photos));
  }, []);

  return {
    openSheet: () => (remainingCount === 0 ? showLimit() : setIsSheetOpen(true)),
    closeSheet: () => setIsSheetOpen(false),
    isSheetOpen,
    pickFromSource,
    isPreparing,
  };
}
