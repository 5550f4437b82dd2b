import type { components, paths } from './schema.generated';

export type ApiSchemas = components['schemas'];

export type ApiErrorBody = ApiSchemas['HTTPError'];

export type ApiMethod = 'get' | 'post' | 'patch' | 'delete';

/** The paths that support `Method`. */
export type ApiPath<Method extends ApiMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends undefined ? never : Path;
}[keyof paths];

type Operation<Method extends ApiMethod, Path extends keyof paths> = paths[Path][Method];

type ParameterInput<Op> = Op extends { parameters: infer Parameters }
  ? Pick<Parameters, keyof Parameters & ('path' | 'query')>
  : never;

type BodyInput<Op> = Op extends { requestBody?: { content: { 'application/json': infer Body } } }
  ? unknown extends Body
    ? { body?: never }
    : { body: Body }
  : { body?: never };

/** The `path`, `query` and `body` that an operation takes. */
export type OperationInput<Method extends ApiMethod, Path extends keyof paths> = ParameterInput<
  Operation<Method, Path>
> &
  BodyInput<Operation<Method, Path>>;

type ResponseBody<Response> = Response extends { content: infer Content }
  ? Content[keyof Content]
  : undefined;

/** The body of an operation's successful response. */
export type OperationOutput<Method extends ApiMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { responses: infer Responses }
    ? ResponseBody<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never;
