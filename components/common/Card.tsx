import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppearance } from '../../contexts/AppearanceContext';
import { Touchable } from './Touchable';

interface CardProps {
  size?: 'regular' | 'large';
  /** Makes the whole card one button, so `children` must then hold no other control. */
  onPress?: () => void;
  testID?: string;
  /** Sets the padding and the layout. */
  className?: string;
  children: ReactNode;
}

export function Card({
  size = 'regular',
  onPress,
  className = 'p-4',
  ...viewProps
}: CardProps): ReactNode {
  const { shadows } = useAppearance();
  const cardProps = {
    ...viewProps,
    style: { boxShadow: shadows.card },
    className: `bg-surface ${size === 'large' ? 'rounded-sheet' : 'rounded-card'} ${className}`,
  };

  return onPress ? <Touchable onPress={() => onPress()} {...cardProps} /> : <View {...cardProps} />;
}
