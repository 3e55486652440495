import { AppState, Platform } from 'react-native';
import RazorpayCheckout from 'react-native-razorpay';
import { razorpayCheckout } from '../../adapters/razorpayCheckout';
import { CHECKOUT_RESULT, PAYMENT_ORDER } from '../support/records/payments';

jest.mock('react-native-razorpay', () => ({ __esModule: true, default: { open: jest.fn() } }));

const PAYER = { name: 'Ananya Rao', email: 'ananya@example.com', phone: '+919123456780' };
const openMock = jest.mocked(RazorpayCheckout.open);

function openCheckoutOn(platform: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  return razorpayCheckout.openCheckout(PAYMENT_ORDER, PAYER);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
});

afterEach(() => jest.useRealTimers());

it("opens Checkout with the server's order and the payer's details", async () => {
  openMock.mockResolvedValue(CHECKOUT_RESULT);

  await openCheckoutOn('ios');

  expect(openMock).toHaveBeenLastCalledWith(
    expect.objectContaining({
      key: 'rzp_test_key',
      order_id: 'order_1',
      amount: 20_000_00,
      currency: 'INR',
      name: 'Chaabi',
      timeout: 1800,
      prefill: { name: 'Ananya Rao', email: 'ananya@example.com', contact: '+919123456780' },
    })
  );
});

it('returns the signed result of a successful payment', async () => {
  openMock.mockResolvedValue(CHECKOUT_RESULT);

  expect(await openCheckoutOn('android')).toEqual({ type: 'success', result: CHECKOUT_RESULT });
});

it.each([
  ['android', { code: 0, description: '' }, 'cancelled'],
  ['android', { code: 1, description: '{"error":{"reason":"payment_cancelled"}}' }, 'cancelled'],
  ['android', { code: 2, description: 'Network error' }, 'failed'],
  ['ios', { code: 2, description: '' }, 'cancelled'],
  ['ios', { code: 0, details: { error: { reason: 'payment_cancelled' } } }, 'cancelled'],
  ['ios', { code: 0, description: 'Network error' }, 'failed'],
  ['ios', undefined, 'failed'],
] as const)('on %s reads the rejection %j as %s', async (platform, rejection, type) => {
  openMock.mockRejectedValue(rejection);

  expect(await openCheckoutOn(platform)).toEqual({ type });
});

it('fails on Android when Checkout has not launched after 10 seconds', async () => {
  openMock.mockReturnValue(new Promise(() => undefined));
  const outcome = openCheckoutOn('android');

  jest.advanceTimersByTime(10_000);

  expect(await outcome).toEqual({ type: 'failed' });
});

it('waits for the payment on Android once Checkout has launched', async () => {
  openMock.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 60_000, CHECKOUT_RESULT)));
  const outcome = openCheckoutOn('android');

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('background');
  jest.advanceTimersByTime(60_000);

  expect(await outcome).toMatchObject({ type: 'success' });
});
