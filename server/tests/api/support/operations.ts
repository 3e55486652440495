import { readFileSync } from 'node:fs';
import type { ApiClient } from '../../support/apiClient.js';

export interface JsonSchema {
  $ref?: string;
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  allOf?: JsonSchema[];
  type?: string;
  format?: string;
  enum?: unknown[];
  const?: unknown;
  properties?: Record<string, JsonSchema>;
  items?: JsonSchema;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  maxItems?: number;
}

interface OperationObject {
  operationId: string;
  parameters?: { name: string; in: 'path' | 'query'; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
  responses: Record<string, { content?: object }>;
}

export interface RequestField {
  location: 'params' | 'query' | 'body';
  /** Property names and array indexes, such as `['deductions', 0, 'reason']`. */
  keys: (string | number)[];
  schema: JsonSchema;
}

export interface Operation {
  operationId: string;
  method: keyof ApiClient;
  path: string;
  /** The media type of the request body. */
  contentType: string | undefined;
  returnsJson: boolean;
  /** Every parameter and body property, nested ones and array items included. */
  fields: RequestField[];
}

const document: {
  paths: Record<string, Record<string, OperationObject>>;
  components: { schemas: Record<string, JsonSchema> };
} = JSON.parse(readFileSync(new URL('../../../openapi.json', import.meta.url), 'utf8'));

function flattenField(field: RequestField): RequestField[] {
  const { $ref, anyOf, oneOf, allOf, properties, items, type } = field.schema;
  const flattenChild = (schema: JsonSchema, ...keys: RequestField['keys']) =>
    flattenField({ ...field, keys: [...field.keys, ...keys], schema });
  const subschemas = anyOf ?? oneOf ?? allOf;

  if ($ref) return flattenChild(document.components.schemas[$ref.replace(/.*\//, '')]);
  if (subschemas) return subschemas.flatMap((schema) => flattenChild(schema));
  if (properties) {
    return Object.entries(properties).flatMap(([name, schema]) => flattenChild(schema, name));
  }
  if (items) return [field, ...flattenChild(items, 0)];
  return type === 'null' ? [] : [field];
}

function listFields({ parameters = [], requestBody }: OperationObject) {
  const parameterFields = parameters.map(({ name, in: location, schema }): RequestField => ({
    location: location === 'path' ? 'params' : 'query',
    keys: [name],
    schema,
  }));
  const bodyFields = Object.values(requestBody?.content ?? {}).map(({ schema }): RequestField => ({
    location: 'body',
    keys: [],
    schema,
  }));
  return [...parameterFields, ...bodyFields].flatMap(flattenField);
}

/** Every operation in openapi.json. */
export const OPERATIONS: Operation[] = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    operationId: operation.operationId,
    method: method as keyof ApiClient,
    path,
    contentType: Object.keys(operation.requestBody?.content ?? {})[0],
    returnsJson: 'application/json' in (Object.values(operation.responses)[0].content ?? {}),
    fields: listFields(operation),
  }))
);

export function getOperation(operationId: string) {
  const operation = OPERATIONS.find((candidate) => candidate.operationId === operationId);
  if (!operation) throw new Error(`openapi.json has no operationId ${operationId}`);
  return operation;
}

/** @param fieldPath The field's keys, joined by dots. */
export function getField({ operationId, fields }: Operation, fieldPath: string) {
  const field = fields.find(({ keys }) => keys.join('.') === fieldPath);
  if (!field) throw new Error(`${operationId} has no request field ${fieldPath}`);
  return field;
}
