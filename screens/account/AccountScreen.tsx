import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AccountIdentity } from '../../components/account/AccountIdentity';
import { ModeSwitchCard } from '../../components/account/ModeSwitchCard';
import {
  ConfirmDialog,
  HeroHeader,
  MenuRow,
  RowGroup,
  Screen,
  ScrollContent,
} from '../../components/common';
import { useCurrentUser } from '../../contexts/SessionContext';
import { useSignOut } from '../../hooks/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function AccountScreen(): ReactNode {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const signOut = useSignOut();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <Screen>
      <ScrollContent
        hero={
          <HeroHeader overlap={54} skylineBottom={0}>
            <View className="h-6" />
          </HeroHeader>
        }>
        <AccountIdentity user={user} />
        <ModeSwitchCard />
        {user.roles.includes('admin') && (
          <RowGroup>
            <MenuRow
              icon="speedometer-outline"
              label="Admin console"
              onPress={() => navigation.navigate('AdminConsole')}
            />
          </RowGroup>
        )}
        <RowGroup>
          <MenuRow
            icon="person-outline"
            label="Name and phone"
            onPress={() => navigation.navigate('PersonalDetails')}
          />
        </RowGroup>
        <RowGroup>
          <MenuRow
            variant="action"
            icon="log-out-outline"
            label="Sign out"
            onPress={() => setIsConfirmingSignOut(true)}
          />
        </RowGroup>
      </ScrollContent>
      <ConfirmDialog
        isOpen={isConfirmingSignOut}
        title="Sign out of Chaabi?"
        message="Your bookings, visits and payments stay in your account."
        confirmButton={{ label: 'Sign out', isLoading: signOut.isPending, onPress: signOut.mutate }}
        onCancel={() => setIsConfirmingSignOut(false)}
      />
    </Screen>
  );
}
