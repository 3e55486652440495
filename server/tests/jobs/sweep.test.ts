import { expect, it, vi } from 'vitest';
import { createLogger } from '../../src/logger.js';
import { sweepRows } from '../../src/services/sweep.js';

const ROWS = [{ id: '1' }, { id: '2' }, { id: '3' }];
const logger = createLogger('error', { write: () => undefined });
const findRows = async () => ROWS;

it('processes every row once', async () => {
  const processRow = vi.fn().mockResolvedValue(undefined);

  await sweepRows({ logger }, { name: 'test', findRows, processRow });

  expect(processRow.mock.calls.flat()).toEqual(ROWS);
});

it('continues after rows that fail', async () => {
  const processRow = vi.fn().mockRejectedValue(new Error('Row failed'));

  await sweepRows({ logger }, { name: 'test', findRows, processRow });

  expect(processRow).toHaveBeenCalledTimes(3);
});
