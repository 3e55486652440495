import type { ReactNode } from 'react';
import { ProfileForm } from '../../components/auth/ProfileForm';
import { Screen, ScreenHeader } from '../../components/common';
import type { AppScreenProps } from '../../types/navigation';
import { showToast } from '../../utils/toast';

export function PersonalDetailsScreen({
  navigation,
}: AppScreenProps<'PersonalDetails'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Name and phone" />
      <ProfileForm
        submitLabel="Save"
        onSaved={() => {
          showToast('success', 'Your details are saved.');
          navigation.popTo('Tabs');
        }}
      />
    </Screen>
  );
}
