import type { Page } from '@playwright/test';
import type { TestApi } from './apiClient';
import { rewriteResponses } from './network';

export const LONG_NAME = 'Venkatanarasimha Subramaniam Lakshminarayanan';
export const LONG_TITLE =
  'Fully furnished 4 BHK duplex with a private terrace near Manyata Tech Park';
const LONG_FIRST_NAME = 'Venkatanarasimha';

const LONG_TEXTS_BY_KEY: Record<string, string> = {
  ownerName: LONG_NAME,
  tenantName: LONG_NAME,
  holderName: LONG_NAME,
  userName: LONG_NAME,
  ownerSignName: LONG_NAME,
  tenantSignName: LONG_NAME,
  firstName: LONG_FIRST_NAME,
  tenantFirstName: LONG_FIRST_NAME,
  title: LONG_TITLE,
  homeTitle: LONG_TITLE,
  locality: 'Rajarajeshwarinagar, Ideal Homes Township',
  address: 'Flat 1204, Tower B, Sri Venkateshwara Residency, 14th Cross, 2nd Main Road, 560098',
  subject: 'My bank debited the security deposit twice, and the app still shows it as due today',
};

/** Takes a typical seeded rent to about the limit of ₹5,00,000. */
const AMOUNT_FACTOR = 23;

function enlargeValue(this: object, key: string, value: unknown) {
  const isClauseTitle = key === 'title' && 'text' in this;
  if (isClauseTitle) return value;
  if (typeof value === 'number' && key.endsWith('Paise')) return value * AMOUNT_FACTOR;
  return typeof value === 'string' ? (LONG_TEXTS_BY_KEY[key] ?? value) : value;
}

/** Gives matching API responses long names and large amounts. */
export function enlargeResponses(page: Page, api: TestApi, pathPrefix: string) {
  return rewriteResponses(page, api, pathPrefix, (body) =>
    JSON.parse(JSON.stringify(body), enlargeValue)
  );
}
