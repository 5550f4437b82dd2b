import { isAxiosError } from 'axios';

import type { ApiErrorBody } from './types';

/** The code of a request that received no response. */
const NETWORK_ERROR_CODE = 'network_error';

/** The code of a failure without the API's error body, such as a proxy's error page. */
const UNEXPECTED_RESPONSE_CODE = 'unexpected_response';

/** The only error type that `requestApi` throws for a failed request. */
export class ApiError extends Error {
  readonly code: string;
  readonly fields: ApiErrorBody['fields'];
  /** Null when no response arrived. */
  readonly status: number | null;
  /** The value of the Retry-After header. */
  readonly retryAfterS: number | null;

  constructor(body: ApiErrorBody, status: number | null = null, retryAfterS: number | null = null) {
    super(body.message);
    this.name = 'ApiError';
    this.code = body.code;
    this.fields = body.fields;
    this.status = status;
    this.retryAfterS = retryAfterS;
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

function isApiErrorBody(data: unknown): data is ApiErrorBody {
  return typeof data === 'object' && data !== null && 'code' in data && 'message' in data;
}

/** Converts an axios error to an `ApiError`, and returns any other error unchanged. */
export function normalizeError(error: unknown): unknown {
  if (!isAxiosError(error) || error.code === 'ERR_CANCELED') return error;
  const { response, message } = error;
  if (response === undefined) return new ApiError({ code: NETWORK_ERROR_CODE, message });

  const data: unknown = response.data;
  const body = isApiErrorBody(data) ? data : { code: UNEXPECTED_RESPONSE_CODE, message };
  return new ApiError(body, response.status, Number(response.headers?.['retry-after']) || null);
}
