import { promisify } from 'node:util';
import { json, Router, type Request, type Response } from 'express';
import { z } from 'zod';
import { ValidationError, type FieldErrors } from '../../domain/errors.js';
import type { FileContent } from '../../domain/files.js';
import { authorizeRequest } from '../../middleware/authentication.js';
import type { WriteLimiter } from '../../middleware/rateLimits.js';
import type { ServiceContext } from '../../services/context.js';
import type { Route } from './defineRoute.js';

const jsonParser = json({ limit: '100kb' });
const emptySchema = z.object({});

/** Throws a ValidationError with the first message of each invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const fieldErrors: FieldErrors = {};
  for (const issue of result.error.issues) {
    fieldErrors[issue.path.join('.') || 'body'] ??= issue.message;
  }
  throw new ValidationError(fieldErrors);
}

/** A parameter with no value, such as `?bhk=`, counts as absent. */
function omitEmptyValues(query: Request['query']): Request['query'] {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));
}

function sendResult(response: Response, route: Route, result: unknown): void {
  if (route.response === null) {
    response.status(204).end();
  } else if (route.response instanceof z.ZodType) {
    response.status(route.status ?? 200).json(route.response.parse(result));
  } else {
    const { content, fileName } = result as FileContent;
    if (fileName) response.attachment(fileName);
    if (route.response.cacheControl) response.set('Cache-Control', route.response.cacheControl);
    response.type(route.response.contentType).send(content);
  }
}

export function createRouter(
  routes: Route[],
  context: ServiceContext,
  limitWrite: WriteLimiter
): Router {
  const router = Router();

  for (const route of routes) {
    const readBody = promisify(route.customBody?.parser ?? jsonParser);

    router[route.method](route.path, async (request, response) => {
      const caller = await authorizeRequest(context, request, route.access);
      if (route.method !== 'get' && !route.skipWriteLimit) await limitWrite(request, caller);
      // The body is read only now, so a refused caller cannot make the server buffer an upload.
      if (route.body ?? route.customBody) await readBody(request, response);

      const result = await route.handle({
        context,
        caller,
        params: parseInput(route.params ?? emptySchema, request.params),
        query: parseInput(route.query ?? emptySchema, omitEmptyValues(request.query)),
        body: route.body && parseInput(route.body, request.body ?? {}),
        request,
      });
      sendResult(response, route, result);
    });
  }
  return router;
}
