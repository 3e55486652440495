import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { SessionGate } from '../components/auth/SessionGate';
import { PersonalDetailsScreen } from '../screens/account/PersonalDetailsScreen';
import { CompleteProfileScreen } from '../screens/auth/CompleteProfileScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import type { AppStackParamList } from '../types/navigation';
import { TabNavigator } from './TabNavigator';
import { STACK_OPTIONS } from './stackOptions';

const Stack = createStackNavigator<AppStackParamList>();

export function AppStackNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="SignIn" component={SignInScreen} />

      <Stack.Group screenLayout={({ children }) => <SessionGate>{children}</SessionGate>}>
        <Stack.Screen name="CompleteProfile" component={CompleteProfileScreen} />
        <Stack.Screen name="PersonalDetails" component={PersonalDetailsScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
