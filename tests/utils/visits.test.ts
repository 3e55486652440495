import { formatVisitStart, groupSlotsByPeriod } from '../../utils/visits';
import { buildSlot } from '../support/records/visits';

it.each([
  ['2027-01-07T05:30:00Z', 'Yesterday · 11:00\u00A0AM'],
  ['2027-01-08T01:30:00Z', 'Today · 7:00\u00A0AM'],
  ['2027-01-09T05:30:00Z', 'Tomorrow · 11:00\u00A0AM'],
  ['2027-01-12T11:30:00Z', 'Tue, 12\u00A0Jan · 5:00\u00A0PM'],
  ['2026-12-30T11:30:00Z', '30\u00A0Dec 2026 · 5:00\u00A0PM'],
])('formats %s as %s', (startsAt, expected) => {
  expect(formatVisitStart(startsAt, '2027-01-08')).toBe(expected);
});

it.each([
  ['11:00', 'Morning'],
  ['12:00', 'Afternoon'],
  ['15:00', 'Afternoon'],
  ['16:00', 'Evening'],
])('groups a slot at %s in India under %s', (time, label) => {
  const slots = [buildSlot('slot-1', '2027-01-09', time)];

  expect(groupSlotsByPeriod(slots)).toMatchObject([{ label, slots }]);
});
