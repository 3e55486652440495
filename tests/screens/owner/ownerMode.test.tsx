import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressBackButton, pressButton } from '../../support/interactions';
import {
  buildListingCounts,
  buildMonthlyIncome,
  buildOwnedListing,
  buildOwnerOverview,
} from '../../support/records/owners';
import { buildUser } from '../../support/records/users';
import { fakeApi, renderApp } from '../../support/renderApp';

beforeEach(() => {
  fakeApi.setResponse('get', '/owner/overview', buildOwnerOverview());
});

it('swaps the tabs when Owner is chosen on Profile', async () => {
  await renderApp({ path: 'profile', user: buildUser() });

  await userEvent.press(await screen.findByRole('tab', { name: 'Owner' }));

  expect(screen.getByRole('tab', { name: 'Leases' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Saved' })).toBeNull();
});

it("switches to owner mode for a link to an owner's tab", async () => {
  await renderApp({ path: 'owner', user: buildUser() });

  await userEvent.press(await screen.findByRole('tab', { name: 'Profile' }));

  expect(screen.getByRole('tab', { name: 'Owner' })).toBeSelected();
});

it("shows a guest the tenant's tabs although owner mode is stored", async () => {
  await AsyncStorage.setItem('chaabi.mode', 'owner');

  await renderApp({ path: 'profile' });

  expect(await screen.findByRole('tab', { name: 'Saved' })).toBeOnTheScreen();
});

it("returns to Overview on Android's back button in owner mode", async () => {
  await renderApp({ path: 'owner', user: buildUser() });
  await userEvent.press(await screen.findByRole('tab', { name: 'Profile' }));

  await pressBackButton();

  expect(screen.getByRole('tab', { name: 'Overview' })).toBeSelected();
});

it('invites an owner with no listing to add one', async () => {
  await renderApp({ path: 'owner', user: buildUser() });

  expect(await screen.findByRole('button', { name: 'Add property' })).toBeOnTheScreen();
});

it('shows the rent of the month that is chosen in the chart', async () => {
  const months = [
    buildMonthlyIncome({ month: '2026-12', rentReceivedPaise: 1_14_000_00 }),
    buildMonthlyIncome(),
  ];
  fakeApi.setResponse(
    'get',
    '/owner/overview',
    buildOwnerOverview({ months, listingCounts: buildListingCounts({ rented: 3 }) })
  );
  await renderApp({ path: 'owner', user: buildUser() });

  await userEvent.press(await screen.findByRole('radio', { name: /December 2026/ }));

  expect(screen.getByText('₹1,14,000')).toBeOnTheScreen();
});

it("shows a rejected listing's reason in the list", async () => {
  const items = [buildOwnedListing({ status: 'rejected', rejectReason: 'Add clear photos.' })];
  fakeApi.setResponse('get', '/owner/properties', {
    items,
    nextCursor: null,
    listingCounts: buildListingCounts({ rejected: 1 }),
  });

  await renderApp({ path: 'owner/listings', user: buildUser() });

  expect(await screen.findByText('Add clear photos.')).toBeOnTheScreen();
});

it('steps the Rent tab back into the previous year', async () => {
  fakeApi.setResponse('get', '/owner/income/{month}', buildMonthlyIncome());
  await renderApp({ path: 'owner/rent', user: buildUser() });
  await screen.findAllByText('₹0');

  await pressButton('Previous month');

  await waitFor(() => expect(fakeApi.getRequests('get', '/owner/income/2026-12')).toHaveLength(1));
});

it("loads the month's totals too when the Rent tab's list is retried", async () => {
  const error = { code: 'rate_limited', message: 'Too many requests.' };
  fakeApi.setError('get', '/owner/income/{month}', 429, error);
  fakeApi.setError('get', '/owner/payments/received', 429, error);
  await renderApp({ path: 'owner/rent', user: buildUser() });
  await screen.findByText('That did not load');
  const income = buildMonthlyIncome({ rentReceivedPaise: 48_000_00 });
  fakeApi.setResponse('get', '/owner/income/{month}', income);

  await pressButton('Try again');

  expect(await screen.findByText('₹48,000')).toBeOnTheScreen();
});
