import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { AppText, TextLink } from '../common';

interface LegalLinksProps {
  separator?: string;
}

export function LegalLinks({ separator = '·' }: LegalLinksProps): ReactNode {
  const navigation = useAppNavigation();

  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-1.5">
      <TextLink label="Terms of use" onPress={() => navigation.navigate('TermsOfUse')} />
      <AppText variant="caption" color="textSecondary">
        {separator}
      </AppText>
      <TextLink label="Privacy policy" onPress={() => navigation.navigate('Privacy')} />
    </View>
  );
}
