import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PROPERTY_TYPES } from '../../constants/listings';
import type { Tone } from '../../constants/theme';
import { useHomeNavigation } from '../../hooks/useHomeNavigation';
import type { PropertyType } from '../../types/api';
import { getKeys } from '../../utils/arrays';
import { AppText, Card, IconTile } from '../common';

const TONES: Record<PropertyType, Tone> = { flat: 'info', house: 'success', pg: 'warning' };

export function TypeShortcuts(): ReactNode {
  const navigation = useHomeNavigation();

  return (
    <View className="flex-row flex-wrap gap-2">
      {getKeys(PROPERTY_TYPES).map((type) => (
        <Card
          key={type}
          onPress={() => navigation.navigate('Results', { type })}
          className="grow flex-row items-center gap-2 p-2">
          <IconTile icon={PROPERTY_TYPES[type].icon} tone={TONES[type]} size={32} />
          <AppText weight="extrabold" className="min-w-9">
            {PROPERTY_TYPES[type].label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}
