import { formatCount } from './money';

/** `formatQuantity(2, 'home')` gives `2 homes`. */
export function formatQuantity(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

/** `+919876543210` becomes `+91 98765 43210`, with no-break spaces. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+91(\d{5})(\d{5})$/, '+91\u00A0$1\u00A0$2');
}

/** The first letters of the first and the last word of `name`. */
export function getInitials(name: string): string {
  const [first = '', ...others] = name
    .split(' ')
    .filter(Boolean)
    .map((word) => [...word][0]);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}
