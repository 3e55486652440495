import { userRoleParamsSchema, userSearchQuerySchema } from '../schemas/adminUsers.js';
import { createPageSchema } from '../schemas/paging.js';
import { userSchema } from '../schemas/users.js';
import { grantRole, revokeRole, searchUsers } from '../services/admin/userRoles.js';
import { defineRoute } from './framework/defineRoute.js';

export const adminUserRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/users',
    operationId: 'searchUsers',
    summary: 'Find users, sorted by name',
    access: 'admin',
    query: userSearchQuerySchema,
    response: createPageSchema(userSchema),
    handle: ({ context, query }) => searchUsers(context, query),
  }),
  defineRoute({
    method: 'put',
    path: '/admin/users/:id/roles/:role',
    operationId: 'grantRole',
    summary: 'Make a user a guide or an admin',
    access: 'admin',
    params: userRoleParamsSchema,
    response: userSchema,
    handle: ({ context, caller, params }) =>
      grantRole(context, { adminId: caller.id, userId: params.id, role: params.role }),
  }),
  defineRoute({
    method: 'delete',
    path: '/admin/users/:id/roles/:role',
    operationId: 'revokeRole',
    summary: "Revoke a user's guide or admin role",
    access: 'admin',
    params: userRoleParamsSchema,
    response: userSchema,
    handle: ({ context, caller, params }) =>
      revokeRole(context, { adminId: caller.id, userId: params.id, role: params.role }),
  }),
];
