import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { GradientFill } from './GradientFill';
import { HeroSkyline } from './HeroSkyline';

/** A card on the brand gradient. Its text uses the `onBrand` colour. */
export function BrandCard({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="min-h-[112px] justify-center overflow-hidden rounded-sheet px-5 py-4">
      <GradientFill gradient="brand" />
      <HeroSkyline />
      {children}
    </View>
  );
}
