import type { Transaction } from '../../db/client.js';
import type { UserRow } from '../../db/tables/users.js';
import type { AdminActionKind } from '../../domain/adminActions.js';
import { ConflictError, NotFoundError } from '../../domain/errors.js';
import { assertNotLastAdmin, type GrantableRole } from '../../domain/roles.js';
import { hasRole, isProfileComplete, type Caller } from '../../domain/users.js';
import { findCity } from '../../repositories/cities.js';
import { lockUser, lockUserAndAdmins, updateUser } from '../../repositories/users.js';
import type { ManagedUser } from '../../schemas/adminUsers.js';
import type { ServiceContext } from '../context.js';
import { requeueGuideVisits } from '../visits/assignment.js';
import { recordAdminAction } from './adminActions.js';
import { toManagedUser } from './managedUsers.js';

const ROLE_LABELS: Record<GrantableRole, string> = { guide: 'Guide', admin: 'Admin' };

interface RoleChange {
  userId: string;
  role: GrantableRole;
}

function requireExistingUser(user: UserRow | undefined): UserRow {
  if (!user || user.deletedAt) throw new NotFoundError('user');
  return user;
}

function recordRoleChange(
  tx: Transaction,
  admin: Caller | null,
  kind: AdminActionKind,
  { userId, role }: RoleChange,
  now: Date
): Promise<void> {
  const adminId = admin?.id ?? null;
  return recordAdminAction(
    tx,
    { adminId, kind, targetId: userId, subjectUserId: userId, detail: ROLE_LABELS[role] },
    now
  );
}

/** @param admin Null for the server command. */
export async function grantRole(
  { db, clock }: Pick<ServiceContext, 'db' | 'clock'>,
  admin: Caller | null,
  change: RoleChange
): Promise<ManagedUser> {
  const { userId, role } = change;

  return db.transaction(async (tx) => {
    const user = requireExistingUser(await lockUser(tx, userId));
    if (hasRole(user, role)) return toManagedUser(user);
    if (role === 'guide' && !isProfileComplete(user)) {
      throw new ConflictError(
        'guide_profile_incomplete',
        'Tenants call their guide, so this person has to add a name and phone number first.'
      );
    }

    await recordRoleChange(tx, admin, 'role_granted', change, clock.now());
    return toManagedUser(await updateUser(tx, userId, { roles: [...user.roles, role] }));
  });
}

export async function revokeRole(
  { db, clock }: ServiceContext,
  admin: Caller,
  change: RoleChange
): Promise<ManagedUser> {
  const { userId, role } = change;

  return db.transaction(async (tx) => {
    const lockedUsers = await lockUserAndAdmins(tx, userId);
    const user = requireExistingUser(lockedUsers.find(({ id }) => id === userId));
    if (!hasRole(user, role)) return toManagedUser(user);

    if (role === 'admin') assertNotLastAdmin(lockedUsers, userId);
    if (role === 'guide') await requeueGuideVisits(tx, userId, clock.now());

    await recordRoleChange(tx, admin, 'role_revoked', change, clock.now());
    const roles = user.roles.filter((heldRole) => heldRole !== role);
    const guideCityId = role === 'guide' ? null : user.guideCityId;
    return toManagedUser(await updateUser(tx, userId, { roles, guideCityId }));
  });
}

/** The guide keeps the visits that are already assigned to them. */
export async function setGuideCity(
  { db, clock }: ServiceContext,
  admin: Caller,
  guideId: string,
  cityId: string | null
): Promise<ManagedUser> {
  const city = cityId === null ? null : await findCity(db, cityId);
  if (city === undefined) throw new NotFoundError('city');

  return db.transaction(async (tx) => {
    const guide = requireExistingUser(await lockUser(tx, guideId));
    if (!hasRole(guide, 'guide')) throw new NotFoundError('guide');
    if (guide.guideCityId === cityId) return toManagedUser(guide);

    await recordAdminAction(
      tx,
      {
        adminId: admin.id,
        kind: 'guide_city_changed',
        targetId: guideId,
        subjectUserId: guideId,
        detail: city?.name ?? 'Any city',
      },
      clock.now()
    );
    return toManagedUser(await updateUser(tx, guideId, { guideCityId: cityId }));
  });
}
