import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import noListings from '../../assets/illustrations/no-listings.svg';
import noPayments from '../../assets/illustrations/no-payments.svg';
import noResults from '../../assets/illustrations/no-results.svg';
import noSavedHomes from '../../assets/illustrations/no-saved-homes.svg';
import noVisits from '../../assets/illustrations/no-visits.svg';
import offlineError from '../../assets/illustrations/offline-error.svg';
import success from '../../assets/illustrations/success.svg';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';

const ILLUSTRATIONS = {
  noListings,
  noPayments,
  noResults,
  noSavedHomes,
  noVisits,
  offlineError,
  success,
};

const MAX_ILLUSTRATION_HEIGHT = 200;

export interface EmptyViewProps {
  illustration?: keyof typeof ILLUSTRATIONS;
  title: string;
  /** One sentence that says what to do next. */
  message: string;
  action?: ButtonProps;
}

export function EmptyView({ illustration, title, message, action }: EmptyViewProps): ReactNode {
  const height = Math.min(MAX_ILLUSTRATION_HEIGHT, useWindowDimensions().height / 4);

  return (
    <View className="shrink grow items-center justify-center gap-2 px-gutter py-6">
      {illustration && (
        <Image
          source={ILLUSTRATIONS[illustration]}
          contentFit="contain"
          // In a parent that does not scroll, the illustration gives way to large text.
          style={{ height, aspectRatio: 5 / 4, flexShrink: 1 }}
        />
      )}
      <AppText role="heading" variant="title" className="text-center">
        {title}
      </AppText>
      <AppText color="textSecondary" className="max-w-[300px] text-center">
        {message}
      </AppText>
      {action && <Button {...action} className="mt-4 min-w-[180px]" />}
    </View>
  );
}
