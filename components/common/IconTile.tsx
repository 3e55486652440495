import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../constants/theme';
import { useAppearance } from '../../contexts/AppearanceContext';
import type { IconName } from '../../types/display';
import { Icon } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'info', size = 40 }: IconTileProps): ReactNode {
  const { colors } = useAppearance();

  return (
    <View
      style={{ width: size, height: size, backgroundColor: colors[`${tone}Container`] }}
      className="items-center justify-center rounded-input">
      <Icon name={icon} size={20} color={tone} />
    </View>
  );
}
