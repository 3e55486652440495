import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, IconButton, Touchable } from '../../common';

interface OrderButtonsProps {
  /** Names the item for screen readers. */
  title: string;
  index: number;
  itemCount: number;
  disabled?: boolean;
  onMove: (toIndex: number) => void;
}

export function OrderButtons({
  title,
  index,
  itemCount,
  disabled = false,
  onMove,
}: OrderButtonsProps): ReactNode {
  return (
    <View className="flex-row items-center">
      {index > 1 && (
        <Touchable
          aria-label={`Move ${title} to the top`}
          disabled={disabled}
          onPress={() => onMove(0)}
          className="min-h-11 justify-center px-3">
          <AppText variant="label" color={disabled ? 'muted' : 'primary'}>
            To top
          </AppText>
        </Touchable>
      )}
      <IconButton
        variant="plain"
        color="primary"
        icon="arrow-up"
        label={`Move ${title} up`}
        disabled={disabled || index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        variant="plain"
        color="primary"
        icon="arrow-down"
        label={`Move ${title} down`}
        disabled={disabled || index === itemCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </View>
  );
}
