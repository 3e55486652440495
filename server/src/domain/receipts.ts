const METHOD_LABELS = new Map([
  ['upi', 'UPI'],
  ['card', 'Card'],
  ['netbanking', 'Net banking'],
  ['wallet', 'Wallet'],
  ['emi', 'EMI'],
]);

export function formatReceiptNumber(serialNumber: number): string {
  return `CH-${String(serialNumber).padStart(6, '0')}`;
}

/** Names how a paid due was paid. */
export function getMethodLabel(due: { amountPaise: number; method: string | null }): string {
  if (due.amountPaise === 0) return 'Token credit';
  return METHOD_LABELS.get(due.method ?? '') ?? 'Online';
}
