import { StackActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProfileForm } from '../../components/auth/ProfileForm';
import { AppText, BackButton, HeroHeader, Screen } from '../../components/common';
import type { AppScreenProps } from '../../types/navigation';

export function CompleteProfileScreen({
  navigation,
  route,
}: AppScreenProps<'CompleteProfile'>): ReactNode {
  const nextRoute = route.params?.nextRoute;

  function continueAfterSave(): void {
    if (nextRoute) navigation.dispatch(StackActions.replace(nextRoute.name, nextRoute.params));
    else navigation.popTo('Tabs', { screen: 'HomeTab' });
  }

  return (
    <Screen>
      <ProfileForm
        hero={
          <View className="pb-5">
            <HeroHeader>
              <BackButton />
              <View className="gap-1">
                <AppText role="heading" variant="title" color="onBrand">
                  Welcome to Chaabi
                </AppText>
                <AppText variant="label" color="onBrand" className="pr-24">
                  Add your name and number to book visits and homes.
                </AppText>
              </View>
            </HeroHeader>
          </View>
        }
        submitLabel="Continue"
        onSaved={continueAfterSave}
      />
    </Screen>
  );
}
