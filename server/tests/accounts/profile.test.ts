import { describe, expect, it } from 'vitest';
import { createCity } from '../support/factories/cities.js';
import { createUser } from '../support/factories/users.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

async function updateProfile(changes: object) {
  const user = await createUser();
  return user.api.patch('/me', changes);
}

describe('phone', () => {
  it.each([
    '9876543210',
    '98765 43210',
    '98765-43210',
    '(98765) 43210',
    '09876543210',
    '919876543210',
    '+91 98765 43210',
    '(+91) 98765 43210',
    '0091 9876543210',
    '९८७६५ ४३२१०',
    '೯೮೭೬೫೪೩೨೧೦',
    '\u202A+91\u00A098765\u00A043210\u202C',
  ])('reads %j as +919876543210', async (phone) => {
    const response = await updateProfile({ phone });

    expect(response.body.phone).toBe('+919876543210');
  });

  it.each(['', '1234567890', '987654321', '98765432101', '+14155552671', 'call me'])(
    'rejects %j',
    async (phone) => {
      const response = await updateProfile({ phone });

      expect(response.body.fieldErrors).toEqual({
        phone: 'Enter a 10-digit Indian mobile number.',
      });
    }
  );
});

describe('name', () => {
  it.each(['Meera', 'K. S. Iyer', "Joseph D'Souza", 'अनन्या राव', 'மீரா'])(
    'keeps %s as typed',
    async (name) => {
      const response = await updateProfile({ name });

      expect(response.body.name).toBe(name);
    }
  );

  it('loses its surplus white space', async () => {
    const response = await updateProfile({ name: '  Ananya \u00A0 Rao\n' });

    expect(response.body.name).toBe('Ananya Rao');
  });

  it.each([
    ['no letter', ' 123 ', 'Enter your name.'],
    ['a NUL character', 'Ana\u0000nya', 'Remove the hidden control character.'],
    ['101 characters', 'a'.repeat(101), 'Use at most 100 characters.'],
  ])('is rejected with %s', async (_description, name, message) => {
    const response = await updateProfile({ name });

    expect(response.body.fieldErrors).toEqual({ name: message });
  });
});

it('rejects an inactive city', async () => {
  const city = await createCity({ active: false });

  const response = await updateProfile({ cityId: city.id });

  expect(response.status).toBe(422);
});

it('ignores roles in a profile update', async () => {
  const response = await updateProfile({ roles: ['admin'] });

  expect(response.body.roles).toEqual(['tenant', 'owner']);
});
