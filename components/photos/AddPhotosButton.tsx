import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAppearance } from '../../contexts/AppearanceContext';
import { AppText, Icon, Touchable } from '../common';

interface AddPhotosButtonProps {
  isBusy: boolean;
  onPress: () => void;
}

export function AddPhotosButton({ isBusy, onPress }: AddPhotosButtonProps): ReactNode {
  const { colors } = useAppearance();

  return (
    <Touchable
      aria-label="Add photos"
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      className="flex-1 items-center justify-center overflow-hidden rounded-card border border-dashed border-primary bg-info-container px-1">
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon name="camera-outline" size={26} color="primary" />
      )}
      <AppText weight="extrabold" color="primary" numberOfLines={1} adjustsFontSizeToFit>
        {isBusy ? 'Adding…' : 'Add photos'}
      </AppText>
      <AppText
        variant="micro"
        weight="semibold"
        color="textSecondary"
        numberOfLines={2}
        className="text-center">
        Library or camera
      </AppText>
    </Touchable>
  );
}
