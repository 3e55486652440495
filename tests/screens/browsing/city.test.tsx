import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { requestForegroundPermissionsAsync } from 'expo-location';
import { storeCityPreference } from '../../../services/cityStorage';
import { setDevicePosition } from '../../support/deviceLocation';
import { pressButton } from '../../support/interactions';
import { buildCity } from '../../support/records/cities';
import { buildListing, buildListingSummary } from '../../support/records/listings';
import { buildUser } from '../../support/records/users';
import { fakeApi, renderApp } from '../../support/renderApp';
import { buildPage, buildSearchPage } from '../../support/responses';

const JAIPUR_POSITION = { lat: 26.9124, lng: 75.7873 };
const pune = buildCity({
  id: 'city-2',
  name: 'Pune',
  formerNames: ['Poona'],
  lat: 18.5204,
  lng: 73.8567,
});

beforeEach(() => {
  fakeApi.setResponse('get', '/cities', buildPage([buildCity(), pune]));
  fakeApi.setResponse('get', '/properties', buildSearchPage([buildListingSummary()]));
});

describe('on a fresh install', () => {
  beforeEach(() => AsyncStorage.clear());

  it('offers Settings when location is denied', async () => {
    await renderApp();

    await pressButton('Settings');

    expect(openSettings).toHaveBeenCalled();
  });

  it('says that Chaabi is not available outside every city', async () => {
    setDevicePosition(JAIPUR_POSITION);

    await renderApp();

    expect(await screen.findByText(/Not yet available here/)).toBeOnTheScreen();
  });

  it('does not ask for location over a linked screen', async () => {
    fakeApi.setResponse('get', '/properties/{id}', buildListing());

    await renderApp({ path: 'homes/property-1' });

    await screen.findByRole('heading', { name: 'Sunlit 2 BHK with balcony' });
    expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('on a later launch', () => {
  it('falls back to the saved city when location is denied', async () => {
    await renderApp();

    expect(await screen.findByRole('heading', { name: 'New in Bengaluru' })).toBeOnTheScreen();
  });

  it('follows the phone to another city', async () => {
    setDevicePosition(pune);

    await renderApp();

    expect(await screen.findByRole('button', { name: 'Pune, change city' })).toBeOnTheScreen();
  });

  it('keeps a manually chosen city', async () => {
    await storeCityPreference({ city: buildCity(), isManual: true, position: null });
    setDevicePosition(pune);

    await renderApp();

    await screen.findByText('Sunlit 2 BHK with balcony');
    expect(screen.getByRole('heading', { name: 'New in Bengaluru' })).toBeOnTheScreen();
  });

  it('explains the saved city while the phone is outside every city', async () => {
    setDevicePosition(JAIPUR_POSITION);

    await renderApp();

    expect(
      await screen.findByText('Not yet available here. Showing homes in Bengaluru.')
    ).toBeOnTheScreen();
  });
});

describe('the city picker', () => {
  it('saves the choice to the profile', async () => {
    fakeApi.setResponse('patch', '/me', buildUser({ cityId: 'city-2' }));
    await renderApp({ path: 'cities', user: buildUser() });

    await pressButton(/Pune/);

    await waitFor(() =>
      expect(fakeApi.getRequests('patch', '/me')).toMatchObject([{ body: { cityId: 'city-2' } }])
    );
  });

  it('replaces a manual choice on "Use my location"', async () => {
    await storeCityPreference({ city: buildCity(), isManual: true, position: null });
    setDevicePosition(pune);
    await renderApp({ path: 'cities' });

    await pressButton('Use my location');

    expect(await screen.findByRole('button', { name: 'Pune, change city' })).toBeOnTheScreen();
  });
});
