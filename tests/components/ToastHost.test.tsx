import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ToastHost } from '../../components/app/ToastHost';
import { AppearanceProvider } from '../../contexts/AppearanceContext';
import { showToast } from '../../utils/toast';

jest.mock('../../hooks/useKeyboardHeight', () => ({ useKeyboardHeight: () => 300 }));

beforeEach(async () => {
  jest.useFakeTimers();
  render(<ToastHost />, { wrapper: AppearanceProvider });
  await act(async () => undefined);
});

afterEach(() => jest.useRealTimers());

it('shows a toast above the open keyboard', () => {
  act(() => showToast('error', 'Not saved.'));

  expect(screen.UNSAFE_getByProps({ role: 'alert' }).props.style.marginBottom).toBe(300);
});

it('announces a toast to the screen reader', () => {
  act(() => showToast('success', 'Payment received'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Payment received');
});
