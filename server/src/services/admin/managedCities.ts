import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from '../../db/client.js';
import type { CityRow } from '../../db/tables/cities.js';
import { INDIAN_STATES } from '../../domain/cities.js';
import { NotFoundError, ValidationError } from '../../domain/errors.js';
import { getDistanceKm } from '../../domain/geo.js';
import type { Caller } from '../../domain/users.js';
import {
  findAllCities,
  findCity,
  insertCity,
  lockCity,
  updateCity,
} from '../../repositories/cities.js';
import { findSubmittedPins } from '../../repositories/properties.js';
import type { CityInput, ManagedCities, NewCity } from '../../schemas/adminCities.js';
import type { City } from '../../schemas/cities.js';
import { lockCaller } from '../accounts/callerLock.js';
import type { ServiceContext } from '../context.js';
import { recordAdminAction } from './adminActions.js';

async function assertUnusedName(tx: Transaction, { id, name, state }: NewCity): Promise<void> {
  const isUsed = (await findAllCities(tx)).some(
    (city) =>
      city.id !== id && city.state === state && city.name.toLowerCase() === name.toLowerCase()
  );
  if (isUsed) throw new ValidationError({ name: `${state} already has a city with this name.` });
}

async function assertPinsInRadius(tx: Transaction, city: CityRow, input: CityInput): Promise<void> {
  const coversOldArea =
    input.lat === city.lat && input.lng === city.lng && input.radiusKm >= city.radiusKm;
  if (coversOldArea) return;

  const pins = await findSubmittedPins(tx, city.id);
  const farthestKm = pins.reduce((maxKm, pin) => Math.max(maxKm, getDistanceKm(input, pin)), 0);
  if (farthestKm > input.radiusKm) {
    throw new ValidationError({
      radiusKm: `Use at least ${Math.ceil(farthestKm)} km, so that every listed home stays inside the city.`,
    });
  }
}

function describeCity({ name, radiusKm, active }: CityRow): string {
  return `${name} · ${radiusKm} km · ${active ? 'active' : 'inactive'}`;
}

export async function listManagedCities({ db }: ServiceContext): Promise<ManagedCities> {
  return { items: await findAllCities(db), nextCursor: null, states: INDIAN_STATES };
}

export async function createCity(
  { db, clock }: ServiceContext,
  caller: Caller,
  input: NewCity
): Promise<City> {
  return db.transaction(async (tx) => {
    await lockCaller(tx, caller);
    const existingCity = input.id ? await findCity(tx, input.id) : undefined;
    if (existingCity) return existingCity;

    await assertUnusedName(tx, input);
    const city = await insertCity(tx, input);
    await recordAdminAction(
      tx,
      { adminId: caller.id, kind: 'city_created', targetId: city.id, detail: describeCity(city) },
      clock.now()
    );
    return city;
  });
}

export async function editCity(
  { db, clock }: ServiceContext,
  caller: Caller,
  cityId: string,
  input: CityInput
): Promise<City> {
  return db.transaction(async (tx) => {
    const storedCity = await lockCity(tx, cityId);
    if (!storedCity) throw new NotFoundError('city');
    if (isDeepStrictEqual(storedCity, { ...storedCity, ...input })) return storedCity;

    await assertUnusedName(tx, { ...input, id: cityId });
    await assertPinsInRadius(tx, storedCity, input);
    const city = await updateCity(tx, cityId, input);
    await recordAdminAction(
      tx,
      { adminId: caller.id, kind: 'city_updated', targetId: cityId, detail: describeCity(city) },
      clock.now()
    );
    return city;
  });
}
