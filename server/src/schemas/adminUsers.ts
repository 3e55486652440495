import { z } from 'zod';
import { GRANTABLE_ROLES } from '../domain/roles.js';
import { MAX_NAME_LENGTH } from '../domain/users.js';
import { idParamsSchema, idSchema } from './common.js';
import { createCursorSchema, limitSchema } from './paging.js';
import { createLineSchema } from './text.js';
import { userSchema } from './users.js';

const MAX_SEARCH_LENGTH = 100;

const grantableRoleSchema = z.enum(GRANTABLE_ROLES);

export const userSearchTextSchema = createLineSchema(MAX_SEARCH_LENGTH)
  .optional()
  .describe('Part of a name, email or phone');

export const userSearchQuerySchema = z.object({
  q: userSearchTextSchema,
  role: grantableRoleSchema.optional(),
  limit: limitSchema,
  cursor: createCursorSchema(createLineSchema(MAX_NAME_LENGTH)).optional(),
});
export type UserSearchQuery = z.infer<typeof userSearchQuerySchema>;

export const userRoleParamsSchema = idParamsSchema.extend({ role: grantableRoleSchema });

export const managedUserSchema = userSchema
  .extend({ guideCityId: idSchema.nullable() })
  .meta({ id: 'ManagedUser' });
export type ManagedUser = z.infer<typeof managedUserSchema>;

export const guideCitySchema = z.object({
  cityId: idSchema.nullable().describe('Null for a guide who works in any city'),
});
