import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Share } from 'react-native';
import type { Listing } from '../../../types/api';
import { pressButton } from '../../support/interactions';
import { buildListing, buildListingSummary } from '../../support/records/listings';
import { fakeApi, goOffline, renderApp } from '../../support/renderApp';
import { buildSearchPage, stallResponse } from '../../support/responses';

async function renderListing(fields: Partial<Listing> = {}) {
  fakeApi.setResponse('get', '/properties/{id}', buildListing(fields));
  await renderApp({ path: 'homes/property-1' });
  await screen.findByRole('heading', { name: 'House rules' });
}

it("shows the card's data before the listing has loaded", async () => {
  fakeApi.setResponse('get', '/properties', buildSearchPage([buildListingSummary()]));
  fakeApi.setResponse('get', '/properties/{id}', stallResponse);
  await renderApp();

  await pressButton(/Sunlit 2 BHK/);

  expect(screen.getByRole('heading', { name: 'Sunlit 2 BHK with balcony' })).toBeOnTheScreen();
  expect(screen.getByText('₹60,000')).toBeOnTheScreen();
});

it.each<[string, Partial<Listing>]>([
  ['View your booking', { bookingId: 'booking-1' }],
  ['Manage your listing', { isOwnListing: true }],
  ['See other homes', { status: 'rented' }],
])('offers "%s" in place of booking for %j', async (name, fields) => {
  await renderListing({ ...fields, canBook: false });

  expect(screen.getByRole('button', { name })).toBeEnabled();
  expect(screen.queryByRole('button', { name: 'Book now' })).toBeNull();
});

it('disables booking and says why while another tenant holds the home', async () => {
  await renderListing({ canBook: false });

  expect(screen.getByRole('button', { name: 'Book now' })).toBeDisabled();
  expect(screen.getByText(/Someone is booking this home/)).toBeOnTheScreen();
});

it('disables booking and says why while offline', async () => {
  await renderListing();

  goOffline();

  expect(screen.getByRole('button', { name: 'Book now' })).toBeDisabled();
  expect(screen.getByText('Reconnect to book a visit or this home.')).toBeOnTheScreen();
});

it('calls the owner once the phone number is shared', async () => {
  await renderListing({ ownerPhone: '+919876543210' });

  await pressButton('Call Meera');

  expect(openURL).toHaveBeenCalledWith('tel:+919876543210');
});

it("shares the home's deep link", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderListing();

  await pressButton('Share this home');

  expect(share.mock.lastCall?.[0].message).toMatch(/\nchaabi:\/\/homes\/property-1$/);
});

it('moves to a photo by its thumbnail in the full-screen gallery', async () => {
  await renderListing();
  await pressButton('Open photo 1 of 3');

  await pressButton('Show photo 3');

  expect(screen.getByRole('heading', { name: 'Photo 3 of 3' })).toBeOnTheScreen();
});
