import type { Queryable } from '../../db/client.js';
import type { PaymentRow } from '../../db/tables/payments.js';
import {
  renderRentReceiptsPdf,
  type OwnerPan,
  type ReceiptPayment,
  type RentReceipt,
  type RentReceiptSet,
} from '../../documents/rentReceiptsDocument.js';
import { getPremisesAddress } from '../../domain/agreementTerms.js';
import { ConflictError } from '../../domain/errors.js';
import type { FileContent } from '../../domain/files.js';
import {
  formatFinancialYear,
  getFinancialYear,
  getFinancialYearSpan,
} from '../../domain/financialYears.js';
import { formatReceiptNumber, getMethodLabel } from '../../domain/receipts.js';
import { getRentPeriodEnd } from '../../domain/rentSchedule.js';
import { isPanRequired } from '../../domain/rentTax.js';
import type { Caller } from '../../domain/users.js';
import {
  findPaidPeriods,
  findPaidRents,
  type PaidPeriod,
  type PaidRent,
} from '../../repositories/rentReceipts.js';
import type { RentReceiptYear } from '../../schemas/rentReceipts.js';
import type { ServiceContext } from '../context.js';
import { findOrRequestOwnerPan } from './ownerPan.js';

function sumRent(periods: PaidPeriod[]): number {
  return periods.reduce((total, { rentPaise }) => total + rentPaise, 0);
}

/** Returns the financial years in which the tenant has paid rent, the latest first. */
export async function listRentReceiptYears(
  db: Queryable,
  tenantId: string
): Promise<RentReceiptYear[]> {
  const periods = await findPaidPeriods(db, tenantId);
  const years = new Set(periods.map(({ periodStart }) => getFinancialYear(periodStart)));

  return [...years].map((year) => {
    const yearPeriods = periods.filter(({ periodStart }) => getFinancialYear(periodStart) === year);
    return {
      year,
      label: formatFinancialYear(year),
      receiptCount: yearPeriods.length,
      totalPaise: sumRent(yearPeriods),
    };
  });
}

/** @param amountPaise The part of the capture of `due` that went towards the rent. */
function toReceiptPayment(due: PaymentRow, amountPaise: number): ReceiptPayment {
  const { paidAt, gatewayPaymentId: reference } = due;
  if (paidAt === null || reference === null) throw new Error(`Payment ${due.id} has no capture`);
  return {
    amountPaise,
    paidAt,
    reference,
    methodLabel: getMethodLabel(due),
    isToken: due.type === 'token',
  };
}

/** The names and the address come from the agreement, which outlives both accounts. */
function toRentReceipt(rent: PaidRent, ownerPan: OwnerPan): RentReceipt {
  const { due, token, agreement, periodStart } = rent;
  if (due.receiptNumber === null) throw new Error(`Payment ${due.id} has no receiptNumber`);
  return {
    serialNumber: formatReceiptNumber(due.receiptNumber),
    tenantName: agreement.tenantName,
    ownerName: agreement.ownerName,
    ownerPan,
    address: getPremisesAddress(agreement.clauses),
    periodStart,
    periodEnd: getRentPeriodEnd(rent.moveIn, periodStart),
    rentPaise: rent.rentPaise,
    payments: [
      ...(due.creditPaise > 0 ? [toReceiptPayment(token, due.creditPaise)] : []),
      ...(due.amountPaise > 0 ? [toReceiptPayment(due, due.amountPaise)] : []),
    ],
  };
}

/** Also asks each owner whose PAN is required and missing. */
export async function prepareRentReceipts(
  context: ServiceContext,
  tenantId: string,
  year: number
): Promise<RentReceiptSet> {
  const rents = await findPaidRents(context.db, tenantId, getFinancialYearSpan(year));
  const totalPaise = sumRent(rents);

  const pansByOwnerId = new Map<string, OwnerPan>();
  if (isPanRequired(totalPaise)) {
    for (const ownerId of new Set(rents.map(({ due }) => due.payeeId))) {
      pansByOwnerId.set(ownerId, await findOrRequestOwnerPan(context, ownerId));
    }
  }
  const receipts = rents.map((rent) =>
    toRentReceipt(rent, pansByOwnerId.get(rent.due.payeeId) ?? { status: 'not_required' })
  );
  return { year, totalPaise, receipts };
}

export async function getRentReceiptsPdf(
  context: ServiceContext,
  tenant: Caller,
  year: number
): Promise<FileContent> {
  const yearLabel = formatFinancialYear(year);
  const receiptSet = await prepareRentReceipts(context, tenant.id, year);
  if (receiptSet.receipts.length === 0) {
    throw new ConflictError('receipt_unavailable', `You have paid no rent for ${yearLabel}.`);
  }
  return {
    content: await renderRentReceiptsPdf(receiptSet, context.clock.now()),
    fileName: `chaabi-rent-receipts-${yearLabel}.pdf`,
  };
}
