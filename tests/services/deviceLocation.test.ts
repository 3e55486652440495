import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { readPositionIfPermitted, requestPosition } from '../../services/deviceLocation';
import { setDevicePosition, setLocationPermission } from '../support/deviceLocation';

jest.useFakeTimers();

it('returns the position when the permission is granted', async () => {
  setDevicePosition({ lat: 12.9116, lng: 77.6389 });

  expect(await requestPosition()).toEqual({
    status: 'found',
    position: { lat: 12.9116, lng: 77.6389 },
  });
});

it('reports a denied permission', async () => {
  expect(await requestPosition()).toEqual({ status: 'denied' });
});

it('reports that location services are off', async () => {
  setLocationPermission(true);
  jest
    .mocked(getCurrentPositionAsync)
    .mockRejectedValue(new Error('Location services are disabled'));

  expect(await requestPosition()).toEqual({ status: 'unavailable' });
});

it('times out after exactly 10 seconds', async () => {
  setLocationPermission(true);
  jest.mocked(getCurrentPositionAsync).mockReturnValue(new Promise(() => undefined));
  const onResult = jest.fn();
  void requestPosition().then(onResult);

  await jest.advanceTimersByTimeAsync(9_999);
  expect(onResult).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onResult).toHaveBeenCalledWith({ status: 'unavailable' });
});

it('does not ask for the permission when it only reads the position', async () => {
  await readPositionIfPermitted();

  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});
