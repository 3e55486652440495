import { act, renderHook } from '@testing-library/react-native';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

jest.useFakeTimers();

it.each([
  [299, 'old'],
  [300, 'new'],
])('%i ms after a change returns the %s value', (elapsedMs, expectedValue) => {
  const { result, rerender } = renderHook((value: string) => useDebouncedValue(value), {
    initialProps: 'old',
  });
  rerender('new');

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(result.current).toBe(expectedValue);
});
