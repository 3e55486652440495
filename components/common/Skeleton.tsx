import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useAppearance } from '../../contexts/AppearanceContext';

const SHIMMER_DURATION_MS = 1200;

interface SkeletonProps {
  /** Sets the size and the corner radius. */
  className: string;
}

/** A block in the shape of content that is loading. Reanimated stops the shimmer for reduced motion. */
export function Skeleton({ className }: SkeletonProps): ReactNode {
  const { surface } = useAppearance().colors;
  const offsetPercent = useSharedValue(-100);
  const shimmerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${offsetPercent.get()}%` }],
  }));

  useEffect(() => {
    offsetPercent.set(withRepeat(withTiming(100, { duration: SHIMMER_DURATION_MS }), -1));
  }, [offsetPercent]);

  return (
    <View className={`overflow-hidden bg-border ${className}`}>
      <Animated.View style={[StyleSheet.absoluteFill, shimmerStyle]}>
        <LinearGradient
          colors={[`${surface}00`, `${surface}80`, `${surface}00`]}
          start={{ x: 0, y: 0.5 }}
          end={{ x: 1, y: 0.5 }}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
    </View>
  );
}
