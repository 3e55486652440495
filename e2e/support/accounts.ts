/** The emails of the test logins in server/dev/seed/accounts.ts. */
export const ACCOUNTS = {
  newTenant: 'rohit@example.com',
  activeTenant: 'ananya@example.com',
  bookingTenant: 'kavya@example.com',
  signedTenant: 'imran@example.com',
  depositTenant: 'sneha@example.com',
  overdueTenant: 'varun@example.com',
  formerTenant: 'karthik@example.com',
  owner: 'meera@example.com',
  newOwner: 'farah@example.com',
  installmentTenant: 'ishita@example.com',
  moveInTenant: 'yash@example.com',
  hraTenant: 'ritika@example.com',
  reviewingOwner: 'harish@example.com',
  guide: 'suresh@example.com',
  admin: 'priya@example.com',
};
