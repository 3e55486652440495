export const PAISE_PER_RUPEE = 100;

const rupeeFormat = new Intl.NumberFormat('en-IN', {
  style: 'currency',
  currency: 'INR',
  trailingZeroDisplay: 'stripIfInteger',
});

export function toPaise(wholeRupees: number): number {
  return wholeRupees * PAISE_PER_RUPEE;
}

export function sumAmounts(items: { amountPaise: number }[]): number {
  return items.reduce((totalPaise, item) => totalPaise + item.amountPaise, 0);
}

/** Formats with Indian digit grouping: 11400000 becomes `₹1,14,000`. */
export function formatRupees(amountPaise: number): string {
  return rupeeFormat.format(amountPaise / PAISE_PER_RUPEE);
}
