import { screen } from '@testing-library/react-native';
import type { PaymentSummary } from '../../../types/api';
import { pressButton } from '../../support/interactions';
import { buildBookingPreview } from '../../support/records/bookings';
import { buildPayment, buildPaymentSummary } from '../../support/records/payments';
import { buildUser } from '../../support/records/users';
import { fakeApi, goOffline, renderApp } from '../../support/renderApp';

const LARGE_DEPOSIT = buildPayment({
  type: 'deposit',
  label: 'Security deposit',
  periodMonth: null,
  amountPaise: 1_50_000_00,
  installmentOffer: [
    { amountPaise: 75_000_00, dueDate: '2027-02-01' },
    { amountPaise: 75_000_00, dueDate: '2027-02-02' },
  ],
});

async function renderPayments(fields: Partial<PaymentSummary>) {
  fakeApi.setResponse('get', '/payments/summary', buildPaymentSummary(fields));
  await renderApp({ path: 'payments', user: buildUser() });
}

it('shows the installments before it splits a deposit', async () => {
  await renderPayments({ upcoming: [LARGE_DEPOSIT] });

  await pressButton(/Pay in 2 installments/);

  expect(await screen.findByLabelText('2. Due Tue, 2 Feb: ₹75,000')).toBeOnTheScreen();
  expect(fakeApi.getRequests('post', '/payments/payment-1/split')).toEqual([]);
});

it('says why a split was refused', async () => {
  const error = { code: 'payment_paid', message: 'This is already paid.' };
  fakeApi.setError('post', '/payments/{id}/split', 409, error);
  await renderPayments({ upcoming: [LARGE_DEPOSIT] });
  await pressButton(/Pay in 2 installments/);

  await pressButton('Split deposit');

  expect(await screen.findByText('This is already paid.')).toBeOnTheScreen();
});

it('disables the download of rent receipts while offline', async () => {
  const receiptYear = { year: 2026, label: '2026-27', receiptCount: 2, totalPaise: 40_000_00 };
  await renderPayments({ upcoming: [buildPayment()], receiptYears: [receiptYear] });
  const button = await screen.findByRole('button', { name: /rent receipts for 2026-27/ });

  goOffline();

  expect(button).toBeDisabled();
  expect(screen.getByText(/Reconnect to download/)).toBeOnTheScreen();
});

it("shows the preview's TDS notice on the booking screen", async () => {
  const preview = buildBookingPreview({ tdsNotice: 'You have TDS duties.' });
  fakeApi.setResponse('get', '/properties/{id}/booking-preview', preview);

  await renderApp({ path: 'homes/property-1/book', user: buildUser() });

  expect(await screen.findByText('You have TDS duties.')).toBeOnTheScreen();
});
