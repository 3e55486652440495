import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useQueryClient } from '@tanstack/react-query';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { SessionGate } from '../components/auth/SessionGate';
import { TabBar } from '../components/navigation/TabBar';
import { AccountScreen } from '../screens/account/AccountScreen';
import { SavedHomesScreen } from '../screens/saved/SavedHomesScreen';
import { isPrivateQuery } from '../services/queryClient';
import type { TabParamList } from '../types/navigation';
import { HomeStackNavigator } from './HomeStackNavigator';
import { VisitsScreen } from '../screens/visits/VisitsScreen';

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

  // A tab stays mounted, so opening it again would not otherwise show other people's changes.
  function refreshPrivateQueries(): void {
    void queryClient.invalidateQueries({ predicate: isPrivateQuery }, { cancelRefetch: false });
  }

  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenListeners={{ tabPress: refreshPrivateQueries }}>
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
