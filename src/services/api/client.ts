import { create, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { normalizeError } from './apiError';
import type { ApiMethod, ApiPath, OperationInput, OperationOutput } from './types';

const REQUEST_TIMEOUT_MS = 20_000;

/** `initializeApp` sets the base URL. Interceptors see axios errors, not `ApiError`. */
export const apiClient = create({ timeout: REQUEST_TIMEOUT_MS });

/**
 * Sends an untyped request, for a caller that needs the response's status or headers.
 *
 * @throws ApiError if the request fails.
 */
export async function sendRawRequest<Body>(
  config: AxiosRequestConfig,
): Promise<AxiosResponse<Body>> {
  try {
    return await apiClient.request<Body>(config);
  } catch (error) {
    throw normalizeError(error);
  }
}

type TransportOptions = Pick<AxiosRequestConfig, 'headers' | 'signal' | 'responseType' | 'timeout'>;

type RequestOptions<Method extends ApiMethod, Path extends ApiPath<Method>> = TransportOptions &
  OperationInput<Method, Path>;

/** The options argument is optional only for an operation without required input. */
type OptionsArgument<Options> = object extends Options ? [options?: Options] : [options: Options];

interface UntypedRequestOptions extends TransportOptions {
  path?: Record<string, unknown>;
  query?: unknown;
  body?: unknown;
}

/**
 * Calls one operation of the OpenAPI description and returns its response body.
 *
 * @throws ApiError if the request fails.
 */
export async function requestApi<Method extends ApiMethod, Path extends ApiPath<Method>>(
  method: Method,
  pathTemplate: Path,
  ...[options]: OptionsArgument<RequestOptions<Method, Path>>
): Promise<OperationOutput<Method, Path>> {
  const { path = {}, query, body, ...transportOptions } = (options ?? {}) as UntypedRequestOptions;
  const url = pathTemplate.replace(/\{(\w+)\}/g, (_placeholder, name: string) =>
    encodeURIComponent(String(path[name])),
  );
  const response = await sendRawRequest<OperationOutput<Method, Path>>({
    ...transportOptions,
    method,
    url,
    params: query,
    data: body,
  });
  return response.data;
}
