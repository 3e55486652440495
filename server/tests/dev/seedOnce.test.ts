import { expect, it } from 'vitest';
import { openDevClock } from '../../dev/devClock.js';
import { seedOnce } from '../../dev/seed/seedOnce.js';
import { users } from '../../src/db/tables/users.js';
import { createProperty } from '../support/factories/properties.js';
import { createUser } from '../support/factories/users.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

it('does not seed again after a complete seed', async () => {
  const { db } = testServer.context;
  await seedOnce(db, () => createUser({ name: 'First run' }));

  await seedOnce(db, () => createUser({ name: 'Second run' }));

  expect(await db.select().from(users)).toMatchObject([{ name: 'First run' }]);
});

it('replaces the rows of an interrupted seed', async () => {
  const { db } = testServer.context;
  const interruptedSeed = seedOnce(db, async () => {
    await createProperty();
    throw new Error('Interrupted');
  });
  await expect(interruptedSeed).rejects.toThrow('Interrupted');

  await seedOnce(db, () => createUser({ name: 'Second run' }));

  expect(await db.select().from(users)).toMatchObject([{ name: 'Second run' }]);
});

it('keeps the development clock after an interrupted seed', async () => {
  const { db } = testServer.context;
  const clock = await openDevClock(db);
  await expect(seedOnce(db, () => Promise.reject(new Error('Interrupted')))).rejects.toThrow();

  await seedOnce(db, () => createUser());

  await expect(clock.advanceBy(60)).resolves.toBeUndefined();
});
