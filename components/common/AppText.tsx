import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { FONT_FAMILIES, TEXT_STYLES, type ColorName } from '../../constants/theme';
import { useAppearance } from '../../contexts/AppearanceContext';

const MAX_FONT_SCALE = 1.6;

interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
  /** Overrides the weight of `variant`. */
  weight?: keyof typeof FONT_FAMILIES;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  weight,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useAppearance();
  const fontFamily = weight ? FONT_FAMILIES[weight] : TEXT_STYLES[variant].fontFamily;

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colors[color], fontFamily }, style]}
      {...textProps}
    />
  );
}
