import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AccountIdentity } from '../../components/account/AccountIdentity';
import { AppearanceRow } from '../../components/account/AppearanceRow';
import { DeleteAccountRow } from '../../components/account/DeleteAccountRow';
import { LegalLinks } from '../../components/account/LegalLinks';
import { ModeSwitchCard } from '../../components/account/ModeSwitchCard';
import { NotificationSettingsRow } from '../../components/account/NotificationSettingsRow';
import { SignOutRow } from '../../components/account/SignOutRow';
import { HeroHeader, MenuRow, RowGroup, Screen, ScrollContent } from '../../components/common';
import { UnreadRepliesBadge } from '../../components/support/UnreadRepliesBadge';
import { useAppMode } from '../../contexts/AppModeContext';
import { useCurrentUser } from '../../contexts/SessionContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useUnreadReplyCount } from '../../hooks/useTickets';

export function AccountScreen(): ReactNode {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const { mode } = useAppMode();
  const unreadReplyCount = useUnreadReplyCount();

  return (
    <Screen>
      <ScrollContent
        hero={
          <HeroHeader overlap={54} skylineBottom={0}>
            <View className="h-6" />
          </HeroHeader>
        }>
        <View className="gap-3">
          <AccountIdentity user={user} />
          <ModeSwitchCard />
          {user.roles.includes('guide') && (
            <RowGroup>
              <MenuRow
                icon="walk-outline"
                label="Guide tasks"
                onPress={() => navigation.navigate('GuideTasks')}
              />
            </RowGroup>
          )}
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
            <MenuRow
              icon="document-text-outline"
              label="Bookings and agreements"
              onPress={() => navigation.navigate('Bookings')}
            />
            {mode === 'owner' && (
              <MenuRow
                icon="card-outline"
                label="Payout details"
                onPress={() => navigation.navigate('PayoutDetails')}
              />
            )}
            <NotificationSettingsRow />
            <AppearanceRow />
            <MenuRow
              icon="help-circle-outline"
              label="Support"
              badge={<UnreadRepliesBadge count={unreadReplyCount} />}
              onPress={() => navigation.navigate('Support')}
            />
          </RowGroup>
          <RowGroup>
            <SignOutRow />
            <DeleteAccountRow />
          </RowGroup>
        </View>
        <LegalLinks />
      </ScrollContent>
    </Screen>
  );
}
