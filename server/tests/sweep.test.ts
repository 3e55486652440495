import { expect, it, vi } from 'vitest';
import type { SweepBatch } from '../src/domain/sweep.js';
import { createLogger } from '../src/logger.js';
import { sweepRows } from '../src/services/sweep.js';

const ROWS = Array.from({ length: 450 }, (_, index) => ({ id: String(1000 + index) }));
const logger = createLogger('error', { write: () => undefined });

async function findBatch({ afterId, limit }: SweepBatch) {
  return ROWS.filter(({ id }) => id > afterId).slice(0, limit);
}

it('processes every row of several batches once', async () => {
  const processRow = vi.fn().mockResolvedValue(undefined);

  await sweepRows({ logger }, { name: 'test', findBatch, processRow });

  expect(processRow.mock.calls.flat()).toEqual(ROWS);
});

it('continues after rows that fail', async () => {
  const processRow = vi.fn().mockRejectedValue(new Error('Row failed'));

  await sweepRows({ logger }, { name: 'test', findBatch, processRow });

  expect(processRow).toHaveBeenCalledTimes(450);
});
