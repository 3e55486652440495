import { accountRoutes } from './accounts.js';
import { adminRoutes } from './admin.js';
import { adminCityRoutes } from './adminCities.js';
import { adminCollectionRoutes } from './adminCollections.js';
import { adminUserRoutes } from './adminUsers.js';
import { agreementRoutes } from './agreements.js';
import { bookingRoutes } from './bookings.js';
import { cityRoutes } from './cities.js';
import { collectionRoutes } from './collections.js';
import type { Route } from './framework/defineRoute.js';
import { healthRoutes } from './health.js';
import { listingEditRoutes } from './listingEdits.js';
import { listingRoutes } from './listings.js';
import { moveInRoutes } from './moveIn.js';
import { moveOutRoutes } from './moveOut.js';
import { notificationRoutes } from './notifications.js';
import { ownerRoutes } from './owners.js';
import { paymentRoutes } from './payments.js';
import { payoutRoutes } from './payouts.js';
import { photoRoutes } from './photos.js';
import { savedHomeRoutes } from './savedHomes.js';
import { searchRoutes } from './search.js';
import { ticketRoutes } from './tickets.js';
import { verificationRoutes } from './verification.js';
import { visitAdminRoutes } from './visitAdmin.js';
import { visitRoutes } from './visits.js';

/** Express matches in this order: a literal path goes before a parameter path that also matches it. */
export const routes: Route[] = [
  // The most frequent requests come first.
  ...searchRoutes,
  ...photoRoutes,
  ...healthRoutes,
  ...accountRoutes,
  ...notificationRoutes,
  ...ticketRoutes,
  ...adminRoutes,
  ...verificationRoutes,
  ...adminCollectionRoutes,
  ...adminCityRoutes,
  ...adminUserRoutes,
  ...ownerRoutes,
  ...cityRoutes,
  ...collectionRoutes,
  ...savedHomeRoutes,
  ...listingRoutes,
  ...listingEditRoutes,
  ...paymentRoutes,
  ...payoutRoutes,
  ...bookingRoutes,
  ...agreementRoutes,
  ...moveInRoutes,
  ...moveOutRoutes,
  ...visitRoutes,
  ...visitAdminRoutes,
];
