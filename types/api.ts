import type { paths } from './api.generated';

export type * from './api.generated';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths of openapi.json that have an operation for `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends object ? Path : never;
}[keyof paths];

type JsonContent<Message> = Message extends { content: { 'application/json': infer Json } }
  ? Json
  : undefined;

type OperationPart<Method extends HttpMethod, Path extends keyof paths, Part extends string> =
  paths[Path][Method] extends Record<Part, infer Value> ? Value : undefined;

type ValueOf<Source, Key> = Source[Key & keyof Source];

export type ApiPathParams<Method extends HttpMethod, Path extends keyof paths> = ValueOf<
  OperationPart<Method, Path, 'parameters'>,
  'path'
>;

export type ApiQuery<Method extends HttpMethod, Path extends keyof paths> = NonNullable<
  ValueOf<OperationPart<Method, Path, 'parameters'>, 'query'>
>;

export type ApiBody<Method extends HttpMethod, Path extends keyof paths> = JsonContent<
  OperationPart<Method, Path, 'requestBody'>
>;

export type ApiResult<Method extends HttpMethod, Path extends keyof paths> = JsonContent<
  ValueOf<OperationPart<Method, Path, 'responses'>, 200 | 201 | 204>
>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
