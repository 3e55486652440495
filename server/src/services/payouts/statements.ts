import type { Queryable } from '../../db/client.js';
import { renderStatementCsv, type StatementLine } from '../../documents/statementCsv.js';
import { toBusinessDate, type BusinessDate } from '../../domain/dates.js';
import type { FileContent } from '../../domain/files.js';
import {
  formatFinancialYear,
  getFinancialYear,
  getFinancialYearSpan,
} from '../../domain/financialYears.js';
import { getPaymentLabel, type PaymentType } from '../../domain/payments.js';
import { formatReceiptNumber } from '../../domain/receipts.js';
import type { Caller } from '../../domain/users.js';
import {
  findFirstEntryTime,
  findLedgerRecords,
  sumLedgerBefore,
  type LedgerPayment,
  type LedgerRecord,
} from '../../repositories/ledger.js';
import type { PayoutSummary } from '../../schemas/payouts.js';
import type { ServiceContext } from '../context.js';

type LineDescription = Pick<StatementLine, 'type' | 'description' | 'paidOn' | 'reference'>;

const CREDIT_TYPE_LABELS: Record<PaymentType, string> = {
  token: 'Token',
  deposit: 'Deposit',
  rent: 'Rent',
};

function describePaymentEntry({ kind }: LedgerRecord, payment: LedgerPayment): LineDescription {
  return {
    type: kind === 'refund' ? 'Refund' : CREDIT_TYPE_LABELS[payment.type],
    description: getPaymentLabel(payment),
    paidOn: payment.paidAt && toBusinessDate(payment.paidAt),
    reference: payment.receiptNumber === null ? null : formatReceiptNumber(payment.receiptNumber),
  };
}

function describePayoutEntry({ kind, payout }: LedgerRecord): LineDescription {
  const isReversal = kind === 'reversal';
  return {
    type: isReversal ? 'Reversal' : 'Payout',
    description: isReversal ? `Payout ${payout?.status}` : 'Bank transfer',
    paidOn: null,
    // Without the prefix, a spreadsheet shows a 12-digit UTR in scientific notation.
    reference: payout?.utr ? `UTR ${payout.utr}` : null,
  };
}

function toStatementLine(record: LedgerRecord): StatementLine {
  return {
    ...(record.payment
      ? describePaymentEntry(record, record.payment)
      : describePayoutEntry(record)),
    date: toBusinessDate(record.createdAt),
    homeTitle: record.homeTitle,
    tenantName: record.tenantName,
    amountPaise: record.amountPaise,
  };
}

/** Returns each financial year from the current one back to that of the owner's first entry. */
export async function listStatementYears(
  db: Queryable,
  ownerId: string,
  today: BusinessDate
): Promise<PayoutSummary['statementYears']> {
  const firstEntryTime = await findFirstEntryTime(db, ownerId);
  if (firstEntryTime === null) return [];

  const currentYear = getFinancialYear(today);
  const yearCount = currentYear - getFinancialYear(toBusinessDate(firstEntryTime)) + 1;
  const years = Array.from({ length: yearCount }, (_, index) => currentYear - index);
  return years.map((year) => ({ year, label: formatFinancialYear(year) }));
}

export async function getStatementCsv(
  { db }: ServiceContext,
  caller: Caller,
  year: number
): Promise<FileContent> {
  const span = getFinancialYearSpan(year);
  const [openingPaise, records] = await Promise.all([
    sumLedgerBefore(db, caller.id, span.start),
    findLedgerRecords(db, caller.id, span),
  ]);
  return {
    content: renderStatementCsv(openingPaise, records.map(toStatementLine)),
    fileName: `chaabi-statement-${formatFinancialYear(year)}.csv`,
  };
}
