import type { Request, RequestHandler } from 'express';
import type { z } from 'zod';
import type { FileContent } from '../../domain/files.js';
import type { Access, CallerByAccess } from '../../middleware/authentication.js';
import type { ServiceContext } from '../../services/context.js';

interface FileResponse {
  contentType: string;
  cacheControl?: string;
}

/** A request body that is not validated JSON: a multipart upload or a signed webhook. */
export interface CustomBody {
  contentType: string;
  /** Describes the body in the OpenAPI document only. */
  schema: z.ZodType;
  parser: RequestHandler;
}

/** A schema for JSON, a description of a file, or null for 204 No Content. */
type ResponseDeclaration = z.ZodType | FileResponse | null;

type HandlerResult<Declaration> = Declaration extends z.ZodType
  ? z.input<Declaration>
  : Declaration extends FileResponse
    ? FileContent
    : unknown;

export interface Route<
  RouteAccess extends Access = Access,
  Params extends z.ZodObject = z.ZodObject,
  Query extends z.ZodObject = z.ZodObject,
  Body extends z.ZodType = z.ZodType,
  Declaration extends ResponseDeclaration = ResponseDeclaration,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  operationId: string;
  summary: string;
  access: RouteAccess;
  params?: Params;
  query?: Query;
  body?: Body;
  customBody?: CustomBody;
  /** The success status of a JSON response. Defaults to 200. */
  status?: 201;
  /** A schema is an allowlist: fields that it does not name are removed from the result. */
  response: Declaration;
  /** Exempts the route from the write limit, for a sender that proves itself by signature. */
  skipWriteLimit?: true;
  handle(input: {
    context: ServiceContext;
    caller: CallerByAccess[RouteAccess];
    params: z.output<Params>;
    query: z.output<Query>;
    body: z.output<Body>;
    request: Request;
  }): Promise<NoInfer<HandlerResult<Declaration>>>;
}

/** One declaration gives a route its validation, its handler's types and its OpenAPI operation. */
export function defineRoute<
  RouteAccess extends Access,
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Declaration extends ResponseDeclaration,
>(route: Route<RouteAccess, Params, Query, Body, Declaration>): Route {
  return route as Route;
}
