import { randomUUID } from 'node:crypto';
import type { UserRow } from '../../src/db/tables/users.js';
import { DEFAULT_ROLES, type Caller, type Role } from '../../src/domain/users.js';
import { upsertUser } from '../../src/repositories/users.js';
import type { ServiceContext } from '../../src/services/context.js';
import { getGoogleSubject } from '../standIns/google.js';

export interface TestAccount {
  email: string;
  name: string;
  phone: string;
  roles: Role[];
  /** What the account chooser says about the account. */
  description: string;
}

export const TEST_ACCOUNTS = {
  newTenant: {
    email: 'rohit@example.com',
    name: 'Rohit Sharma',
    phone: '+919123456781',
    roles: DEFAULT_ROLES,
    description: 'Tenant with no bookings or listings',
  },
  activeTenant: {
    email: 'ananya@example.com',
    name: 'Ananya Rao',
    phone: '+919123456780',
    roles: DEFAULT_ROLES,
    description: 'Tenant with an active lease',
  },
  owner: {
    email: 'meera@example.com',
    name: 'Meera Iyer',
    phone: '+919876543210',
    roles: DEFAULT_ROLES,
    description: 'Owner with listings and leases',
  },
  guide: {
    email: 'suresh@example.com',
    name: 'Suresh Gowda',
    phone: '+919123456790',
    roles: [...DEFAULT_ROLES, 'guide'],
    description: 'Guide',
  },
  admin: {
    email: 'priya@example.com',
    name: 'Priya Menon',
    phone: '+919123456799',
    roles: [...DEFAULT_ROLES, 'admin'],
    description: 'Admin',
  },
  bookingTenant: {
    email: 'kavya@example.com',
    name: 'Kavya Reddy',
    phone: '+919123456770',
    roles: DEFAULT_ROLES,
    description: 'Tenant with a token to pay and an agreement to sign',
  },
  signedTenant: {
    email: 'imran@example.com',
    name: 'Imran Qureshi',
    phone: '+919123456771',
    roles: DEFAULT_ROLES,
    description: 'Tenant who is waiting for the owner to sign',
  },
  depositTenant: {
    email: 'sneha@example.com',
    name: 'Sneha Kulkarni',
    phone: '+919123456772',
    roles: DEFAULT_ROLES,
    description: 'Tenant with a deposit to pay',
  },
  overdueTenant: {
    email: 'varun@example.com',
    name: 'Varun Malhotra',
    phone: '+919123456773',
    roles: DEFAULT_ROLES,
    description: 'Tenant with overdue rent',
  },
  formerTenant: {
    email: 'karthik@example.com',
    name: 'Karthik Nair',
    phone: '+919123456774',
    roles: DEFAULT_ROLES,
    description: 'Tenant with an ended lease and a refund',
  },
  newOwner: {
    email: 'farah@example.com',
    name: 'Farah Siddiqui',
    phone: '+919123456760',
    roles: DEFAULT_ROLES,
    description: 'Owner who has yet to add a bank account',
  },
  installmentTenant: {
    email: 'ishita@example.com',
    name: 'Ishita Ghosh',
    phone: '+919123456741',
    roles: DEFAULT_ROLES,
    description: 'Tenant with a large deposit to split',
  },
  moveInTenant: {
    email: 'yash@example.com',
    name: 'Yash Kamath',
    phone: '+919123456742',
    roles: DEFAULT_ROLES,
    description: 'Tenant with a move-in record to finish',
  },
  hraTenant: {
    email: 'ritika@example.com',
    name: 'Ritika Sen',
    phone: '+919123456743',
    roles: DEFAULT_ROLES,
    description: 'Tenant whose HRA receipts lack the owner’s PAN',
  },
  reviewingOwner: {
    email: 'harish@example.com',
    name: 'Harish Shetty',
    phone: '+919123456744',
    roles: DEFAULT_ROLES,
    description: 'Owner with a move-in record to review',
  },
  proposalTenant: {
    email: 'pooja@example.com',
    name: 'Pooja Desai',
    phone: '+919123456751',
    roles: DEFAULT_ROLES,
    description: 'Tenant with a deposit settlement to review',
  },
  leavingTenant: {
    email: 'aditya@example.com',
    name: 'Aditya Joshi',
    phone: '+919123456752',
    roles: DEFAULT_ROLES,
    description: 'Tenant who has given notice, with an earlier deposit to confirm',
  },
  settlingOwner: {
    email: 'rajesh@example.com',
    name: 'Rajesh Kamath',
    phone: '+919123456753',
    roles: DEFAULT_ROLES,
    description: 'Owner with deposits to settle',
  },
} satisfies Record<string, TestAccount>;

/** "Neha Joshi" gives `neha.joshi@example.com`. */
export function toExampleEmail(name: string): string {
  return `${name.toLowerCase().replace(' ', '.')}@example.com`;
}

/** Creates the account's user if it is missing, and returns it. */
export function seedAccount(
  { db, clock }: ServiceContext,
  { email, name, phone, roles }: Omit<TestAccount, 'description'>
): Promise<UserRow> {
  const authId = getGoogleSubject(email);
  return upsertUser(db, { authId, email, name, phone, roles, createdAt: clock.now() });
}

/** Lets a seed step call a use case as `user`. */
export function toCaller(user: UserRow): Caller {
  return { ...user, sessionId: randomUUID() };
}
