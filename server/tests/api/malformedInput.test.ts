import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { requestSearch } from '../search/support.js';
import { createCollection } from '../support/factories/collections.js';
import { createAdmin } from '../support/factories/users.js';
import { setUpTestServer } from '../support/testServer.js';
import { OPERATIONS, type JsonSchema, type RequestField } from './support/operations.js';
import { replaceField, sendRequest } from './support/sendRequest.js';

/** Validation comes before any lookup, so the ids need no records. */
const BASE_REQUEST = {
  params: {
    id: randomUUID(),
    photoId: randomUUID(),
    roomId: randomUUID(),
    fileKey: randomUUID(),
    variant: 'card',
    role: 'guide',
    month: '2027-01',
    year: 2026,
  },
  query: { cityId: randomUUID() },
};

/** The webhook's body is Razorpay's. It is checked by signature, in payments/webhook.test.ts. */
const VALIDATED_OPERATIONS = OPERATIONS.filter(
  ({ operationId }) => operationId !== 'handleRazorpayWebhook'
);
const JSON_OPERATIONS = VALIDATED_OPERATIONS.filter(
  ({ contentType }) => contentType === 'application/json'
);
const FIELDS = VALIDATED_OPERATIONS.flatMap((operation) =>
  operation.fields.map((field) => ({
    ...field,
    operation,
    name: `${operation.operationId} ${field.keys.join('.')}`,
  }))
);

const isId = ({ schema }: RequestField) => schema.format === 'uuid';
const isDate = ({ schema }: RequestField) => schema.format === 'date';
const isEnum = ({ schema }: RequestField) => schema.enum !== undefined;
const isArray = ({ schema }: RequestField) => schema.type === 'array';
const isInteger = ({ schema }: RequestField) => schema.type === 'integer';
const isNumber = (field: RequestField) => isInteger(field) || field.schema.type === 'number';
const isString = ({ schema }: RequestField) =>
  schema.type === 'string' && schema.format !== 'binary';
const isText = (field: RequestField) =>
  isString(field) && !isId(field) && !isDate(field) && !isEnum(field);
const isRange = (field: RequestField) => isNumber(field) && !isEnum(field);
const isCursor = ({ keys }: RequestField) => keys[0] === 'cursor';

function encodeCursor(content: unknown) {
  return Buffer.from(JSON.stringify(content)).toString('base64url');
}

type MalformedValue = [
  description: string,
  appliesTo: (field: RequestField) => boolean,
  createValue: (schema: Required<JsonSchema>) => unknown,
];

const MALFORMED_VALUES: MalformedValue[] = [
  ['an id that is not a UUID', isId, () => '42'],
  ['an unknown enum value', isEnum, () => 'constructor'],
  ['a day that does not exist', isDate, () => '2027-02-30'],
  ['a date in the year 0', isDate, () => '0000-01-01'],
  ['a NUL character', isString, () => 'Lake\0view'],
  ['text over its maximum length', isText, ({ maxLength }) => 'a'.repeat(maxLength + 1)],
  ['an array over its maximum length', isArray, ({ maxItems }) => Array(maxItems + 1).fill(1)],
  ['a number over its maximum', isRange, ({ maximum }) => maximum + 1],
  ['a number over 64 bits', isNumber, () => 1e20],
  ['a negative number over 64 bits', isNumber, () => -1e20],
  ['a fraction as an integer', isInteger, ({ maximum }) => Math.min(maximum, 1e6) - 0.5],
  ['text as a number', isNumber, () => 'NaN'],
  ['a cursor that is not JSON', isCursor, () => 'page-2'],
  ['a cursor that is not a pair', isCursor, () => encodeCursor({})],
  ['a cursor with a malformed id', isCursor, () => encodeCursor(['2027-01-08T04:30:00Z', '42'])],
  ['a cursor with a NUL character', isCursor, () => encodeCursor(['a\0', randomUUID()])],
  ['a cursor with an oversized number', isCursor, () => encodeCursor([1e20, randomUUID()])],
];

setUpTestServer({ RATE_LIMIT_WRITES_PER_USER: '10000' });

it.each([
  ['text', 'maxLength', isText],
  ['array', 'maxItems', isArray],
  ['number', 'maximum', isRange],
] as const)('gives every %s in a request a %s', (_type, keyword, appliesTo) => {
  const unboundedFields = FIELDS.filter(appliesTo).filter(({ schema }) => !(keyword in schema));

  expect(unboundedFields.map(({ name }) => name)).toEqual([]);
});

it.each(MALFORMED_VALUES)(
  'answers %s with a field error',
  async (_description, appliesTo, createValue) => {
    const admin = await createAdmin();
    const fields = FIELDS.filter(appliesTo);

    const refusedNames = [];
    for (const field of fields) {
      const request = replaceField(
        BASE_REQUEST,
        field,
        createValue(field.schema as Required<JsonSchema>)
      );
      const { status, body } = await sendRequest(admin, field.operation, request);
      if (status === 422 && field.keys.join('.') in body.fieldErrors) refusedNames.push(field.name);
    }

    expect(fields).not.toHaveLength(0);
    expect(refusedNames).toEqual(fields.map(({ name }) => name));
  }
);

it.each([
  ['truncated JSON', 400, '{"id":'],
  ['a JSON null', 400, 'null'],
  ['a JSON array', 422, '[]'],
  ['arrays nested 10,000 deep', 422, '['.repeat(10_000) + ']'.repeat(10_000)],
  ['102,401 bytes', 413, '{}'.padEnd(102_401)],
])('answers a body of %s with %i', async (_description, status, text) => {
  const admin = await createAdmin();

  const outcomes = [];
  for (const operation of JSON_OPERATIONS) {
    const response = await sendRequest(admin, operation, BASE_REQUEST).type('json').send(text);
    outcomes.push({ operationId: operation.operationId, status: response.status });
  }

  expect(outcomes).toEqual(JSON_OPERATIONS.map(({ operationId }) => ({ operationId, status })));
});

it.each([['2027-01-08'], ['2999-12-31T23:59:59.999999999Z'], ['Ananya'], [2 ** 53 - 1], [-0.5]])(
  "accepts or refuses another list's cursor at %j, with no server error",
  async (sortValue) => {
    const admin = await createAdmin();
    const { id, cityId } = await createCollection();
    const query = { cityId, month: '2027-01', cursor: encodeCursor([sortValue, randomUUID()]) };

    const outcomes = [];
    for (const { name, operation } of FIELDS.filter(isCursor)) {
      const { status } = await sendRequest(admin, operation, { params: { id }, query });
      outcomes.push({ name, status });
    }

    expect(outcomes.filter(({ status }) => status !== 200 && status !== 422)).toEqual([]);
  }
);

it.each([1e308, -1e308, 5e-324])('accepts a distance cursor at %d', async (distance) => {
  const cursor = encodeCursor([distance, randomUUID()]);

  const response = await requestSearch('/properties', { sort: 'distance', cursor });

  expect(response.status).toBe(200);
});
