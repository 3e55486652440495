import AsyncStorage from '@react-native-async-storage/async-storage';
import { getServerTime, recordServerTime, restoreServerClock } from '../../services/serverClock';

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-08T03:00:00Z') });
  await AsyncStorage.clear();
  await restoreServerClock();
});

it("stores the offset of the phone's clock", async () => {
  recordServerTime('2027-01-08T04:00:00Z');

  expect(await AsyncStorage.getItem('chaabi.clockOffset')).toBe('3600000');
});

it('does not store a change that latency explains', async () => {
  recordServerTime('2027-01-08T04:00:00Z');

  recordServerTime('2027-01-08T04:00:01Z');

  expect(await AsyncStorage.getItem('chaabi.clockOffset')).toBe('3600000');
});

it('applies the stored offset before any response', async () => {
  await AsyncStorage.setItem('chaabi.clockOffset', '3600000');

  await restoreServerClock();

  expect(getServerTime()).toEqual(new Date('2027-01-08T04:00:00Z'));
});
