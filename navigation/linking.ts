import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { STEP_NUMBERS } from '../constants/listingWizard';
import { PROPERTY_TYPES } from '../constants/listings';
import { SEARCH_SORT_OPTIONS } from '../constants/search';
import type { AppStackParamList } from '../types/navigation';
import { getKeys } from '../utils/arrays';

export const linking: LinkingOptions<AppStackParamList> = {
  prefixes: [createURL('/')],
  config: {
    // Puts the tabs under a linked screen, so going back stays in the app.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          HomeTab: {
            initialRouteName: 'Home',
            screens: {
              Home: '',
              Results: {
                path: 'search',
                parse: {
                  type: (text) => getKeys(PROPERTY_TYPES).find((type) => type === text),
                  sort: (text) => SEARCH_SORT_OPTIONS.find(({ value }) => value === text)?.value,
                },
              },
              Collections: 'cities/:cityId/collections',
              CollectionHomes: 'collections/:collectionId',
            },
          },
          Saved: 'saved',
          Visits: 'visits',
          OwnerOverview: 'owner',
          OwnerListings: 'owner/listings',
          OwnerLeases: 'owner/leases',
          OwnerRent: 'owner/rent',
          Payments: 'payments',
          Account: 'profile',
        },
      },
      CityPicker: 'cities',
      ListingDetail: 'homes/:propertyId',
      Comparison: {
        path: 'compare/:propertyIds',
        parse: { propertyIds: (value) => value.split(',') },
        stringify: { propertyIds: (ids) => ids.join(',') },
      },
      VisitBooking: 'homes/:propertyId/visit',
      VisitDetail: 'visits/:visitId',
      OwnerVisits: 'owner/visits',
      GuideTasks: 'guide',
      VisitQueue: 'admin/visits',
      SlotTemplates: 'admin/slots',
      SignIn: 'sign-in',
      TermsOfUse: 'terms',
      Privacy: 'privacy',
      ListingWizard: {
        path: 'listings/edit/:propertyId?',
        parse: { step: (text) => STEP_NUMBERS.find((step) => step === Number(text)) },
      },
      PropertyDashboard: 'owner/listings/:propertyId',
      AdminConsole: 'admin',
      AdminActionLog: 'admin/actions',
      SettlementQueue: 'admin/settlements',
      FailedRefunds: 'admin/refunds',
      PayoutQueue: 'admin/payouts',
      DeletedOwnerAccount: 'admin/payouts/owners/:ownerId/account',
      BookingSearch: 'admin/bookings',
      VerificationQueue: 'admin/verification',
      PublishedListings: 'admin/listings',
      ListingReview: 'admin/listings/:propertyId',
      ManagedCollections: 'admin/collections',
      CollectionEditor: 'admin/cities/:cityId/collection/:collectionId?',
      ManagedCities: 'admin/cities',
      CityEditor: 'admin/city/:cityId?',
      UserRoles: 'admin/users',
      TicketQueue: 'admin/tickets',
      NewBooking: 'homes/:propertyId/book',
      Bookings: 'bookings',
      BookingProgress: 'bookings/:bookingId',
      Agreement: 'agreements/:agreementId',
      PersonalDetails: 'profile/details',
      PaymentList: 'payments/list/:view',
      PaymentReceipt: 'payments/:paymentId',
      MoveInRecord: 'bookings/:bookingId/move-in',
      MoveInRoom: 'bookings/:bookingId/move-in/rooms/:roomId',
      MeterReadings: 'bookings/:bookingId/move-in/meters',
      MoveInComments: 'bookings/:bookingId/move-in/comments',
      RentSchedule: 'bookings/:bookingId/rent',
      Payouts: 'payouts',
      Payout: 'payouts/:payoutId',
      PayoutDetails: 'profile/payout-details',
      LeaseNotice: 'bookings/:bookingId/notice',
      Settlement: 'bookings/:bookingId/settlement',
      SettlementProposal: 'bookings/:bookingId/settlement/proposal',
      Notifications: 'notifications',
      NotificationSettings: 'profile/notifications',
      Support: 'support',
      NewTicket: 'support/new',
      TicketThread: 'tickets/:ticketId',
    },
  },
};
