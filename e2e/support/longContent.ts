import type { Page } from '@playwright/test';
import type { TestApi } from './apiClient';
import { rewriteResponses } from './network';

export const LONG_NAME = 'Venkatanarasimha Subramaniam Lakshminarayanan';
const LONG_TITLE = 'Fully furnished 4 BHK duplex with a private terrace near Manyata Tech Park';

/** Makes a seeded rent of ₹20,000 almost the highest that a listing can have. */
const AMOUNT_FACTOR = 24;

const LONG_TEXTS_BY_KEY: Record<string, string> = {
  tenantName: LONG_NAME,
  tenantSignName: LONG_NAME,
  ownerName: LONG_NAME,
  ownerSignName: LONG_NAME,
  holderName: LONG_NAME,
  userName: LONG_NAME,
  firstName: 'Venkatanarasimha',
  homeTitle: LONG_TITLE,
  locality: 'Rajarajeshwarinagar, Ideal Homes Township, 2nd Stage',
  subject: 'My bank debited the security deposit twice, and the app still shows it as due today',
};

/** A `JSON.parse` reviver. Only an object with a `locality` is a home: clauses have titles too. */
function enlargeValue(this: object, key: string, value: unknown) {
  if (value === null) return value;
  if (key.endsWith('Paise')) return Number(value) * AMOUNT_FACTOR;
  if (key === 'title' && 'locality' in this) return LONG_TITLE;
  return LONG_TEXTS_BY_KEY[key] ?? value;
}

/** Gives matching API responses long names and large amounts. */
export function enlargeResponses(page: Page, api: TestApi, pathPrefix: string) {
  return rewriteResponses(page, api, pathPrefix, (body) =>
    JSON.parse(JSON.stringify(body), enlargeValue)
  );
}
