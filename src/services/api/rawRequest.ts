import type { AxiosRequestConfig, AxiosResponse } from 'axios';

import { normalizeError } from './apiError';
import { apiClient } from './client';

/**
 * Like `requestApi`, for a caller that needs the response's status or headers.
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
