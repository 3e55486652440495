import { onlineManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { useImageRetry } from '../../hooks/useImageRetry';

beforeEach(() => onlineManager.setOnline(false));

it('retries a failed image when the connection returns', () => {
  const { result } = renderHook(useImageRetry);
  act(() => result.current.handleError());

  act(() => onlineManager.setOnline(true));

  expect(result.current.attemptCount).toBe(2);
});

it('does not reload an image that has loaded', () => {
  const { result } = renderHook(useImageRetry);

  act(() => onlineManager.setOnline(true));

  expect(result.current.attemptCount).toBe(1);
});
