import { formatDate, formatDateTime, toBusinessDate } from '../../utils/dates';

it('starts a business date at midnight in India', () => {
  expect(toBusinessDate('2027-01-08T18:30:00.000Z')).toBe('2027-01-09');
});

it('formats an instant in India time', () => {
  expect(formatDateTime('2027-01-09T11:02:00.000Z')).toBe('9\u00A0Jan, 4:32\u00A0PM');
});

it('formats a date without shifting it', () => {
  expect(formatDate('2027-02-01', 'EEE, d MMM yyyy')).toBe('Mon, 1\u00A0Feb 2027');
});
