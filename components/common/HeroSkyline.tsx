import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import compactSkyline from '../../assets/illustrations/hero-skyline-compact.svg';
import fullSkyline from '../../assets/illustrations/hero-skyline.svg';
import { useAppearance } from '../../contexts/AppearanceContext';

const SKYLINES = {
  compact: { source: compactSkyline, width: 126, height: 74 },
  full: { source: fullSkyline, width: 390, height: 130 },
};

interface HeroSkylineProps {
  size?: keyof typeof SKYLINES;
  /** The distance from the parent's bottom edge. */
  bottom?: number;
}

/** The white skyline at the right edge of a brand gradient. */
export function HeroSkyline({ size = 'compact', bottom = 0 }: HeroSkylineProps): ReactNode {
  const opacity = useAppearance().isDark ? 0.55 : 1;
  const { source, width, height } = SKYLINES[size];
  // On a narrow phone the skyline extends past the right edge, and so stays clear of the text.
  const right = Math.min(0, useWindowDimensions().width - width);

  return (
    <Image
      source={source}
      style={{ position: 'absolute', right, bottom, width, height, opacity }}
    />
  );
}
