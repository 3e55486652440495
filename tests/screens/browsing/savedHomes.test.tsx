import { screen, userEvent, waitFor } from '@testing-library/react-native';
import * as openListingHook from '../../../hooks/useOpenListing';
import * as savedHomeHooks from '../../../hooks/useSavedHomes';
import type { ListingSummary, SavedHome } from '../../../types/api';
import { pressButton } from '../../support/interactions';
import { buildListingSummary } from '../../support/records/listings';
import { buildUser } from '../../support/records/users';
import { fakeApi, renderApp } from '../../support/renderApp';
import { buildPage, buildSearchPage, stallResponse } from '../../support/responses';

const user = buildUser();

function buildListings(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildListingSummary({ id: `property-${index + 1}`, title: `Home ${index + 1}` })
  );
}

function toSavedHome(listing: ListingSummary): SavedHome {
  return { id: listing.id, title: listing.title, locality: listing.locality, listing };
}

function setSuggestedHomes(items: ListingSummary[]) {
  fakeApi.setResponse('get', '/properties', buildSearchPage(items));
}

function setSavedHomes(items: SavedHome[]) {
  fakeApi.setResponse('get', '/saved-homes', buildPage(items));
  fakeApi.setResponse('get', '/saved-homes/ids', buildPage(items.map((home) => home.id)));
}

function waitForSaveRequest() {
  return waitFor(() =>
    expect(fakeApi.getRequests('put', '/saved-homes/property-1')).toHaveLength(1)
  );
}

beforeEach(() => {
  setSuggestedHomes(buildListings(1));
  fakeApi.setResponse(
    'put',
    '/saved-homes/{id}',
    () => void setSavedHomes(buildListings(1).map(toSavedHome))
  );
  fakeApi.setResponse('delete', '/saved-homes/{id}', () => void setSavedHomes([]));
});

it('fills the heart before the server answers', async () => {
  fakeApi.setResponse('put', '/saved-homes/{id}', stallResponse);
  await renderApp({ user });

  await pressButton('Save this home');

  expect(await screen.findByRole('button', { name: 'Remove from saved' })).toBeOnTheScreen();
});

it('empties the heart again when the server refuses', async () => {
  fakeApi.setError('put', '/saved-homes/{id}', 409, {
    code: 'saved_home_limit',
    message: 'You have saved 200 homes.',
  });
  await renderApp({ user });

  await pressButton('Save this home');

  await screen.findByText('You have saved 200 homes.');
  expect(await screen.findByRole('button', { name: 'Save this home' })).toBeOnTheScreen();
});

it('re-renders only the heart of the saved card', async () => {
  setSuggestedHomes(buildListings(3));
  await renderApp({ user });
  const [firstHeart] = await screen.findAllByRole('button', { name: 'Save this home' });
  // Each card calls the first hook, and each heart the second, once per render.
  const cardRenders = jest.spyOn(openListingHook, 'useOpenListing');
  const heartRenders = jest.spyOn(savedHomeHooks, 'useIsHomeSaved');

  await userEvent.press(firstHeart!);
  await waitFor(() => expect(fakeApi.getRequests('get', '/saved-homes/ids')).toHaveLength(2));

  expect(cardRenders).not.toHaveBeenCalled();
  expect(new Set(heartRenders.mock.calls.flat())).toEqual(new Set(['property-1']));
});

it('saves the home after a guest signs in', async () => {
  fakeApi.setResponse('post', '/auth/google', { token: 'session-token', user });
  await renderApp();
  await pressButton('Save this home');

  await pressButton('Continue with Google');

  await waitForSaveRequest();
  expect(await screen.findByRole('button', { name: 'Remove from saved' })).toBeOnTheScreen();
});

it('marks rented and unlisted homes in the Saved tab', async () => {
  setSavedHomes([
    toSavedHome(buildListingSummary({ status: 'rented' })),
    { id: 'property-2', title: 'Home 2', locality: 'Hebbal', listing: null },
  ]);

  await renderApp({ path: 'saved', user });

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  expect(screen.getByText('Not listed right now')).toBeOnTheScreen();
});

it('restores a removed home on Undo', async () => {
  setSavedHomes(buildListings(1).map(toSavedHome));
  await renderApp({ path: 'saved', user });
  await pressButton('Remove from saved');
  await screen.findByText('No saved homes yet');

  await pressButton('Undo');

  expect(await screen.findByText('Home 1')).toBeOnTheScreen();
});

it('selects at most three homes to compare', async () => {
  setSavedHomes(buildListings(4).map(toSavedHome));
  await renderApp({ path: 'saved', user });
  await pressButton('Compare');

  for (const checkbox of screen.getAllByRole('checkbox')) await userEvent.press(checkbox);

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
});
