import type { PaymentDetail } from '../../types/api';
import { formatPaymentTitle, getDueAppearance } from '../../utils/payments';
import { buildPayment, buildRefund } from '../support/records/payments';

const TODAY = '2027-01-08';
const VOIDED_AT = '2027-01-08T04:30:00.000Z';

it.each<[string, Partial<PaymentDetail>]>([
  ['In 3 days', { dueDate: '2027-01-11' }],
  ['Due tomorrow', { dueDate: '2027-01-09' }],
  ['Due today', { dueDate: TODAY }],
  ['Due now', { dueDate: TODAY, type: 'token' }],
  ['1 day overdue', { dueDate: '2027-01-07', status: 'overdue' }],
  ['Processing', { status: 'processing' }],
  ['No longer due', { status: 'overdue', voidedAt: VOIDED_AT }],
  ['Refund started', { status: 'paid', voidedAt: VOIDED_AT, refunds: [buildRefund()] }],
  ['Paid', { status: 'paid', refunds: [buildRefund({ reason: 'duplicate_payment' })] }],
])('labels a due "%s"', (expected, fields) => {
  expect(getDueAppearance(buildPayment(fields), TODAY).label).toBe(expected);
});

it.each([
  ['2027-02-01', 'February rent'],
  ['2028-02-01', 'Feb 2028 rent'],
])('titles the rent of %s "%s"', (periodMonth, expected) => {
  expect(formatPaymentTitle(buildPayment({ periodMonth }), TODAY)).toBe(expected);
});
