import { StackActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { LegalLinks } from '../../components/account/LegalLinks';
import { SignInHero } from '../../components/auth/SignInHero';
import { AppText, Button, IconTile, OfflineNotice } from '../../components/common';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useSignIn } from '../../hooks/useAccount';
import { useSetHomeSaved } from '../../hooks/useSavedHomes';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import type { User } from '../../types/api';
import type { LabelledIcon } from '../../types/display';
import type { AppScreenProps } from '../../types/navigation';

const BENEFITS: LabelledIcon[] = [
  { label: 'Verified\nhomes', icon: 'shield-checkmark-outline' },
  { label: 'Guided\nvisits', icon: 'walk-outline' },
  { label: 'Lease and\nrent online', icon: 'document-text-outline' },
];

export function SignInScreen({ navigation, route }: AppScreenProps<'SignIn'>): ReactNode {
  const { googleIdentity } = useAdapters();
  const insets = useScreenInsets();
  const signIn = useSignIn();
  const setHomeSaved = useSetHomeSaved();
  const { nextRoute, propertyIdToSave } = route.params ?? {};

  function continueAfterSignIn(user: User | null): void {
    if (!user) return;
    if (propertyIdToSave) setHomeSaved({ propertyId: propertyIdToSave, isSaved: true });

    if (!user.isProfileComplete) navigation.replace('CompleteProfile', { nextRoute });
    else if (nextRoute) navigation.dispatch(StackActions.replace(nextRoute.name, nextRoute.params));
    else navigation.goBack();
  }

  return (
    <ScrollView bounces={false} className="flex-1 bg-surface" contentContainerClassName="grow">
      <SignInHero />
      <View style={{ paddingBottom: insets.bottom + 8 }} className="gap-5 px-gutter pt-6">
        <AppText role="heading" variant="display" className="text-center">
          {'Your next home,\nwith no brokerage'}
        </AppText>
        <View className="flex-row">
          {BENEFITS.map(({ label, icon }) => (
            <View key={label} className="flex-1 items-center gap-1.5">
              <IconTile icon={icon} />
              <AppText variant="caption" color="textSecondary" className="text-center">
                {label}
              </AppText>
            </View>
          ))}
        </View>
        <OfflineNotice message="Reconnect to sign in." />
        <Button
          requiresConnection
          variant="neutralStrong"
          leading={<googleIdentity.Logo />}
          label="Continue with Google"
          isLoading={signIn.isPending}
          onPress={() => signIn.mutate(undefined, { onSuccess: continueAfterSignIn })}
        />
        <View>
          <AppText variant="caption" color="textSecondary" className="text-center">
            By continuing, you agree to our
          </AppText>
          <LegalLinks separator="and" />
        </View>
      </View>
    </ScrollView>
  );
}
