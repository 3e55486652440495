import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';
import { errorSchema } from '../../schemas/common.js';
import { listingLimitsSchema } from '../../schemas/listingEdits.js';
import type { Route } from './defineRoute.js';

type Operation = ZodOpenApiOperationObject;

function describeRequestBody({ body, customBody }: Route): Operation['requestBody'] {
  if (customBody) {
    return { required: true, content: { [customBody.contentType]: { schema: customBody.schema } } };
  }
  return body && { required: true, content: { 'application/json': { schema: body } } };
}

function describeSuccess({ response, status }: Route): Operation['responses'] {
  if (response === null) return { 204: { description: 'Success' } };
  if (response instanceof z.ZodType) {
    const content = { 'application/json': { schema: response } };
    return { [status ?? 200]: { description: 'Success', content } };
  }
  const schema = { type: 'string', format: 'binary' } as const;
  return { 200: { description: 'The file', content: { [response.contentType]: { schema } } } };
}

function describeSecurity({ access }: Route): Operation['security'] {
  if (access === 'public') return [];
  return access === 'optional' ? [{}, { session: [] }] : [{ session: [] }];
}

function describeOperation(route: Route): Operation {
  return {
    operationId: route.operationId,
    summary: route.summary,
    security: describeSecurity(route),
    requestParams: { path: route.params ?? z.object({}), query: route.query ?? z.object({}) },
    requestBody: describeRequestBody(route),
    responses: {
      ...describeSuccess(route),
      default: { description: 'Error', content: { 'application/json': { schema: errorSchema } } },
    },
  };
}

export function buildOpenApiDocument(routes: Route[]): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: describeOperation(route) };
  }

  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Chaabi API', version: '1.0.0' },
    components: {
      schemas: { ListingLimits: listingLimitsSchema },
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
    },
    paths,
  });
}
