import { accountRoutes } from './accounts.js';
import { adminRoutes } from './admin.js';
import { agreementRoutes } from './agreements.js';
import { bookingRoutes } from './bookings.js';
import { cityRoutes } from './cities.js';
import { collectionRoutes } from './collections.js';
import type { Route } from './framework/defineRoute.js';
import { healthRoutes } from './health.js';
import { listingEditRoutes } from './listingEdits.js';
import { listingRoutes } from './listings.js';
import { notificationRoutes } from './notifications.js';
import { paymentRoutes } from './payments.js';
import { photoRoutes } from './photos.js';
import { searchRoutes } from './search.js';
import { savedHomeRoutes } from './savedHomes.js';
import { ticketRoutes } from './tickets.js';
import { visitAdminRoutes } from './visitAdmin.js';
import { visitRoutes } from './visits.js';

/** Express matches in this order: a literal path goes before a parameter path that also matches it. */
export const routes: Route[] = [
  ...healthRoutes,
  ...accountRoutes,
  ...notificationRoutes,
  ...ticketRoutes,
  ...adminRoutes,
  ...cityRoutes,
  ...searchRoutes,
  ...collectionRoutes,
  ...savedHomeRoutes,
  ...listingRoutes,
  ...listingEditRoutes,
  ...photoRoutes,
  ...paymentRoutes,
  ...bookingRoutes,
  ...agreementRoutes,
  ...visitRoutes,
  ...visitAdminRoutes,
];
