import { screen, userEvent } from '@testing-library/react-native';
import { pressButton } from '../../support/interactions';
import {
  buildBooking,
  buildBookingPreview,
  buildConfirmedBooking,
} from '../../support/records/bookings';
import { buildPaidPayment, PAYMENT_ORDER } from '../../support/records/payments';
import { buildUser } from '../../support/records/users';
import { fakeApi, goOffline, renderApp } from '../../support/renderApp';

const PREVIEW_PATH = '/properties/{id}/booking-preview';

async function openBookingForm(preview = buildBookingPreview()) {
  fakeApi.setResponse('get', PREVIEW_PATH, preview);
  fakeApi.setResponse('post', '/bookings', buildBooking());
  fakeApi.setResponse('post', '/payments/{id}/order', PAYMENT_ORDER);
  fakeApi.setResponse('post', '/payments/{id}/confirm', buildPaidPayment());
  fakeApi.setResponse('get', '/bookings/{id}', buildConfirmedBooking());
  await renderApp({ path: 'homes/property-1/book', user: buildUser() });
  await screen.findByText('What you pay');
}

it('books the chosen lease on the version of the listing that it showed', async () => {
  await openBookingForm();
  fakeApi.setResponse(
    'get',
    PREVIEW_PATH,
    buildBookingPreview({ leaseMonths: 6, endDate: '2027-07-31' })
  );
  await userEvent.press(screen.getByRole('radio', { name: '6 months' }));
  await screen.findByText('Ends 31 Jul 2027');

  await pressButton('Pay token ₹5,000');

  await screen.findByText('Booking confirmed');
  expect(fakeApi.getRequests('post', '/bookings')).toMatchObject([
    {
      body: { propertyId: 'property-1', propertyVersion: 1, leaseMonths: 6, moveIn: '2027-02-01' },
    },
  ]);
});

it('shows the new terms when the listing has changed', async () => {
  await openBookingForm();
  const breakdown = { ...buildBookingPreview().breakdown, tokenPaise: 8_000_00 };
  fakeApi.setResponse('get', PREVIEW_PATH, buildBookingPreview({ propertyVersion: 2, breakdown }));
  fakeApi.setError('post', '/bookings', 409, { code: 'listing_changed', message: 'Changed.' });

  await pressButton('Pay token ₹5,000');

  expect(await screen.findByText(/The owner has just changed this listing/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay token ₹8,000' })).toBeEnabled();
});

it('disables payment while another booking awaits its token', async () => {
  await openBookingForm(buildBookingPreview({ pendingBookingId: 'booking-2' }));

  expect(screen.getByRole('button', { name: 'Pay token ₹5,000' })).toBeDisabled();
});

it('disables payment while offline, and says why', async () => {
  await openBookingForm();

  goOffline();

  expect(screen.getByRole('button', { name: 'Pay token ₹5,000' })).toBeDisabled();
  expect(screen.getByText('Reconnect to book this home.')).toBeOnTheScreen();
});
