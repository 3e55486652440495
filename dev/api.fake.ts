import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { Router, type Request } from 'express';
import type { ApiPath, ApiResult, ErrorResponse, HttpMethod } from '../types/api';

/** Friday, 8 January 2027, 10:00 in India. */
const FAKE_SERVER_TIME = '2027-01-08T04:30:00.000Z';

type RecordedRequest = Pick<Request, 'method' | 'path' | 'query' | 'body' | 'headers'>;

type Responder<Result> = Result | ((request: Request) => Result | Promise<Result>);

/** Serves the records that a test gives it, typed by openapi.json. It has no business rule. */
export interface FakeApi {
  url: string;
  /** A later call for the same operation replaces an earlier one. Other operations answer 404. */
  setResponse<Method extends HttpMethod, Path extends ApiPath<Method>>(
    method: Method,
    path: Path,
    responder: Responder<ApiResult<Method, Path>>
  ): void;
  setError<Method extends HttpMethod>(
    method: Method,
    path: ApiPath<Method>,
    status: number,
    error: ErrorResponse
  ): void;
  /** @param path The path as requested, with its parameters filled in. */
  getRequests(method: HttpMethod, path: string): RecordedRequest[];
  close(): Promise<void>;
}

export async function startFakeApi(): Promise<FakeApi> {
  const requests: RecordedRequest[] = [];
  let router = Router();

  function prependRoute(
    method: HttpMethod,
    path: string,
    status: number,
    responder: unknown
  ): void {
    const expressPath = path.replace(/\{(\w+)\}/g, ':$1');
    const newRouter = Router();
    newRouter[method](expressPath, async (request, response) => {
      response
        .status(status)
        .json(typeof responder === 'function' ? await responder(request) : responder);
    });
    router = newRouter.use(router);
  }

  const app = express();
  app.use(express.json(), (request, response, next) => {
    const { method, path, query, body, headers } = request;
    requests.push({ method, path, query: { ...query }, body, headers });
    response.set('X-Server-Time', FAKE_SERVER_TIME);
    router(request, response, next);
  });
  app.use((request, response) => {
    response.status(404).json({ code: 'not_found', message: `No record at ${request.path}` });
  });

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    setResponse: (method, path, responder) => prependRoute(method, path, 200, responder),
    setError: prependRoute,
    getRequests: (method, path) =>
      requests.filter(
        (request) => request.method === method.toUpperCase() && request.path === path
      ),
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
