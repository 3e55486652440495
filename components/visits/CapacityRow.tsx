import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { TEXT_STYLES } from '../../constants/theme';
import { useAppearance } from '../../contexts/AppearanceContext';
import { formatTimeOfDay } from '../../utils/dates';
import { formatQuantity } from '../../utils/text';
import { AppText, IconButton } from '../common';

interface CapacityRowProps {
  startHour: number;
  /** 0 means that no slot starts at `startHour`. */
  capacity: number;
  maxCapacity: number;
  onChange: (capacity: number) => void;
}

export function CapacityRow({
  startHour,
  capacity,
  maxCapacity,
  onChange,
}: CapacityRowProps): ReactNode {
  const { colors } = useAppearance();
  const time = formatTimeOfDay(`${String(startHour).padStart(2, '0')}:00`);
  const isOpen = capacity > 0;

  return (
    <View className="flex-row items-center py-2">
      <View className="flex-1">
        <AppText weight="extrabold" color={isOpen ? 'textPrimary' : 'textSecondary'}>
          {time}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {isOpen ? `Up to ${formatQuantity(capacity, 'visit')}` : 'Closed'}
        </AppText>
      </View>
      <IconButton
        variant="muted"
        icon="remove"
        label={`Fewer visits at ${time}`}
        disabled={!isOpen}
        onPress={() => onChange(capacity - 1)}
      />
      <TextInput
        selectTextOnFocus
        aria-label={`Visits at ${time}`}
        inputMode="numeric"
        maxFontSizeMultiplier={1.3}
        value={String(capacity)}
        onChangeText={(text) => onChange(Math.min(Number(text.replace(/\D/g, '')), maxCapacity))}
        style={[TEXT_STYLES.subheading, { color: colors.textPrimary, textAlign: 'center' }]}
        className="h-11 w-12 p-0"
      />
      <IconButton
        variant="tonal"
        icon="add"
        label={`More visits at ${time}`}
        disabled={capacity >= maxCapacity}
        onPress={() => onChange(capacity + 1)}
      />
    </View>
  );
}
