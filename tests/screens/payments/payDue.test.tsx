import { screen, waitFor } from '@testing-library/react-native';
import type { CheckoutOutcome } from '../../../types/checkout';
import { pressButton } from '../../support/interactions';
import {
  buildPaidPayment,
  buildPayment,
  buildRefund,
  CHECKOUT_RESULT,
  PAYMENT_ORDER,
} from '../../support/records/payments';
import { buildUser } from '../../support/records/users';
import { fakeApi, goOffline, renderApp } from '../../support/renderApp';

async function renderDue(outcome: CheckoutOutcome = { type: 'success', result: CHECKOUT_RESULT }) {
  const checkout = { openCheckout: jest.fn(async () => outcome) };
  fakeApi.setResponse('get', '/payments/{id}', buildPayment());
  fakeApi.setResponse('post', '/payments/{id}/order', PAYMENT_ORDER);
  fakeApi.setResponse('post', '/payments/{id}/reconcile', buildPayment());
  await renderApp({ path: 'payments/payment-1', user: buildUser(), adapters: { checkout } });
  return checkout;
}

it('sends the checkout result to the server', async () => {
  await renderDue();
  fakeApi.setResponse('post', '/payments/{id}/confirm', buildPaidPayment());

  await pressButton('Pay ₹20,000');

  expect(await screen.findByText('Payment received')).toBeOnTheScreen();
  expect(fakeApi.getRequests('post', '/payments/payment-1/confirm')).toMatchObject([
    { body: CHECKOUT_RESULT },
  ]);
});

it('tells the tenant not to pay again when the confirmation request fails', async () => {
  await renderDue();
  fakeApi.setError('post', '/payments/{id}/confirm', 500, { code: 'internal_error', message: '' });

  await pressButton('Pay ₹20,000');

  expect(await screen.findByText(/Please do not pay again/)).toBeOnTheScreen();
});

it('announces a refund when the due was voided during the checkout', async () => {
  await renderDue();
  const payment = buildPayment({ voidedAt: '2027-01-08T04:30:00Z', refunds: [buildRefund()] });
  fakeApi.setResponse('post', '/payments/{id}/confirm', payment);

  await pressButton('Pay ₹20,000');

  expect(await screen.findByText(/we are refunding your payment/)).toBeOnTheScreen();
});

it.each(['cancelled', 'failed'] as const)(
  'reports success if the server finds a capture after a %s checkout',
  async (type) => {
    await renderDue({ type });
    fakeApi.setResponse('post', '/payments/{id}/reconcile', buildPaidPayment());

    await pressButton('Pay ₹20,000');

    expect(await screen.findByText('Payment received')).toBeOnTheScreen();
  }
);

it('tells the tenant not to pay again when the bank has authorized a failed checkout', async () => {
  await renderDue({ type: 'failed' });
  fakeApi.setResponse('post', '/payments/{id}/reconcile', buildPayment({ status: 'processing' }));

  await pressButton('Pay ₹20,000');

  expect(await screen.findByText(/Please do not pay again/)).toBeOnTheScreen();
});

it('lets the tenant try again after a failed checkout', async () => {
  await renderDue({ type: 'failed' });

  await pressButton('Pay ₹20,000');

  expect(await screen.findByText(/The payment did not go through/)).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole('button', { name: 'Pay ₹20,000' })).toBeEnabled());
});

it("shows the server's refusal and opens no checkout", async () => {
  const checkout = await renderDue();
  const refusal = { code: 'payment_paid', message: 'This is already paid.' };
  fakeApi.setError('post', '/payments/{id}/order', 409, refusal);

  await pressButton('Pay ₹20,000');

  expect(await screen.findByText('This is already paid.')).toBeOnTheScreen();
  expect(checkout.openCheckout).not.toHaveBeenCalled();
});

it('disables paying while offline, and says why', async () => {
  await renderDue();
  const payButton = await screen.findByRole('button', { name: 'Pay ₹20,000' });

  goOffline();

  expect(payButton).toBeDisabled();
  expect(screen.getByText('Reconnect to pay.')).toBeOnTheScreen();
});
