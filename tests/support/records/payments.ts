import type {
  CheckoutResult,
  PaymentDetail,
  PaymentOrder,
  PaymentSummary,
  Refund,
} from '../../../types/api';

export const CHECKOUT_RESULT: CheckoutResult = {
  razorpay_payment_id: 'pay_1',
  razorpay_order_id: 'order_1',
  razorpay_signature: 'signature',
};

export const PAYMENT_ORDER: PaymentOrder = {
  orderId: 'order_1',
  keyId: 'rzp_test_key',
  amountPaise: 20_000_00,
  currency: 'INR',
  description: 'February rent',
  timeoutSeconds: 1800,
};

/** February's rent of ₹20,000, unpaid, as its tenant sees it. */
export function buildPayment(fields: Partial<PaymentDetail> = {}): PaymentDetail {
  return {
    id: 'payment-1',
    bookingId: 'booking-1',
    payerId: 'user-1',
    homeTitle: 'Sunlit 2 BHK with balcony',
    locality: 'HSR Layout, Sector 2',
    tenantName: 'Ananya Rao',
    ownerName: 'Meera Iyer',
    type: 'rent',
    label: 'February rent',
    periodMonth: '2027-02-01',
    periodEnd: '2027-02-28',
    amountPaise: 20_000_00,
    creditPaise: 0,
    dueDate: '2027-02-01',
    status: 'due',
    gatewayOrderId: null,
    gatewayPaymentId: null,
    receiptNumber: null,
    methodLabel: null,
    failureReason: null,
    paidAt: null,
    voidedAt: null,
    refunds: [],
    isPayer: true,
    installmentNumber: null,
    installmentOffer: [],
    isSplit: false,
    canPay: true,
    hasReceipt: false,
    ...fields,
  };
}

export function buildPaidPayment(fields: Partial<PaymentDetail> = {}): PaymentDetail {
  return buildPayment({
    status: 'paid',
    paidAt: '2027-01-08T04:30:00.000Z',
    gatewayOrderId: 'order_1',
    gatewayPaymentId: 'pay_1',
    receiptNumber: 'CH-000001',
    methodLabel: 'UPI',
    canPay: false,
    hasReceipt: true,
    ...fields,
  });
}

export function buildRefund(fields: Partial<Refund> = {}): Refund {
  return {
    id: 'refund-1',
    paymentId: 'payment-1',
    amountPaise: 20_000_00,
    reason: 'booking_cancelled',
    status: 'pending',
    gatewayRefundId: null,
    createdAt: '2027-01-08T04:30:00.000Z',
    processedAt: null,
    ...fields,
  };
}

export function buildPaymentSummary(fields: Partial<PaymentSummary> = {}): PaymentSummary {
  const { upcoming = [], history = [] } = fields;
  return {
    nextDue: upcoming[0] ?? null,
    upcoming,
    upcomingCount: upcoming.length,
    history,
    historyCount: history.length,
    leases: [],
    receiptYears: [],
    ...fields,
  };
}
