import {
  guideCitySchema,
  managedUserSchema,
  userRoleParamsSchema,
  userSearchQuerySchema,
} from '../schemas/adminUsers.js';
import { idParamsSchema } from '../schemas/common.js';
import { createPageSchema } from '../schemas/paging.js';
import { searchUsers } from '../services/admin/managedUsers.js';
import { grantRole, revokeRole, setGuideCity } from '../services/admin/userRoles.js';
import { defineRoute } from './framework/defineRoute.js';

export const adminUserRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/users',
    operationId: 'searchUsers',
    summary: 'Find users, sorted by name',
    access: 'admin',
    query: userSearchQuerySchema,
    response: createPageSchema(managedUserSchema),
    handle: ({ context, query }) => searchUsers(context, query),
  }),
  defineRoute({
    method: 'put',
    path: '/admin/users/:id/roles/:role',
    operationId: 'grantRole',
    summary: 'Make a user a guide or an admin',
    access: 'admin',
    params: userRoleParamsSchema,
    response: managedUserSchema,
    handle: ({ context, caller, params }) =>
      grantRole(context, caller, { userId: params.id, role: params.role }),
  }),
  defineRoute({
    method: 'delete',
    path: '/admin/users/:id/roles/:role',
    operationId: 'revokeRole',
    summary: "Revoke a user's guide or admin role",
    access: 'admin',
    params: userRoleParamsSchema,
    response: managedUserSchema,
    handle: ({ context, caller, params }) =>
      revokeRole(context, caller, { userId: params.id, role: params.role }),
  }),
  defineRoute({
    method: 'put',
    path: '/admin/users/:id/guide-city',
    operationId: 'setGuideCity',
    summary: 'Set the city in which a guide works',
    access: 'admin',
    params: idParamsSchema,
    body: guideCitySchema,
    response: managedUserSchema,
    handle: ({ context, caller, params, body }) =>
      setGuideCity(context, caller, params.id, body.cityId),
  }),
];
