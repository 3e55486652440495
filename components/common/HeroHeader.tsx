import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { GradientFill } from './GradientFill';
import { HeroSkyline } from './HeroSkyline';

const BOTTOM_PADDING = 20;

interface HeroHeaderProps {
  skyline?: 'compact' | 'full' | 'none';
  /** How far the next element reaches up into the hero. Pass the hero as `ScrollContent`'s `hero`. */
  overlap?: number;
  /** The skyline's distance from the hero's bottom edge. */
  skylineBottom?: number;
  children?: ReactNode;
}

/** The brand gradient at the top of a screen, under the status bar. Text on it is `onBrand`. */
export function HeroHeader({
  skyline = 'compact',
  overlap = 0,
  skylineBottom = overlap,
  children,
}: HeroHeaderProps): ReactNode {
  const insets = useScreenInsets();

  return (
    <View
      style={{
        paddingTop: insets.top,
        paddingBottom: BOTTOM_PADDING + overlap,
        marginBottom: -overlap,
      }}
      className="gap-3 overflow-hidden rounded-b-hero px-gutter">
      <GradientFill gradient="brand" />
      {skyline !== 'none' && <HeroSkyline size={skyline} bottom={skylineBottom} />}
      {children}
    </View>
  );
}
