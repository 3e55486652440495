import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import type { Booking } from '../../../types/api';
import { pressButton } from '../../support/interactions';
import { buildAgreement, buildConfirmedBooking } from '../../support/records/bookings';
import { buildPayment } from '../../support/records/payments';
import { buildUser } from '../../support/records/users';
import { fakeApi, renderApp } from '../../support/renderApp';

async function openBooking(fields: Partial<Booking> = {}) {
  fakeApi.setResponse('get', '/bookings/{id}', buildConfirmedBooking(fields));
  await renderApp({ path: 'bookings/booking-1', user: buildUser() });
  await screen.findByText('11 months from 1 Feb 2027');
}

it("opens the dialer with the owner's number", async () => {
  await openBooking();

  await pressButton('Call Meera Iyer');

  expect(openURL).toHaveBeenCalledWith('tel:+919876543210');
});

it('offers only the actions that the server allows', async () => {
  await openBooking({ canSign: false, canCancel: false, ownerPhone: null });

  expect(screen.queryByRole('button', { name: /Review and sign|Cancel booking|^Call/ })).toBeNull();
});

it('says that a payment is being confirmed', async () => {
  await openBooking({ canSign: false, nextDue: buildPayment({ status: 'processing' }) });

  expect(screen.getByText(/We are confirming the payment of ₹20,000/)).toBeOnTheScreen();
});

it("opens the agreement from Home's next step", async () => {
  fakeApi.setResponse('get', '/agreements/{id}', buildAgreement());
  fakeApi.setResponse('get', '/me/next-steps', {
    items: [
      {
        kind: 'sign_agreement',
        category: 'document',
        title: 'Agreement to sign',
        subtitle: 'By 11 Jan, 10:00 AM',
        actionLabel: 'Sign',
        dueAt: '2027-01-11T04:30:00.000Z',
        isOverdue: false,
        targetType: 'agreement',
        targetId: 'agreement-1',
        paymentId: null,
      },
    ],
    nextCursor: null,
  });
  await renderApp({ user: buildUser() });

  await pressButton('Sign: Agreement to sign');

  expect(await screen.findByLabelText('Type your full name')).toBeOnTheScreen();
});

it('promises the refund of a processing payment before a cancellation', async () => {
  await openBooking({ payments: [buildPayment({ status: 'processing' })] });

  await pressButton('Cancel booking');

  expect(await screen.findByText(/including the payment that we are still/)).toBeOnTheScreen();
});
