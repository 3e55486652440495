import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import logoMark from '../../assets/brand/logo-mark.svg';
import signInSkyline from '../../assets/illustrations/sign-in-skyline.svg';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { AppText, BackButton, GradientFill, HeroSkyline } from '../common';

const SKYLINE_ASPECT_RATIO = 390 / 231;

/** Below this window height the large skyline would push the sign-in button off the screen. */
const MIN_HEIGHT_FOR_SKYLINE = 760;

export function SignInHero(): ReactNode {
  const { shadows } = useAppearance();
  const { height } = useWindowDimensions();
  const insets = useScreenInsets();
  const isTallWindow = height >= MIN_HEIGHT_FOR_SKYLINE;

  return (
    <View style={{ paddingTop: insets.top }} className="grow">
      <GradientFill gradient="brand" />
      {!isTallWindow && <HeroSkyline />}
      <View className="grow items-center justify-center gap-2 py-4">
        <View style={{ boxShadow: shadows.overlay }} className="rounded-sheet bg-on-inverse p-2">
          <Image source={logoMark} style={{ width: 60, height: 60 }} />
        </View>
        <AppText variant="display" color="onBrand" allowFontScaling={false}>
          Chaabi
        </AppText>
      </View>
      {isTallWindow && (
        <Image source={signInSkyline} style={{ aspectRatio: SKYLINE_ASPECT_RATIO }} />
      )}
      <View style={{ top: insets.top }} className="absolute left-gutter">
        <BackButton />
      </View>
    </View>
  );
}
