import type { City } from '../types/api';
import type { Option } from '../types/display';
import { getKeys } from './arrays';

/** One option for each key of `record`, without an icon. */
export function toOptions<Key extends string>(
  record: Record<Key, { label: string }>
): Option<Key>[] {
  return getKeys(record).map((value) => ({ value, label: record[value].label }));
}

export function toCityOptions(cities: City[]): Option<string>[] {
  return cities.map(({ id, name }) => ({ value: id, label: name }));
}
