import { act, renderHook } from '@testing-library/react-native';
import { useSecondsLeft } from '../../hooks/useSecondsLeft';
import { recordServerTime } from '../../services/serverClock';

const DEADLINE = '2027-01-08T05:00:00Z';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2020-01-01') });
  recordServerTime('2027-01-08T04:59:00Z');
});
afterEach(() => jest.useRealTimers());

it("counts down by the server's clock when the phone's clock is wrong", () => {
  const { result } = renderHook(() => useSecondsLeft(DEADLINE));

  act(() => jest.advanceTimersByTime(10_000));

  expect(result.current).toBe(50);
});

it('stops at 0', () => {
  const { result } = renderHook(() => useSecondsLeft(DEADLINE));

  act(() => jest.advanceTimersByTime(90_000));

  expect(result.current).toBe(0);
});
