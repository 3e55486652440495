import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/**
 * Returns a function that gives the `id` for a create request. A request that timed out may have
 * succeeded, and the server returns that record for its `id`. Equal input therefore keeps its `id`,
 * and edited input gets a new one.
 */
export function useIdempotentId(): (input: object) => string {
  const [idsByInput] = useState(() => new Map<string, string>());

  return (input) => {
    const key = JSON.stringify(input);
    const id = idsByInput.get(key) ?? randomUUID();
    idsByInput.set(key, id);
    return id;
  };
}
