import { screen, userEvent, waitFor } from '@testing-library/react-native';
import type { PayableOwner, PayoutSummary } from '../../../types/api';
import { pressButton } from '../../support/interactions';
import { buildAdmin } from '../../support/records/admin';
import { buildPayableOwner, buildPayout, buildPayoutSummary } from '../../support/records/payouts';
import { buildUser } from '../../support/records/users';
import { fakeApi, goOffline, renderApp } from '../../support/renderApp';
import { buildPage } from '../../support/responses';

const admin = buildAdmin();

async function renderAsOwner(path: string, fields: Partial<PayoutSummary> = {}) {
  fakeApi.setResponse('get', '/payouts', buildPage([]));
  fakeApi.setResponse('get', '/payouts/summary', buildPayoutSummary(fields));
  await renderApp({ path, user: buildUser() });
}

async function renderQueue(fields: Partial<PayableOwner> = {}) {
  fakeApi.setResponse('get', '/admin/payable-owners', buildPage([buildPayableOwner(fields)]));
  await renderApp({ path: 'admin/payouts', user: admin });
}

it('shows the three balances on the Rent tab', async () => {
  await renderAsOwner('owner/rent');

  expect(await screen.findByLabelText('Held: ₹5,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Payable to you: ₹20,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Paid out: ₹1,80,000')).toBeOnTheScreen();
});

it('offers no statement before the first credit', async () => {
  await renderAsOwner('payouts', { statementYears: [] });

  expect(await screen.findByText('No payouts yet')).toBeOnTheScreen();
  expect(screen.queryByText('Yearly statements')).toBeNull();
});

it('shows the error of a refused field and keeps the input', async () => {
  fakeApi.setError('put', '/me/payout-account', 422, {
    code: 'validation_failed',
    message: 'Check your input.',
    fieldErrors: { pan: 'This is not a valid PAN.' },
  });
  await renderAsOwner('profile/payout-details', { account: null });
  await userEvent.paste(await screen.findByLabelText('PAN'), 'ABC');

  await pressButton('Save details');

  expect(await screen.findByText('This is not a valid PAN.')).toBeOnTheScreen();
  expect(screen.getByLabelText('PAN')).toHaveDisplayValue('ABC');
});

it('asks for the account number again when the details are changed', async () => {
  await renderAsOwner('profile/payout-details');

  await pressButton('Change details');

  expect(await screen.findByLabelText('Account holder')).toHaveDisplayValue('Meera Iyer');
  expect(screen.getByLabelText('Account number')).toHaveDisplayValue('');
});

it('says why an owner cannot be paid', async () => {
  await renderQueue({ blockedReason: 'The owner has not added a bank account.' });

  expect(await screen.findByText('The owner has not added a bank account.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Start payout/ })).toBeNull();
});

it('closes the confirmation when another admin started the payout first', async () => {
  const message = 'Another admin may have started a payout.';
  fakeApi.setError('post', '/admin/payouts', 409, { code: 'payout_exceeds_balance', message });
  await renderQueue();
  await pressButton('Start payout to Meera Iyer');

  await pressButton('Yes, start');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Pay ₹80,000 to Meera Iyer?')).toBeNull());
});

it('disables starting a payout while offline', async () => {
  await renderQueue();
  await screen.findByText('₹80,000');

  goOffline();

  expect(screen.getByRole('button', { name: 'Start payout to Meera Iyer' })).toBeDisabled();
});

it('tells a second admin who is making the transfer', async () => {
  fakeApi.setResponse('get', '/payouts/{id}', buildPayout({ bankAccount: null }));

  await renderApp({ path: 'payouts/payout-1', user: admin });

  expect(await screen.findByText(/Priya Menon is making this transfer/)).toBeOnTheScreen();
});
