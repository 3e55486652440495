import type { CityRow } from '../../src/db/tables/cities.js';
import type { UserRow } from '../../src/db/tables/users.js';
import type { StoredImage } from '../../src/domain/photos.js';
import type { ServiceContext } from '../../src/services/context.js';
import type { DevRuntime } from '../devRuntime.js';
import { seedAccount, TEST_ACCOUNTS } from './accounts.js';
import { CITY_NAMES, seedCity, type CityName } from './cities.js';
import { PHOTO_NAMES, storePhoto, type PhotoName } from './photoFiles.js';

type AccountName = keyof typeof TEST_ACCOUNTS;

/** The runtime, and the records that every seed step can refer to. */
export interface Seed extends DevRuntime {
  accounts: Record<AccountName, UserRow>;
  cities: Record<CityName, CityRow>;
  images: Record<PhotoName, StoredImage>;
}

async function createRecord<Key extends string, Value>(
  keys: readonly Key[],
  createValue: (key: Key) => Promise<Value>
): Promise<Record<Key, Value>> {
  const entries = await Promise.all(keys.map(async (key) => [key, await createValue(key)]));
  return Object.fromEntries(entries) as Record<Key, Value>;
}

export async function createSeed(runtime: DevRuntime): Promise<Seed> {
  const { context } = runtime;
  const accountNames = Object.keys(TEST_ACCOUNTS) as AccountName[];

  const [accounts, cities, images] = await Promise.all([
    createRecord(accountNames, (name) => seedAccount(context, TEST_ACCOUNTS[name])),
    createRecord(CITY_NAMES, (name) => seedCity(context, name)),
    createRecord(PHOTO_NAMES, (name) => storePhoto(context, name)),
  ]);
  return { ...runtime, accounts, cities, images };
}

/** Returns a context whose clock stands at `instant`, for running a real service in the past. */
export function getContextAt({ context }: Seed, instant: Date): ServiceContext {
  return { ...context, clock: { now: () => instant } };
}
