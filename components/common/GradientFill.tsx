import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { GradientName } from '../../constants/theme';
import { useAppearance } from '../../contexts/AppearanceContext';

const DIRECTIONS = {
  horizontal: { start: { x: 0, y: 0.5 }, end: { x: 1, y: 0.5 } },
  diagonal: { start: { x: 0, y: 0.9 }, end: { x: 1, y: 0.1 } },
  upward: { start: { x: 0.5, y: 1 }, end: { x: 0.5, y: 0 } },
};

interface GradientFillProps {
  gradient: GradientName;
  direction?: keyof typeof DIRECTIONS;
  borderRadius?: number;
}

/** Fills its parent. Render it as the first child. */
export function GradientFill({
  gradient,
  direction = gradient === 'action' ? 'horizontal' : 'diagonal',
  borderRadius,
}: GradientFillProps): ReactNode {
  const { gradients } = useAppearance();
  return (
    <LinearGradient
      colors={gradients[gradient]}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
      {...DIRECTIONS[direction]}
    />
  );
}
