import type { Callers } from '../callers.js';
import type { OperationRequest } from '../sendRequest.js';

/** Creates the records that an operation needs, and returns a valid request about them. */
export type RequestFactory = (callers: Callers) => Promise<OperationRequest>;

/** By operationId. */
export type RequestFactories = Record<string, RequestFactory>;

export const createEmptyRequest: RequestFactory = async () => ({});

/** For a request that names no record, such as a list, but whose response depends on them. */
export function withRecords(
  createRecords: (callers: Callers) => Promise<unknown>,
  request: OperationRequest = {}
): RequestFactory {
  return async (callers) => {
    await createRecords(callers);
    return request;
  };
}

export function withBody(
  createRequest: RequestFactory,
  body: OperationRequest['body']
): RequestFactory {
  return async (callers) => ({ ...(await createRequest(callers)), body });
}
