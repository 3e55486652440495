import type { ReactNode } from 'react';
import { useSession } from '../../contexts/SessionContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConnectivity } from '../../hooks/useConnectivity';
import { useIsHomeSaved, useSetHomeSaved } from '../../hooks/useSavedHomes';
import type { ListingSummary } from '../../types/api';
import { playSelectionHaptic } from '../../utils/haptics';
import { showToast } from '../../utils/toast';
import { IconButton } from '../common';

interface SaveButtonProps {
  listing: Pick<ListingSummary, 'id'>;
  variant?: 'surface' | 'plain';
  /** For a list that a removed home disappears from. */
  offersUndo?: boolean;
}

export function SaveButton({
  listing: { id: propertyId },
  variant = 'surface',
  offersUndo = false,
}: SaveButtonProps): ReactNode {
  const navigation = useAppNavigation();
  const { user } = useSession();
  const { isOffline } = useConnectivity();
  const isSaved = useIsHomeSaved(propertyId);
  const setHomeSaved = useSetHomeSaved();

  function toggleSaved(): void {
    playSelectionHaptic();
    setHomeSaved({ propertyId, isSaved: !isSaved });
    if (isSaved && offersUndo) {
      const onPress = (): void => setHomeSaved({ propertyId, isSaved: true });
      showToast('success', 'Removed from your saved homes.', { label: 'Undo', onPress });
    }
  }

  function handlePress(): void {
    if (isOffline) showToast('error', 'Reconnect to change your saved homes.');
    else if (user) toggleSaved();
    else navigation.navigate('SignIn', { propertyIdToSave: propertyId });
  }

  return (
    <IconButton
      variant={variant}
      icon={isSaved ? 'heart' : 'heart-outline'}
      color={isSaved ? 'danger' : undefined}
      label={isSaved ? 'Remove from saved' : 'Save this home'}
      onPress={handlePress}
    />
  );
}
