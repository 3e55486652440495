import { expect, it } from 'vitest';
import { createLogger } from '../../src/logger.js';
import { sweepRows } from '../../src/services/sweep.js';
import { listLoggedErrors } from '../support/simulation/assertions.js';

it('lists the error that a sweep has logged', async () => {
  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });

  await sweepRows(
    { logger },
    {
      name: 'test',
      findRows: async () => [{ id: '1' }],
      processRow: () => Promise.reject(new Error('Row failed')),
    }
  );

  expect(listLoggedErrors(logLines)).toEqual([expect.stringContaining('Row failed')]);
});
