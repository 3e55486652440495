import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../constants/theme';
import { useAppearance } from '../../contexts/AppearanceContext';
import { getInitials } from '../../utils/text';
import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  tone?: Tone;
}

export function Avatar({ name, tone = 'info' }: AvatarProps): ReactNode {
  const { colors } = useAppearance();

  return (
    <View
      aria-hidden
      style={{ backgroundColor: colors[`${tone}Container`] }}
      className="h-10 w-10 items-center justify-center rounded-full">
      <AppText variant="label" weight="extrabold" color={tone} allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}
