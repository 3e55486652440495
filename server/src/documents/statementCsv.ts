import { stringify } from 'csv-stringify/sync';
import type { BusinessDate } from '../domain/dates.js';
import { PAISE_PER_RUPEE } from '../domain/money.js';

const COLUMN_HEADERS = {
  date: 'Date',
  type: 'Type',
  description: 'Description',
  homeTitle: 'Home',
  tenantName: 'Tenant',
  paidOn: 'Tenant paid on',
  reference: 'Reference',
  credit: 'Credit (INR)',
  debit: 'Debit (INR)',
  balance: 'Balance (INR)',
};

/** A number is an amount in paise. Formula escaping leaves its minus sign alone. */
type CsvRow = Partial<Record<keyof typeof COLUMN_HEADERS, string | number | null>>;

export interface StatementLine {
  date: BusinessDate;
  type: string;
  description: string;
  homeTitle: string | null;
  tenantName: string | null;
  paidOn: BusinessDate | null;
  reference: string | null;
  /** Negative for a debit. */
  amountPaise: number;
}

/** Has no symbol and no digit grouping, so that a spreadsheet reads it as a number. */
function formatDecimalRupees(amountPaise: number): string {
  return (amountPaise / PAISE_PER_RUPEE).toFixed(2);
}

export function renderStatementCsv(openingPaise: number, lines: StatementLine[]): Buffer {
  let balancePaise = openingPaise;
  const rows: CsvRow[] = [{ type: 'Opening balance', balance: balancePaise }];
  for (const { amountPaise, ...cells } of lines) {
    balancePaise += amountPaise;
    rows.push({
      ...cells,
      credit: amountPaise > 0 ? amountPaise : null,
      debit: amountPaise < 0 ? -amountPaise : null,
      balance: balancePaise,
    });
  }
  rows.push({ type: 'Closing balance', balance: balancePaise });

  // Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
  return Buffer.from(
    stringify(rows, {
      columns: COLUMN_HEADERS,
      header: true,
      bom: true,
      record_delimiter: 'windows',
      escape_formulas: true,
      cast: { number: formatDecimalRupees },
    })
  );
}
