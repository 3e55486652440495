import NetInfo from '@react-native-community/netinfo';
import { screen } from '@testing-library/react-native';
import { recordServerTime } from '../../../services/serverClock';
import { pressButton, pressTab } from '../../support/interactions';
import { buildUser } from '../../support/records/users';
import { buildVisit, buildVisitPage } from '../../support/records/visits';
import { fakeApi, goOffline, renderApp } from '../../support/renderApp';
import { buildPage } from '../../support/responses';

/** Freezes the phone's clock. Timers keep running. */
function setDeviceTime(instant: string) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(instant));
}

beforeEach(async () => {
  // The phone's clock is an hour behind the server's 10:00 AM.
  setDeviceTime('2027-01-08T09:00:00+05:30');
  fakeApi.setResponse('get', '/visits', buildVisitPage(buildVisit()));
  await renderApp({ path: 'visits', user: buildUser() });
  await screen.findByText('Sunlit 2 BHK with balcony');
});

afterEach(() => jest.mocked(Date.now).mockRestore());

describe('the banner', () => {
  it('gives the time of the visible data when another screen has newer data', async () => {
    fakeApi.setResponse('get', '/saved-homes', buildPage([]));
    setDeviceTime('2027-01-08T11:00:00+05:30');
    await pressTab('Saved');
    await screen.findByText('No saved homes yet');
    goOffline();
    recordServerTime('2027-01-08T12:00:00+05:30');

    await pressTab('Visits');

    expect(await screen.findByText('Showing details saved at 10:00 AM')).toBeOnTheScreen();
  });

  it('gives the date of data from an earlier day', async () => {
    setDeviceTime('2027-01-09T09:00:00+05:30');

    goOffline();

    expect(await screen.findByText('Showing details saved 8 Jan, 10:00 AM')).toBeOnTheScreen();
  });

  it('gives no time on a screen that has no cached data', async () => {
    goOffline();

    await pressTab('Payments');

    expect(await screen.findByText('Check your connection')).toBeOnTheScreen();
  });

  it('checks the connection on Retry', async () => {
    goOffline();
    jest.mocked(NetInfo.refresh).mockClear();

    await pressButton('Retry');

    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });
});

it("disables an open dialog's write and says why", async () => {
  await pressButton('Cancel');

  goOffline();

  expect(await screen.findByRole('button', { name: 'Cancel visit' })).toBeDisabled();
  expect(screen.getByText('Reconnect to do this.')).toBeOnTheScreen();
});
