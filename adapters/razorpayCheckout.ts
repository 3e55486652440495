import { AppState, Platform } from 'react-native';
import RazorpayCheckout, { type CheckoutOptions } from 'react-native-razorpay';
import { LIGHT_THEME } from '../constants/theme';
import type { PaymentOrder } from '../types/api';
import type { CheckoutAdapter, CheckoutOutcome, CheckoutPayer } from '../types/checkout';

const LAUNCH_TIMEOUT_MS = 10_000;
const ANDROID_CANCEL_CODE = 0;
const IOS_CANCEL_CODE = 2;

function toCheckoutOptions(order: PaymentOrder, payer: CheckoutPayer): CheckoutOptions {
  return {
    key: order.keyId,
    order_id: order.orderId,
    amount: order.amountPaise,
    currency: order.currency,
    name: 'Chaabi',
    description: order.description,
    prefill: { name: payer.name, email: payer.email, contact: payer.phone ?? undefined },
    // Checkout draws white text on this colour in both themes.
    theme: { color: LIGHT_THEME.colors.primary },
    timeout: order.timeoutSeconds,
  };
}

/** The reason is nested differently on each platform, and can be JSON inside `description`. */
function isCancellation(rejection: { code?: unknown }): boolean {
  const cancelCode = Platform.OS === 'android' ? ANDROID_CANCEL_CODE : IOS_CANCEL_CODE;
  const content = JSON.stringify(rejection);
  return rejection.code === cancelCode || /payment[_ ]cancelled/i.test(content);
}

async function runCheckout(options: CheckoutOptions): Promise<CheckoutOutcome> {
  try {
    const { razorpay_payment_id, razorpay_order_id, razorpay_signature } =
      await RazorpayCheckout.open(options);
    return {
      type: 'success',
      result: { razorpay_payment_id, razorpay_order_id, razorpay_signature },
    };
  } catch (rejection) {
    return { type: isCancellation(Object(rejection)) ? 'cancelled' : 'failed' };
  }
}

/**
 * On Android, a launch failure leaves the library's promise pending. Checkout is an activity of its
 * own there, so an app that stays in the foreground shows that it has not launched.
 */
function watchAndroidLaunch(onFailure: () => void): () => void {
  const timer = setTimeout(onFailure, LAUNCH_TIMEOUT_MS);
  const subscription = AppState.addEventListener('change', () => clearTimeout(timer));
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

export const razorpayCheckout: CheckoutAdapter = {
  openCheckout(order, payer) {
    let stopWatching: (() => void) | undefined;
    return new Promise<CheckoutOutcome>((resolve) => {
      if (Platform.OS === 'android') {
        stopWatching = watchAndroidLaunch(() => resolve({ type: 'failed' }));
      }
      void runCheckout(toCheckoutOptions(order, payer)).then(resolve);
    }).finally(() => stopWatching?.());
  },
};
