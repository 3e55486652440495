import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { guest } from '../support/apiClient.js';
import { createProperty } from '../support/factories/properties.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

function compareHomes(homes: { id: string }[]) {
  return guest.api.get('/comparison', { propertyIds: homes.map((home) => home.id).join(',') });
}

it('returns three homes in the requested order', async () => {
  const third = await createProperty({ title: 'Third' });
  const first = await createProperty({ title: 'First' });
  const second = await createProperty({ title: 'Second' });

  const { body } = await compareHomes([first, second, third]);

  expect(body.items).toMatchObject([{ title: 'First' }, { title: 'Second' }, { title: 'Third' }]);
});

it('refuses a fourth home', async () => {
  const response = await compareHomes([1, 2, 3, 4].map(() => ({ id: randomUUID() })));

  expect(response.status).toBe(422);
  expect(response.body.message).toBe('Compare up to 3 homes at a time.');
});

it.each([
  { depositPaise: 60_000_00, expected: 80_000_00 },
  { depositPaise: 0, expected: 20_000_00 },
])(
  'totals $expected paise before move-in for a deposit of $depositPaise',
  async ({ depositPaise, expected }) => {
    const property = await createProperty({ rentPaise: 20_000_00, depositPaise });

    expect((await compareHomes([property])).body.items).toMatchObject([
      { moveInTotalPaise: expected },
    ]);
  }
);

it('omits a listing that is not public', async () => {
  const verified = await createProperty();
  const pending = await createProperty({ status: 'pending' });

  expect((await compareHomes([pending, verified])).body.items).toMatchObject([{ id: verified.id }]);
});

it('gives only the approximate location', async () => {
  const property = await createProperty({ lat: 12.9116, lng: 77.6474 });

  const [home] = (await compareHomes([property])).body.items;

  expect(home).toMatchObject({ lat: 12.91, lng: 77.645 });
  expect(home).not.toHaveProperty('address');
});
