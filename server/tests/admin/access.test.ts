import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { routes } from '../../src/routes/index.js';
import { createGuide } from '../support/factories/visits.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

it.each(routes.filter(({ path }) => path.startsWith('/admin/')))(
  'refuses $operationId to a user who is not an admin',
  async ({ method, path }) => {
    const guide = await createGuide();

    const response = await guide.api[method](path.replace(/:\w+/g, randomUUID()));

    expect(response.status).toBe(403);
  }
);
