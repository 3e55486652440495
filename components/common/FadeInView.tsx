import { useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { TRANSITION_DURATION_MS } from '../../constants/theme';

interface FadeInViewProps {
  /** The vertical offset that the view slides in from. Reduced motion ignores it and `delayMs`. */
  offsetY?: number;
  delayMs?: number;
  durationMs?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades in once, when it mounts. */
export function FadeInView({
  offsetY = 0,
  delayMs = 0,
  durationMs = TRANSITION_DURATION_MS,
  style,
  children,
}: FadeInViewProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  // State keeps the first values, so a recycled list cell does not animate again.
  const [animation] = useState<CSSAnimationProperties<ViewStyle>>({
    animationName: {
      from: { opacity: 0, transform: [{ translateY: isMotionReduced ? 0 : offsetY }] },
    },
    animationDelay: isMotionReduced ? 0 : delayMs,
    animationDuration: durationMs,
    animationFillMode: 'backwards',
    animationTimingFunction: 'ease-out',
  });

  return <Animated.View style={[animation, style]}>{children}</Animated.View>;
}
