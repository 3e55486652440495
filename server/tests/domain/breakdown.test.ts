import fc from 'fast-check';
import { expect, it } from 'vitest';
import { computeBreakdown } from '../../src/domain/breakdown.js';

it.each([
  {
    depositPaise: 60_000_00,
    depositDuePaise: 55_000_00,
    firstRentDuePaise: 20_000_00,
    totalPaise: 80_000_00,
  },
  {
    depositPaise: 5_000_00,
    depositDuePaise: 0,
    firstRentDuePaise: 20_000_00,
    totalPaise: 25_000_00,
  },
  {
    depositPaise: 2_000_00,
    depositDuePaise: 0,
    firstRentDuePaise: 17_000_00,
    totalPaise: 22_000_00,
  },
  { depositPaise: 0, depositDuePaise: 0, firstRentDuePaise: 15_000_00, totalPaise: 20_000_00 },
])('credits a ₹5,000 token to a deposit of $depositPaise paise, then to the rent', (expected) => {
  const breakdown = computeBreakdown({
    rentPaise: 20_000_00,
    tokenPaise: 5_000_00,
    depositPaise: expected.depositPaise,
  });

  expect(breakdown).toMatchObject(expected);
});

it('charges exactly the total for any valid listing', () => {
  const listingAmounts = fc.integer({ min: 1_000_00, max: 5_00_000_00 }).chain((rentPaise) =>
    fc.record({
      rentPaise: fc.constant(rentPaise),
      depositPaise: fc.integer({ min: 0, max: 12 * rentPaise }),
      tokenPaise: fc.integer({ min: 500_00, max: rentPaise }),
    })
  );

  fc.assert(
    fc.property(listingAmounts, (amounts) => {
      const { tokenPaise, depositDuePaise, firstRentDuePaise, totalPaise } =
        computeBreakdown(amounts);

      expect(tokenPaise + depositDuePaise + firstRentDuePaise).toBe(totalPaise);
    })
  );
});
