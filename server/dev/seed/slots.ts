import type { SlotTemplate } from '../../src/domain/slots.js';
import { DEFAULT_ROLES } from '../../src/domain/users.js';
import { replaceSlotTemplates } from '../../src/repositories/slots.js';
import { updateUser } from '../../src/repositories/users.js';
import { generateSlots } from '../../src/services/visits/slotSchedule.js';
import { seedAccount, toExampleEmail } from './accounts.js';
import { CITY_NAMES, type CityName } from './cities.js';
import type { Seed } from './seed.js';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const START_HOURS = [9, 10, 11, 12, 14, 15, 16, 17, 18];

const GUIDE_NAMES: Record<CityName, string[]> = {
  Bengaluru: ['Divya Hegde', 'Imran Pasha', 'Manjunath Rao'],
  Mumbai: ['Sachin Patil', 'Zoya Merchant'],
  Hyderabad: ['Srinivas Goud', 'Ayesha Begum'],
  Pune: ['Omkar Jadhav', 'Rutuja More'],
  Chennai: ['Karthika Raman', 'Senthil Kumar'],
  Delhi: ['Gurpreet Kaur', 'Mohit Bansal'],
  Gurugram: ['Deepak Yadav', 'Pooja Dahiya'],
  Kolkata: ['Arnab Das', 'Moumita Sen'],
};

function buildTemplates(capacity: number): SlotTemplate[] {
  return WEEKDAYS.flatMap((weekday) =>
    START_HOURS.map((startHour) => ({ weekday, startHour, capacity }))
  );
}

async function seedCitySchedule({ context, cities }: Seed, cityName: CityName): Promise<void> {
  const cityId = cities[cityName].id;
  const guideNames = GUIDE_NAMES[cityName];
  for (const [index, name] of guideNames.entries()) {
    const guide = await seedAccount(context, {
      name,
      email: toExampleEmail(name),
      phone: `+91${9_123_457_000 + CITY_NAMES.indexOf(cityName) * 10 + index}`,
      roles: [...DEFAULT_ROLES, 'guide'],
    });
    await updateUser(context.db, guide.id, { guideCityId: cityId });
  }
  await context.db.transaction((tx) =>
    replaceSlotTemplates(tx, cityId, buildTemplates(guideNames.length))
  );
}

/** Guides, weekly templates and 14 days of slots for every city. */
export async function seedSlots(seed: Seed): Promise<void> {
  const { context, accounts, cities } = seed;
  await updateUser(context.db, accounts.guide.id, { guideCityId: cities.Bengaluru.id });
  await Promise.all(CITY_NAMES.map((cityName) => seedCitySchedule(seed, cityName)));
  await generateSlots(context);
}
