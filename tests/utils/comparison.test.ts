import type { ComparedHome } from '../../types/api';
import { listAmenityRows, listCostRows } from '../../utils/comparison';
import { buildListing } from '../support/records/listings';

function buildComparedHome(fields: Partial<ComparedHome> = {}): ComparedHome {
  return { ...buildListing(), moveInTotalPaise: 80_000_00, ...fields };
}

it('marks the lowest amount', () => {
  const homes = [buildComparedHome(), buildComparedHome({ moveInTotalPaise: 1_14_000_00 })];

  expect(listCostRows(homes)).toContainEqual({
    label: 'Cash before move-in',
    cells: [
      { text: '₹80,000', isBest: true },
      { text: '₹1,14,000', isBest: false },
    ],
  });
});

it('marks no amount when all are equal', () => {
  const [rentRow] = listCostRows([buildComparedHome(), buildComparedHome()]);

  expect(rentRow?.cells).toMatchObject([{ isBest: false }, { isBest: false }]);
});

it('lists only the amenities that at least one home has', () => {
  const homes = [buildComparedHome({ amenities: ['gym'] }), buildComparedHome({ amenities: [] })];

  expect(listAmenityRows(homes)).toMatchObject([
    { label: 'Gym', cells: [{ text: 'Yes' }, { text: 'No' }] },
  ]);
});
