import { toBusinessDate } from '../../domain/dates.js';
import { markOverdueBatch } from '../../repositories/paymentSweeps.js';
import type { ServiceContext } from '../context.js';

const BATCH_SIZE = 5000;

export async function markOverdueDues({ db, clock }: ServiceContext): Promise<void> {
  const today = toBusinessDate(clock.now());
  let markedCount: number;
  do {
    markedCount = await markOverdueBatch(db, today, BATCH_SIZE);
  } while (markedCount === BATCH_SIZE);
}
