import { onlineManager } from '@tanstack/react-query';
import { AppState, NativeModules } from 'react-native';
import { monitorConnectivity, recheckConnectivity } from '../../services/connectivity';

// The library's own JavaScript runs here, on jest-expo's mock of its native module.
jest.unmock('@react-native-community/netinfo');

const fetchMock = jest.spyOn(globalThis, 'fetch');
let stopMonitoring: () => void;

/** Android's native state has `isInternetReachable`. That of iOS does not. */
async function startMonitoring(nativeState: object, isApiReachable: boolean) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(nativeState);
  setApiReachable(isApiReachable);
  stopMonitoring = monitorConnectivity();
  await jest.advanceTimersByTimeAsync(0);
}

function setApiReachable(isReachable: boolean) {
  fetchMock.mockResolvedValue({ ok: isReachable } as Response);
}

async function runRecheck() {
  recheckConnectivity();
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
  onlineManager.setOnline(true);
});

afterEach(() => {
  stopMonitoring();
  jest.useRealTimers();
});

it('is offline without a network', async () => {
  await startMonitoring({ isConnected: false }, true);

  expect(onlineManager.isOnline()).toBe(false);
});

it('is offline while the API is down', async () => {
  await startMonitoring({ isConnected: true }, false);

  expect(onlineManager.isOnline()).toBe(false);
});

it('is online 5 seconds after the API recovers', async () => {
  await startMonitoring({ isConnected: true }, false);

  setApiReachable(true);
  await jest.advanceTimersByTimeAsync(5000);

  expect(onlineManager.isOnline()).toBe(true);
});

it('stays offline through a recheck when Android reaches the internet but not the API', async () => {
  await startMonitoring({ isConnected: true, isInternetReachable: true }, false);
  const onOnlineChange = jest.fn();
  const unsubscribe = onlineManager.subscribe(onOnlineChange);

  await runRecheck();
  unsubscribe();

  expect(onOnlineChange).not.toHaveBeenCalled();
});

it('is online after a recheck when the API responds on a network that Android has not validated', async () => {
  await startMonitoring({ isConnected: true, isInternetReachable: false }, true);

  await runRecheck();

  expect(onlineManager.isOnline()).toBe(true);
});
