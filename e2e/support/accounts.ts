/** The emails of the test logins in server/dev/seed/accounts.ts. */
export const ACCOUNTS = {
  newTenant: 'rohit@example.com',
  activeTenant: 'ananya@example.com',
  owner: 'meera@example.com',
  guide: 'suresh@example.com',
  admin: 'priya@example.com',
};
