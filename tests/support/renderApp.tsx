import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, timeoutManager } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../App';
import { startFakeApi, type FakeApi } from '../../dev/api.fake';
import { storeCityPreference } from '../../services/cityStorage';
import { setApiUrl } from '../../services/httpClient';
import { SESSION_STORAGE_KEY } from '../../services/sessionStore';
import type { DeviceAdapters } from '../../types/adapters';
import type { User } from '../../types/api';
import { buildCity } from './records/cities';
import { buildPage, buildSearchPage } from './responses';
import { createTestAdapters } from './testAdapters';

/** The API of the running test. Set its responses before `renderApp`. */
export let fakeApi: FakeApi;

// Timers and responses run only while a test awaits `findBy`, `waitFor`, `userEvent` or `act`, and
// each of those accepts updates. Do not call `act` from a timer or a listener: it closes the queue of
// an `act` that the test is awaiting, and React then warns about the next update.

// The query cache's garbage collection timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(async () => {
  fakeApi = await startFakeApi();
  setApiUrl(fakeApi.url);
  onlineManager.setOnline(true);
  await AsyncStorage.clear();

  // By default the app has been opened in Bengaluru before.
  fakeApi.setResponse('get', '/cities', buildPage([buildCity()]));
  await storeCityPreference({ city: buildCity(), isManual: false, position: null });

  // Home mounts under every linked screen.
  fakeApi.setResponse('get', '/collections', buildPage([]));
  fakeApi.setResponse('get', '/saved-homes/ids', buildPage([]));
  fakeApi.setResponse('get', '/properties', buildSearchPage([]));
});

afterEach(() => fakeApi.close());

interface RenderOptions {
  /** The deep link to open, such as `profile/details`. */
  path?: string;
  /** The signed-in user. Without one the app runs as a guest. */
  user?: User;
  adapters?: Partial<DeviceAdapters>;
}

/** Renders the whole app against `fakeApi`, and returns the adapters that it received. */
export async function renderApp({ path = '', user, adapters: overrides }: RenderOptions = {}) {
  const adapters = { ...createTestAdapters(), ...overrides };
  if (user) {
    fakeApi.setResponse('get', '/me', user);
    await adapters.secureStorage.setItem(
      SESSION_STORAGE_KEY,
      JSON.stringify({ token: 'session-token', user })
    );
  }
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`chaabi://${path}`);

  render(<App adapters={adapters} />);
  // Lets the providers read storage and the navigator read the initial link.
  await act(async () => undefined);
  return adapters;
}

export function goOffline() {
  act(() => onlineManager.setOnline(false));
}
