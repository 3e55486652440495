import { formatDailySlotCounts } from '../../utils/slotTemplates';

it.each([
  [[], 'None'],
  [[1], '1 slot a day'],
  [[9], '9 slots a day'],
  [[5, 7, 9], '5–9 slots a day'],
])('formats the daily slot counts %j as "%s"', (slotCounts, expected) => {
  expect(formatDailySlotCounts(slotCounts)).toBe(expected);
});
