import { readFileSync } from 'node:fs';
import { afterEach, expect, it } from 'vitest';
import { routes } from '../../src/routes/index.js';
import { setUpTestServer, testServer } from '../support/testServer.js';
import { CALLER_NAMES, createCallers, type CallerName } from './support/callers.js';
import { getOperation, OPERATIONS } from './support/operations.js';
import { findLeakedFields, findPrivateFields } from './support/privateData.js';
import { createValidRequest } from './support/requests/index.js';
import { sendRequest } from './support/sendRequest.js';

interface TableRow {
  operationId: string;
  cells: { callerName: CallerName; status: number }[];
}

function parseRow(line: string): TableRow {
  const [operationId, ...statuses] = line.split(/\s+/);
  const cells = CALLER_NAMES.map((callerName, index) => ({
    callerName,
    status: Number(statuses[index]),
  }));
  return { operationId, cells };
}

const TABLE = readFileSync(new URL('authorizationTable.txt', import.meta.url), 'utf8')
  .split('\n')
  .filter((line) => /^\w/.test(line))
  .map(parseRow);

/**
 * A write changes its records, so each allowed caller gets a test with new ones. The refused callers
 * go before the first allowed one, whose success shows that their request was valid.
 */
function splitIntoTests({ operationId, cells }: TableRow) {
  const refusals = cells.filter(({ status }) => status >= 400);
  const [firstSuccess, ...otherSuccesses] = cells.filter(({ status }) => status < 400);
  const cellGroups =
    getOperation(operationId).method === 'get'
      ? [cells]
      : [[...refusals, firstSuccess], ...otherSuccesses.map((cell) => [cell])];
  return cellGroups.map((group) => {
    const description = group.map(({ callerName, status }) => `${callerName} ${status}`).join(', ');
    return [operationId, description, group] as const;
  });
}

function listOperationIds(operations: { operationId: string }[]) {
  return operations.map(({ operationId }) => operationId).sort();
}

setUpTestServer();

afterEach(() => {
  expect(findPrivateFields(testServer.logLines.join('')), 'private fields in the log').toEqual([]);
});

it('has an operation in openapi.json for each route', () => {
  expect(listOperationIds(OPERATIONS)).toEqual(listOperationIds(routes));
});

it('has one row in authorizationTable.txt for each operation', () => {
  expect(listOperationIds(TABLE)).toEqual(listOperationIds(OPERATIONS));
});

it.each(TABLE.flatMap(splitIntoTests))(
  '%s answers %s',
  async (operationId, _description, cells) => {
    const callers = await createCallers();
    const request = await createValidRequest(operationId, callers);

    const outcomes = [];
    for (const { callerName } of cells) {
      const { status, text } = await sendRequest(
        callers[callerName],
        getOperation(operationId),
        request
      );
      outcomes.push({ callerName, status, leakedFields: await findLeakedFields(callerName, text) });
    }

    expect(outcomes).toEqual(cells.map((cell) => ({ ...cell, leakedFields: [] })));
  }
);
