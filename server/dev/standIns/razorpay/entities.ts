import { randomBytes } from 'node:crypto';

// These types follow Razorpay's documentation and share nothing with the production client's schemas.

interface BaseEntity {
  id: string;
  amount: number;
  currency: string;
  /** Unix seconds. */
  created_at: number;
}

export interface OrderEntity extends BaseEntity {
  entity: 'order';
  status: 'created' | 'attempted' | 'paid';
  attempts: number;
  amount_paid: number;
  amount_due: number;
  receipt: string | null;
  /** Razorpay returns empty notes as an array. */
  notes: Record<string, string> | [];
}

export interface PaymentEntity extends BaseEntity {
  entity: 'payment';
  order_id: string;
  status: 'authorized' | 'captured' | 'refunded' | 'failed';
  method: string;
  captured: boolean;
  amount_refunded: number;
  error_code: string | null;
  error_description: string | null;
}

export interface RefundEntity extends BaseEntity {
  entity: 'refund';
  payment_id: string;
  status: 'pending' | 'processed' | 'failed';
}

export interface EntityByName {
  order: OrderEntity;
  payment: PaymentEntity;
  refund: RefundEntity;
}

/** A refusal, which the stand-in sends in Razorpay's error format. */
export class RazorpayApiError extends Error {
  constructor(
    description: string,
    readonly status = 400
  ) {
    super(description);
  }
}

export function createEntityId(prefix: 'order' | 'pay' | 'rfnd' | 'evt'): string {
  return `${prefix}_${randomBytes(7).toString('hex')}`;
}
