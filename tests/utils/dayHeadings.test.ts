import { formatPastDay, getDayHeading } from '../../utils/dayHeadings';

const TODAY = '2027-01-08';

it.each([
  ['2027-01-08', 'Today'],
  ['2027-01-07', 'Yesterday'],
  ['2027-01-06', 'Wed, 6\u00A0Jan'],
  ['2026-12-30', '30\u00A0Dec 2026'],
])('formats %s as %s', (date, expectedText) => {
  expect(formatPastDay(date, TODAY)).toBe(expectedText);
});

it.each([
  ['2027-01-07T18:30:00Z', null],
  ['2027-01-07T18:29:59Z', 'Yesterday'],
])('starts a day at midnight in India: %s gets the heading %s', (createdAt, expectedHeading) => {
  const previous = { createdAt: '2027-01-08T04:30:00Z' };

  expect(getDayHeading({ createdAt }, previous, TODAY)).toBe(expectedHeading);
});
