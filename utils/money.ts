export const PAISE_PER_RUPEE = 100;

/** Groups digits the Indian way: 114000 becomes `1,14,000`. Hermes's `Intl` differs between phones. */
export function formatCount(count: number): string {
  return String(count).replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
}

/** 11400000 becomes `₹1,14,000`. Paise appear only when there are any. */
export function formatRupees(amountPaise: number): string {
  const sign = amountPaise < 0 ? '−' : '';
  const rupees = Math.floor(Math.abs(amountPaise) / PAISE_PER_RUPEE);
  const paise = Math.abs(amountPaise) % PAISE_PER_RUPEE;
  const fraction = paise === 0 ? '' : `.${String(paise).padStart(2, '0')}`;
  return `${sign}₹${formatCount(rupees)}${fraction}`;
}

/** `₹20,000 /month`, with a space that does not break. */
export function formatMonthlyRent(rentPaise: number): string {
  return `${formatRupees(rentPaise)}\u00A0/month`;
}

const COMPACT_UNITS = [
  { suffix: 'Cr', rupees: 1_00_00_000 },
  { suffix: 'L', rupees: 1_00_000 },
  { suffix: 'K', rupees: 1_000 },
];

/** 15000000 becomes `₹1.5L`. It rounds, so it suits a chart's axis and not a price. */
export function formatCompactRupees(amountPaise: number): string {
  const rupees = amountPaise / PAISE_PER_RUPEE;
  const unit = COMPACT_UNITS.find((candidate) => rupees >= candidate.rupees);
  if (!unit) return formatRupees(amountPaise);
  return `₹${Number((rupees / unit.rupees).toFixed(1))}${unit.suffix}`;
}

export function sumAmounts(items: { amountPaise: number }[]): number {
  return items.reduce((totalPaise, { amountPaise }) => totalPaise + amountPaise, 0);
}
