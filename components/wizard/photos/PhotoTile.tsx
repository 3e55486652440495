import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../../contexts/AppearanceContext';
import type { WizardForm } from '../../../hooks/useWizardForm';
import { removeDraftPhoto } from '../../../services/drafts/draftEdits';
import { getPhotoUri } from '../../../services/drafts/draftState';
import type { DraftPhoto } from '../../../types/listingDrafts';
import { playSelectionHaptic } from '../../../utils/haptics';
import { AppText, GradientFill, Icon, Touchable } from '../../common';
import { DRAG_DELAY_MS } from './DraggableCell';
import { UploadStatus } from './UploadStatus';

/** Shorter than the drag's delay, because the drag cancels the press when it starts. */
const LONG_PRESS_DELAY_MS = DRAG_DELAY_MS - 70;

interface PhotoTileProps {
  form: WizardForm;
  photo: DraftPhoto;
  index: number;
  isDragged: boolean;
  onPress: () => void;
}

function PositionBadge({ index }: Pick<PhotoTileProps, 'index'>): ReactNode {
  return index === 0 ? (
    <View className="absolute left-3 top-3 min-h-6 flex-row items-center gap-1 rounded-full px-2.5">
      <GradientFill gradient="action" borderRadius={999} />
      <Icon name="star" size={13} color="onAction" />
      <AppText variant="micro" weight="extrabold" color="onAction">
        Cover
      </AppText>
    </View>
  ) : (
    <View className="absolute bottom-1.5 left-1.5 min-h-6 flex-row items-center gap-1 rounded-full bg-scrim px-2">
      <Icon name="reorder-two" size={14} color="onInverse" />
      <AppText variant="micro" weight="extrabold" color="onInverse">
        {index + 1}
      </AppText>
    </View>
  );
}

export function PhotoTile({ form, photo, index, isDragged, onPress }: PhotoTileProps): ReactNode {
  const { shadows } = useAppearance();
  const photoName = `photo ${index + 1}`;
  const blurhash = form.draft.serverListing?.photos.find(({ id }) => id === photo.id)?.blurhash;

  return (
    <View
      style={{ boxShadow: isDragged ? shadows.overlay : undefined }}
      className="flex-1 rounded-card">
      <Touchable
        aria-label={index === 0 ? 'Cover photo' : `Photo ${index + 1}`}
        accessibilityHint="Shows options to move or remove it"
        onPress={onPress}
        onLongPress={playSelectionHaptic}
        delayLongPress={LONG_PRESS_DELAY_MS}
        className={`flex-1 overflow-hidden rounded-card bg-surface-muted ${isDragged ? 'border-[3px] border-surface' : ''}`}>
        <View className="pointer-events-none flex-1">
          <Image
            source={getPhotoUri(form.draft, photo)}
            placeholder={blurhash ? { blurhash } : null}
            placeholderContentFit="cover"
            style={StyleSheet.absoluteFill}
          />
          <PositionBadge index={index} />
        </View>
      </Touchable>
      <UploadStatus form={form} photo={photo} photoName={photoName} />
      <Touchable
        aria-label={`Remove ${photoName}`}
        onPress={() => form.editDraft((draft) => removeDraftPhoto(draft, photo.id))}
        className={`absolute h-11 w-11 items-end p-1.5 ${index === 0 ? 'right-1.5 top-1.5' : 'right-0 top-0'}`}>
        <View className="h-[26px] w-[26px] items-center justify-center rounded-full bg-surface">
          <Icon name="close" size={16} />
        </View>
      </Touchable>
    </View>
  );
}
