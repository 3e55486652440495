import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type {
  ListingStep,
  PaymentType,
  PaymentView,
  PropertyStatus,
  PropertyType,
  SearchSort,
} from './api';

export type AppMode = 'tenant' | 'owner';

export interface ResultsParams {
  type?: PropertyType;
  sort?: SearchSort;
  /** Starts with the search field focused, or with the filter sheet open. */
  open?: 'search' | 'filters';
}

/** Screens inside the Home tab, which keep the tab bar visible. */
export type HomeStackParamList = {
  Home: undefined;
  Results: ResultsParams | undefined;
  Collections: { cityId: string };
  CollectionHomes: { collectionId: string };
};

export type TabParamList = {
  HomeTab: NavigatorScreenParams<HomeStackParamList> | undefined;
  Saved: undefined;
  Visits: { view?: 'upcoming' | 'past' } | undefined;
  Payments: undefined;
  OwnerOverview: undefined;
  OwnerListings: { status?: PropertyStatus } | undefined;
  OwnerLeases: undefined;
  OwnerRent: { view?: 'received' | 'unpaid' | 'overdue' } | undefined;
  Account: undefined;
};

/** Screens that only an admin can open. An undefined `cityId` means all cities. */
type AdminParamList = {
  AdminConsole: undefined;
  AdminActionLog: undefined;
  ListingReview: { propertyId: string; cityId?: string };
  PublishedListings: { cityId?: string } | undefined;
  ManagedCollections: { cityId?: string } | undefined;
  CollectionEditor: { cityId: string; collectionId?: string };
  ManagedCities: undefined;
  CityEditor: { cityId?: string } | undefined;
  UserRoles: undefined;
  TicketQueue: undefined;
  VisitQueue: { cityId?: string } | undefined;
  SlotTemplates: { cityId?: string } | undefined;
  FailedRefunds: undefined;
  SettlementQueue: undefined;
  PayoutQueue: undefined;
  DeletedOwnerAccount: { ownerId: string };
  BookingSearch: undefined;
  VerificationQueue: { cityId?: string } | undefined;
};

/** Screens that need a session. Sign-in can continue to any of them. */
type PrivateParamList = AdminParamList & {
  PersonalDetails: undefined;
  PropertyDashboard: { propertyId: string };
  /** Without `propertyId` it adds a listing. Without `step` it opens the first incomplete one. */
  ListingWizard: { propertyId?: string; step?: ListingStep } | undefined;
  /** With `visitId` it reschedules that visit. */
  VisitBooking: { propertyId: string; visitId?: string };
  VisitDetail: { visitId: string };
  OwnerVisits: undefined;
  GuideTasks: undefined;
  NewBooking: { propertyId: string };
  Bookings: undefined;
  BookingProgress: { bookingId: string };
  Agreement: { agreementId: string };
  PaymentList: { view: PaymentView; type?: PaymentType };
  PaymentReceipt: { paymentId: string };
  RentSchedule: { bookingId: string };
  LeaseNotice: { bookingId: string };
  Settlement: { bookingId: string };
  SettlementProposal: { bookingId: string };
  MoveInRecord: { bookingId: string };
  MoveInRoom: { bookingId: string; roomId: string };
  MeterReadings: { bookingId: string };
  MoveInComments: { bookingId: string };
  Payouts: undefined;
  Payout: { payoutId: string };
  PayoutDetails: undefined;
  Notifications: undefined;
  NotificationSettings: undefined;
  Support: undefined;
  NewTicket: { bookingId?: string } | undefined;
  TicketThread: { ticketId: string };
};

export type PrivateRoute = {
  [Name in keyof PrivateParamList]: { name: Name; params: PrivateParamList[Name] };
}[keyof PrivateParamList];

export type AppStackParamList = PrivateParamList & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  TermsOfUse: undefined;
  Privacy: undefined;
  CityPicker: undefined;
  Comparison: { propertyIds: string[] };
  ListingDetail: { propertyId: string };
  SignIn: { nextRoute?: PrivateRoute; propertyIdToSave?: string } | undefined;
  CompleteProfile: { nextRoute?: PrivateRoute } | undefined;
};

export type AppScreenProps<Name extends keyof AppStackParamList> = StackScreenProps<
  AppStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = BottomTabScreenProps<
  TabParamList,
  Name
>;

export type HomeStackScreenProps<Name extends keyof HomeStackParamList> = StackScreenProps<
  HomeStackParamList,
  Name
>;
