import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { RoleGate } from '../components/auth/RoleGate';
import { SessionGate } from '../components/auth/SessionGate';
import { PersonalDetailsScreen } from '../screens/account/PersonalDetailsScreen';
import { AdminActionLogScreen } from '../screens/admin/AdminActionLogScreen';
import { AdminConsoleScreen } from '../screens/admin/AdminConsoleScreen';
import { CompleteProfileScreen } from '../screens/auth/CompleteProfileScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { ComparisonScreen } from '../screens/saved/ComparisonScreen';
import { CityPickerScreen } from '../screens/search/CityPickerScreen';
import { ListingDetailScreen } from '../screens/search/ListingDetailScreen';
import type { AppStackParamList } from '../types/navigation';
import { TabNavigator } from './TabNavigator';
import { STACK_OPTIONS } from './stackOptions';

const Stack = createStackNavigator<AppStackParamList>();

export function AppStackNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="CityPicker" component={CityPickerScreen} />
      <Stack.Screen name="ListingDetail" component={ListingDetailScreen} />
      <Stack.Screen name="Comparison" component={ComparisonScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />

      <Stack.Group screenLayout={({ children }) => <SessionGate>{children}</SessionGate>}>
        <Stack.Screen name="CompleteProfile" component={CompleteProfileScreen} />
        <Stack.Screen name="PersonalDetails" component={PersonalDetailsScreen} />
      </Stack.Group>

      <Stack.Group
        screenLayout={({ children }) => <RoleGate requiredRole="admin">{children}</RoleGate>}>
        <Stack.Screen name="AdminConsole" component={AdminConsoleScreen} />
        <Stack.Screen name="AdminActionLog" component={AdminActionLogScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
