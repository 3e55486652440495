import { create, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import type {
  ApiBody,
  ApiPath,
  ApiPathParams,
  ApiQuery,
  ApiResult,
  HttpMethod,
} from '../types/api';
import { toApiError } from './errors';
import { recordServerTime } from './serverClock';

const REQUEST_TIMEOUT_MS = 15_000;

interface SessionHandlers {
  getToken(): string | null;
  onUnauthorized(): void;
}

interface ApiRequest<Method extends HttpMethod, Path extends ApiPath<Method>> extends Pick<
  AxiosRequestConfig,
  'signal' | 'timeout' | 'onUploadProgress'
> {
  params?: ApiPathParams<Method, Path>;
  query?: ApiQuery<Method, Path>;
  body?: ApiBody<Method, Path> | FormData;
}

let sessionHandlers: SessionHandlers | undefined;

/** The API reads several values as one comma-separated value, which is how `String` joins an array. */
function serializeQuery(query: Record<string, unknown>): string {
  return Object.entries(query)
    .filter(([, value]) => value !== undefined && value !== null && String(value) !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
}

export function getAuthorizationHeader(): string | undefined {
  const token = sessionHandlers?.getToken();
  return token ? `Bearer ${token}` : undefined;
}

export const httpClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  paramsSerializer: serializeQuery,
  transitional: { clarifyTimeoutError: true },
});

httpClient.interceptors.request.use((request) => {
  request.headers.Authorization = getAuthorizationHeader();
  return request;
});

httpClient.interceptors.response.use(
  (response) => {
    const serverTime: unknown = response.headers['x-server-time'];
    if (typeof serverTime === 'string') recordServerTime(serverTime);
    return response;
  },
  (error: Error) => {
    if (isCancel(error) || !isAxiosError(error)) throw error;

    // A late 401 for an earlier session must not end the current one.
    const sentHeader = error.config?.headers.Authorization;
    if (error.status === 401 && sentHeader && sentHeader === getAuthorizationHeader()) {
      sessionHandlers?.onUnauthorized();
    }
    throw toApiError(error);
  }
);

export function setApiUrl(apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl.replace(/\/$/, '');
}

export function setSessionHandlers(handlers: SessionHandlers): void {
  sessionHandlers = handlers;
}

/** @param path A path from a response, such as a photo's `url`. */
export function resolveApiUrl(path: string): string {
  return `${httpClient.defaults.baseURL}${path}`;
}

/** Calls an operation of openapi.json. Its path, parameters, body and result are type-checked. */
export async function callApi<Method extends HttpMethod, Path extends ApiPath<Method>>(
  method: Method,
  path: Path,
  { params, query, body, ...options }: ApiRequest<Method, Path> = {}
): Promise<ApiResult<Method, Path>> {
  const url = path.replace(/\{(\w+)\}/g, (_placeholder, name: string) =>
    encodeURIComponent(String((params as Record<string, unknown>)[name]))
  );
  const response = await httpClient.request({ method, url, params: query, data: body, ...options });
  return response.data;
}
