import { toCityFormValues, toCityInput } from '../../utils/cityForm';

const EMPTY_VALUES = toCityFormValues(undefined);

it.each(['12.9716', ' 12.9716 ', '12,9716', '12.9716° N'])('reads the latitude %j', (lat) => {
  expect(toCityInput({ ...EMPTY_VALUES, lat }).lat).toBe(12.9716);
});

it.each(['', '12° 58′', '12.97, 77.59', '12.9716° S'])('does not guess the latitude %j', (lat) => {
  expect(toCityInput({ ...EMPTY_VALUES, lat }).lat).toBeNaN();
});

it('splits former names at commas', () => {
  expect(toCityInput({ ...EMPTY_VALUES, formerNames: 'Cochin , Ernakulam,' }).formerNames).toEqual([
    'Cochin',
    'Ernakulam',
  ]);
});
