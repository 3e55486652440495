import { screen, userEvent } from '@testing-library/react-native';
import type { PaymentSummary } from '../../../types/api';
import { pressButton } from '../../support/interactions';
import {
  buildPaidPayment,
  buildPayment,
  buildPaymentSummary,
} from '../../support/records/payments';
import { buildUser } from '../../support/records/users';
import { fakeApi, renderApp } from '../../support/renderApp';

async function renderPayments(fields: Partial<PaymentSummary> = {}) {
  fakeApi.setResponse('get', '/payments/{id}', buildPaidPayment());
  fakeApi.setResponse('get', '/payments/summary', ({ query }) =>
    buildPaymentSummary(query.type === 'deposit' ? {} : fields)
  );
  await renderApp({ path: 'payments', user: buildUser() });
}

it('invites a tenant with no payments to find a home', async () => {
  await renderPayments();

  expect(await screen.findByRole('button', { name: 'Find a home' })).toBeOnTheScreen();
});

it('offers no Pay button for a due that is processing', async () => {
  await renderPayments({ upcoming: [buildPayment({ status: 'processing', canPay: false })] });

  expect(await screen.findByRole('button', { name: 'View status' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Pay now' })).toBeNull();
});

it('filters the lists by type', async () => {
  await renderPayments({ history: [buildPaidPayment()] });

  await userEvent.press(await screen.findByRole('radio', { name: 'Deposit' }));

  expect(await screen.findByText('No deposit is due.')).toBeOnTheScreen();
  expect(screen.queryByText('February rent')).toBeNull();
});

it('opens a receipt from the history', async () => {
  await renderPayments({ history: [buildPaidPayment()] });

  await pressButton(/February rent/);

  expect(await screen.findByLabelText('Receipt no.: CH-000001')).toBeOnTheScreen();
});

it.each([
  ['upcoming', 'No deposit due'],
  ['history', 'No deposit paid yet'],
])('names the type filter in an empty %s list', async (view, expectedTitle) => {
  fakeApi.setResponse('get', '/payments', { items: [], nextCursor: null });

  await renderApp({ path: `payments/list/${view}?type=deposit`, user: buildUser() });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});
