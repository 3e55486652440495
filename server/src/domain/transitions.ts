/** A lifecycle: for each status, the statuses that can follow it. */
export type TransitionTable<Status extends string> = Record<Status, readonly Status[]>;

export function canTransition<Status extends string>(
  table: TransitionTable<Status>,
  from: Status,
  to: Status
): boolean {
  return table[from].includes(to);
}
