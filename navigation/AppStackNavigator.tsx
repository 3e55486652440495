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
import { BookingSearchScreen } from '../screens/admin/BookingSearchScreen';
import { CityEditorScreen } from '../screens/admin/CityEditorScreen';
import { CollectionEditorScreen } from '../screens/admin/CollectionEditorScreen';
import { DeletedOwnerAccountScreen } from '../screens/admin/DeletedOwnerAccountScreen';
import { FailedRefundsScreen } from '../screens/admin/FailedRefundsScreen';
import { ListingReviewScreen } from '../screens/admin/ListingReviewScreen';
import { ManagedCitiesScreen } from '../screens/admin/ManagedCitiesScreen';
import { ManagedCollectionsScreen } from '../screens/admin/ManagedCollectionsScreen';
import { PayoutQueueScreen } from '../screens/admin/PayoutQueueScreen';
import { PublishedListingsScreen } from '../screens/admin/PublishedListingsScreen';
import { SettlementQueueScreen } from '../screens/admin/SettlementQueueScreen';
import { SlotTemplatesScreen } from '../screens/admin/SlotTemplatesScreen';
import { TicketQueueScreen } from '../screens/admin/TicketQueueScreen';
import { UserRolesScreen } from '../screens/admin/UserRolesScreen';
import { VerificationQueueScreen } from '../screens/admin/VerificationQueueScreen';
import { VisitQueueScreen } from '../screens/admin/VisitQueueScreen';
import { CompleteProfileScreen } from '../screens/auth/CompleteProfileScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { AgreementScreen } from '../screens/booking/AgreementScreen';
import { BookingProgressScreen } from '../screens/booking/BookingProgressScreen';
import { BookingsScreen } from '../screens/booking/BookingsScreen';
import { NewBookingScreen } from '../screens/booking/NewBookingScreen';
import { GuideTasksScreen } from '../screens/guide/GuideTasksScreen';
import { MeterReadingsScreen } from '../screens/moveIn/MeterReadingsScreen';
import { MoveInCommentsScreen } from '../screens/moveIn/MoveInCommentsScreen';
import { MoveInRecordScreen } from '../screens/moveIn/MoveInRecordScreen';
import { MoveInRoomScreen } from '../screens/moveIn/MoveInRoomScreen';
import { LeaseNoticeScreen } from '../screens/moveOut/LeaseNoticeScreen';
import { SettlementProposalScreen } from '../screens/moveOut/SettlementProposalScreen';
import { SettlementScreen } from '../screens/moveOut/SettlementScreen';
import { ListingWizardScreen } from '../screens/owner/ListingWizardScreen';
import { OwnerVisitsScreen } from '../screens/owner/OwnerVisitsScreen';
import { PropertyDashboardScreen } from '../screens/owner/PropertyDashboardScreen';
import { PaymentListScreen } from '../screens/payments/PaymentListScreen';
import { PaymentReceiptScreen } from '../screens/payments/PaymentReceiptScreen';
import { RentScheduleScreen } from '../screens/payments/RentScheduleScreen';
import { PayoutDetailsScreen } from '../screens/payouts/PayoutDetailsScreen';
import { PayoutScreen } from '../screens/payouts/PayoutScreen';
import { PayoutsScreen } from '../screens/payouts/PayoutsScreen';
import { ComparisonScreen } from '../screens/saved/ComparisonScreen';
import { CityPickerScreen } from '../screens/search/CityPickerScreen';
import { ListingDetailScreen } from '../screens/search/ListingDetailScreen';
import { NewTicketScreen } from '../screens/support/NewTicketScreen';
import { TicketListScreen } from '../screens/support/TicketListScreen';
import { TicketThreadScreen } from '../screens/support/TicketThreadScreen';
import { VisitBookingScreen } from '../screens/visits/VisitBookingScreen';
import { VisitDetailScreen } from '../screens/visits/VisitDetailScreen';
import type { AppStackParamList } from '../types/navigation';
import { TabNavigator } from './TabNavigator';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<AppStackParamList>();

export function AppStackNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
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
        <Stack.Screen name="NewBooking" component={NewBookingScreen} />
        <Stack.Screen name="Bookings" component={BookingsScreen} />
        <Stack.Screen name="BookingProgress" component={BookingProgressScreen} />
        <Stack.Screen name="Agreement" component={AgreementScreen} />
        <Stack.Screen name="PaymentList" component={PaymentListScreen} />
        <Stack.Screen name="PaymentReceipt" component={PaymentReceiptScreen} />
        <Stack.Screen name="RentSchedule" component={RentScheduleScreen} />
        <Stack.Screen name="LeaseNotice" component={LeaseNoticeScreen} />
        <Stack.Screen name="Settlement" component={SettlementScreen} />
        <Stack.Screen name="SettlementProposal" component={SettlementProposalScreen} />
        <Stack.Screen name="Payouts" component={PayoutsScreen} />
        <Stack.Screen name="Payout" component={PayoutScreen} />
        <Stack.Screen name="PayoutDetails" component={PayoutDetailsScreen} />
        <Stack.Screen name="MeterReadings" component={MeterReadingsScreen} />
        <Stack.Screen name="MoveInComments" component={MoveInCommentsScreen} />
        <Stack.Screen name="MoveInRecord" component={MoveInRecordScreen} />
        <Stack.Screen name="MoveInRoom" component={MoveInRoomScreen} />
        <Stack.Screen name="ListingWizard" component={ListingWizardScreen} />
        <Stack.Screen name="PropertyDashboard" component={PropertyDashboardScreen} />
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
        <Stack.Screen name="FailedRefunds" component={FailedRefundsScreen} />
        <Stack.Screen name="SettlementQueue" component={SettlementQueueScreen} />
        <Stack.Screen name="PayoutQueue" component={PayoutQueueScreen} />
        <Stack.Screen name="DeletedOwnerAccount" component={DeletedOwnerAccountScreen} />
        <Stack.Screen name="BookingSearch" component={BookingSearchScreen} />
        <Stack.Screen name="VerificationQueue" component={VerificationQueueScreen} />
        <Stack.Screen name="ListingReview" component={ListingReviewScreen} />
        <Stack.Screen name="PublishedListings" component={PublishedListingsScreen} />
        <Stack.Screen name="ManagedCollections" component={ManagedCollectionsScreen} />
        <Stack.Screen name="CollectionEditor" component={CollectionEditorScreen} />
        <Stack.Screen name="ManagedCities" component={ManagedCitiesScreen} />
        <Stack.Screen name="CityEditor" component={CityEditorScreen} />
        <Stack.Screen name="UserRoles" component={UserRolesScreen} />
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
