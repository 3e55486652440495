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
