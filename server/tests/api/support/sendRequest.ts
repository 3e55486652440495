import type { ApiClient } from '../../support/apiClient.js';
import { createImage } from '../../support/images.js';
import type { Operation, RequestField } from './operations.js';

export interface OperationRequest {
  params?: Record<string, unknown>;
  /** Arrays become comma-separated values. */
  query?: Record<string, unknown>;
  /** For a multipart operation, the text fields beside the photo. */
  body?: Record<string, unknown>;
  headers?: Record<string, string>;
}

const PHOTO = await createImage().jpeg().toBuffer();

function stringifyValues(values: Record<string, unknown> = {}) {
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [name, String(value)]));
}

export function sendRequest(
  { api }: { api: ApiClient },
  { method, path, contentType }: Operation,
  { params = {}, query, body, headers = {} }: OperationRequest
) {
  const url = path.replace(/{(\w+)}/g, (_match, name) => encodeURIComponent(String(params[name])));
  const request = api[method](url).query(stringifyValues(query)).set(headers);
  return contentType === 'multipart/form-data'
    ? request.field(stringifyValues(body)).attach('photo', PHOTO, 'photo.jpg')
    : request.send(body);
}

function replaceValue(parent: unknown, keys: RequestField['keys'], value: unknown): unknown {
  if (keys.length === 0) return value;
  const [key, ...childKeys] = keys;
  const copy = Object.assign(typeof key === 'number' ? [] : {}, parent);
  return Object.assign(copy, { [key]: replaceValue(Reflect.get(copy, key), childKeys, value) });
}

/** Returns a copy of `request` in which the field has `value`. Missing parents are created. */
export function replaceField(
  request: OperationRequest,
  { location, keys }: RequestField,
  value: unknown
) {
  return replaceValue(request, [location, ...keys], value) as OperationRequest;
}
