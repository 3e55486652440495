import type { PaymentEntity, RefundEntity } from '../../dev/standIns/razorpay/entities.js';
import type { AttemptRequest } from '../../dev/standIns/razorpay/operations.js';
import type { GatewayFault } from '../../dev/standIns/razorpay/store.js';
import type { TestUser } from './factories/users.js';
import { testServer } from './testServer.js';

/** Returns the id of the due's gateway order. */
export async function openOrder(tenant: TestUser, paymentId: string): Promise<string> {
  return (await tenant.api.post(`/payments/${paymentId}/order`).expect(200)).body.orderId;
}

/** Makes an attempt at the gateway. The server hears nothing of it yet. */
export function attemptPayment(
  orderId: string,
  outcome: AttemptRequest['outcome'] = 'captured',
  paymentId?: string
) {
  return testServer.standIns.razorpay.recordAttempt({ orderId, outcome, paymentId });
}

export function deliverWebhook(entity: PaymentEntity | RefundEntity) {
  return testServer.standIns.razorpay.deliverWebhook(testServer.url, entity);
}

export function confirmAttempt(tenant: TestUser, paymentId: string, attempt: PaymentEntity) {
  const result = testServer.standIns.razorpay.toCheckoutResult(attempt);
  return tenant.api.post(`/payments/${paymentId}/confirm`, result);
}

/** Pays as the app does, with no webhook, and returns the capture. */
export async function payDue(tenant: TestUser, paymentId: string) {
  const capture = await attemptPayment(await openOrder(tenant, paymentId));
  await confirmAttempt(tenant, paymentId, capture).expect(200);
  return capture;
}

export async function readPayment(viewer: TestUser, paymentId: string) {
  return (await viewer.api.get(`/payments/${paymentId}`).expect(200)).body;
}

/** Applies `fault` to the gateway's next `requestCount` requests. */
export function failGateway(fault: GatewayFault = 'server_error', requestCount = 100) {
  return testServer.standIns.razorpay.setFaults(Array(requestCount).fill(fault));
}

export function restoreGateway() {
  return testServer.standIns.razorpay.setFaults([]);
}

export function listGatewayRefunds() {
  return testServer.standIns.razorpay.listEntities('refund');
}
