import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useQueryClient } from '@tanstack/react-query';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { SessionGate } from '../components/auth/SessionGate';
import { TabBar } from '../components/navigation/TabBar';
import { useAppMode } from '../contexts/AppModeContext';
import { AccountScreen } from '../screens/account/AccountScreen';
import { OwnerLeasesScreen } from '../screens/owner/OwnerLeasesScreen';
import { OwnerListingsScreen } from '../screens/owner/OwnerListingsScreen';
import { OwnerOverviewScreen } from '../screens/owner/OwnerOverviewScreen';
import { OwnerRentScreen } from '../screens/owner/OwnerRentScreen';
import { PaymentsScreen } from '../screens/payments/PaymentsScreen';
import { SavedHomesScreen } from '../screens/saved/SavedHomesScreen';
import { VisitsScreen } from '../screens/visits/VisitsScreen';
import { isPrivateQuery, isScreenQuery } from '../services/queryFilters';
import type { TabParamList } from '../types/navigation';
import { FIRST_TABS, getTabMode } from '../utils/tabs';
import { HomeStackNavigator } from './HomeStackNavigator';

const Tab = createBottomTabNavigator<TabParamList>();

type GuestPrompt = Omit<ComponentProps<typeof SessionGate>, 'children'>;

/** Returns a tab's `layout` that shows `guestPrompt` in place of the screen until sign-in. */
function requireSession(
  guestPrompt: GuestPrompt
): (props: { children: ReactNode }) => ReactElement {
  return function renderGate({ children }) {
    return <SessionGate {...guestPrompt}>{children}</SessionGate>;
  };
}

export function TabNavigator(): ReactNode {
  const queryClient = useQueryClient();
  const { mode, setMode } = useAppMode();

  // A screen refreshes its own queries on focus. This covers those of no screen, such as the profile.
  function refreshSharedQueries(): void {
    void queryClient.invalidateQueries(
      { predicate: (query) => isPrivateQuery(query) && !isScreenQuery(query) },
      { cancelRefetch: false }
    );
  }

  function switchToModeOfTab(tabName: string): void {
    const tabMode = getTabMode(tabName);
    if (tabMode && tabMode !== mode) setMode(tabMode);
  }

  return (
    <Tab.Navigator
      initialRouteName={FIRST_TABS[mode]}
      // TabBar handles the back button, because its target depends on the mode.
      backBehavior="none"
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenListeners={({ route }) => ({
        tabPress: refreshSharedQueries,
        focus: () => switchToModeOfTab(route.name),
      })}>
      <Tab.Screen name="HomeTab" component={HomeStackNavigator} />
      <Tab.Screen
        name="Saved"
        component={SavedHomesScreen}
        layout={requireSession({
          tabTitle: 'Saved',
          message: 'Keep the homes you like in one place, and compare them side by side.',
        })}
      />
      <Tab.Screen
        name="Visits"
        component={VisitsScreen}
        layout={requireSession({
          tabTitle: 'My visits',
          illustration: 'noVisits',
          message: 'Book a free guided visit to any home, and keep track of it here.',
        })}
      />
      <Tab.Group
        screenLayout={requireSession({
          tabTitle: 'Your homes',
          message: 'List a home, sign its lease and collect rent, with no brokerage.',
        })}>
        <Tab.Screen name="OwnerOverview" component={OwnerOverviewScreen} />
        <Tab.Screen name="OwnerListings" component={OwnerListingsScreen} />
        <Tab.Screen name="OwnerLeases" component={OwnerLeasesScreen} />
        <Tab.Screen name="OwnerRent" component={OwnerRentScreen} />
      </Tab.Group>
      <Tab.Screen
        name="Payments"
        component={PaymentsScreen}
        layout={requireSession({
          tabTitle: 'Payments',
          illustration: 'noPayments',
          message: 'Pay your token, deposit and rent, and keep every receipt in one place.',
        })}
      />
      <Tab.Screen
        name="Account"
        component={AccountScreen}
        layout={requireSession({
          tabTitle: 'Profile',
          message: 'Book visits, sign your lease, pay rent or list a home of your own.',
        })}
      />
    </Tab.Navigator>
  );
}
