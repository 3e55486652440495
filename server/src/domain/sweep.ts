/** Asks a query for at most `limit` rows with an id above `afterId`, in id order. */
export interface SweepBatch {
  afterId: string;
  limit: number;
}
