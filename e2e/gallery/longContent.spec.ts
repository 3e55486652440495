import type { Page } from '../../types/api';
import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { findCity } from '../support/listings';
import { rewriteResponses } from '../support/network';
import { captureScreen } from '../support/screenshots';
import { getResultCards, openResults } from '../support/search';

/** Close to the limits of a listing. */
const LARGEST_VALUES = {
  title:
    'Spacious east-facing duplex penthouse with a private terrace garden near Sri Venkateshwara Temple',
  locality: 'Rajarajeshwarinagar, Ideal Homes Township, Kenchenahalli Extension, 2nd Stage',
  rentPaise: 5_00_000_00,
  depositPaise: 60_00_000_00,
  tokenPaise: 5_00_000_00,
  maintenancePaise: 1_00_000_00,
  moveInTotalPaise: 65_00_000_00,
};

function enlargeItems(list: Page<object>): Page<object> {
  return { ...list, items: list.items.map((home) => ({ ...home, ...LARGEST_VALUES })) };
}

test('homes with long names and large amounts', async ({ page, api, signInAs }) => {
  await signInAs(ACCOUNTS.newTenant);
  const { items } = await api.get(`/properties?cityId=${(await findCity(api)).id}&limit=3`);
  const propertyIds = items.map((home: { id: string }) => home.id);
  await rewriteResponses(page, api, '/comparison', enlargeItems);
  await rewriteResponses(page, api, '/properties', enlargeItems);
  await rewriteResponses<object>(page, api, '/properties/', (home) => ({
    ...home,
    ...LARGEST_VALUES,
  }));

  await openResults(page);
  await captureScreen(page, 'long-content/results');

  await page.getByRole('button', { name: 'Map', exact: true }).click();
  await captureScreen(page, 'long-content/map');

  await getResultCards(page).first().click();
  await expect(page.getByText('Listed by')).toBeVisible();
  await page.getByRole('heading', { name: 'Amenities' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'long-content/detail');

  await page.goto(`/compare/${propertyIds.join(',')}`);
  await expect(page.getByRole('heading', { name: 'Costs' })).toBeVisible();
  await captureScreen(page, 'long-content/comparison');
});
