import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { RoleGate } from '../components/auth/RoleGate';
import { SessionGate } from '../components/auth/SessionGate';
import { LegalDocumentScreen } from '../screens/account/LegalDocumentScreen';
import { NotificationListScreen } from '../screens/account/NotificationListScreen';
import { NotificationSettingsScreen } from '../screens/account/NotificationSettingsScreen';
import { PersonalDetailsScreen } from '../screens/account/PersonalDetailsScreen';
import { AdminActionLogScreen } from '../screens/admin/AdminActionLogScreen';
import { AdminConsoleScreen } from '../screens/admin/AdminConsoleScreen';
import { TicketQueueScreen } from '../screens/admin/TicketQueueScreen';
import { CompleteProfileScreen } from '../screens/auth/CompleteProfileScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { ComparisonScreen } from '../screens/saved/ComparisonScreen';
import { CityPickerScreen } from '../screens/search/CityPickerScreen';
import { ListingDetailScreen } from '../screens/search/ListingDetailScreen';
import { NewTicketScreen } from '../screens/support/NewTicketScreen';
import { TicketListScreen } from '../screens/support/TicketListScreen';
import { TicketThreadScreen } from '../screens/support/TicketThreadScreen';
import type { AppStackParamList } from '../types/navigation';
import { TabNavigator } from './TabNavigator';
import { STACK_OPTIONS } from './stackOptions';
import { SlotTemplatesScreen } from '../screens/admin/SlotTemplatesScreen';
import { VisitQueueScreen } from '../screens/admin/VisitQueueScreen';
import { GuideTasksScreen } from '../screens/guide/GuideTasksScreen';
import { OwnerVisitsScreen } from '../screens/owner/OwnerVisitsScreen';
import { VisitBookingScreen } from '../screens/visits/VisitBookingScreen';
import { VisitDetailScreen } from '../screens/visits/VisitDetailScreen';

const Stack = createStackNavigator<AppStackParamList>();

export function AppStackNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="CityPicker" component={CityPickerScreen} />
      <Stack.Screen name="ListingDetail" component={ListingDetailScreen} />
      <Stack.Screen name="Comparison" component={ComparisonScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="TermsOfUse" component={LegalDocumentScreen} />
      <Stack.Screen name="Privacy" component={LegalDocumentScreen} />

      <Stack.Group screenLayout={({ children }) => <SessionGate>{children}</SessionGate>}>
        <Stack.Screen name="CompleteProfile" component={CompleteProfileScreen} />
        <Stack.Screen name="PersonalDetails" component={PersonalDetailsScreen} />
        <Stack.Screen name="VisitBooking" component={VisitBookingScreen} />
        <Stack.Screen name="VisitDetail" component={VisitDetailScreen} />
        <Stack.Screen name="OwnerVisits" component={OwnerVisitsScreen} />
        <Stack.Screen name="Notifications" component={NotificationListScreen} />
        <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
        <Stack.Screen name="Support" component={TicketListScreen} />
        <Stack.Screen name="NewTicket" component={NewTicketScreen} />
        <Stack.Screen name="TicketThread" component={TicketThreadScreen} />
      </Stack.Group>

      <Stack.Group
        screenLayout={({ children }) => <RoleGate requiredRole="admin">{children}</RoleGate>}>
        <Stack.Screen name="AdminConsole" component={AdminConsoleScreen} />
        <Stack.Screen name="AdminActionLog" component={AdminActionLogScreen} />
        <Stack.Screen name="VisitQueue" component={VisitQueueScreen} />
        <Stack.Screen name="SlotTemplates" component={SlotTemplatesScreen} />
        <Stack.Screen name="TicketQueue" component={TicketQueueScreen} />
      </Stack.Group>

      <Stack.Group
        screenLayout={({ children }) => <RoleGate requiredRole="guide">{children}</RoleGate>}>
        <Stack.Screen name="GuideTasks" component={GuideTasksScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
