import {
  HttpStatusCode,
  isAxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import { getSession, type Session } from '../../stores/sessionStore';
import { ApiError, hasErrorCode } from '../api/apiError';
import { apiClient } from '../api/client';
import { renewSession } from './sessionRenewal';
import { formatBearer } from './authApi';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** The user whose access token the request carries. */
    userId?: string;
    /** Marks the repetition of a request after a 401. It is not repeated again. */
    isRetry?: boolean;
  }
}

const SESSION_ENDED_CODE = 'session_ended';
/** Searches and places carry no token, so the server cannot link them to an account. */
const AUTHENTICATED_PATH_PATTERN = /^\/(routes|gpx|account)(\/|$)/;

/** Whether a request was dropped because its user left. That is no failure to report. */
export function isSessionEndedError(error: unknown): boolean {
  return hasErrorCode(error, SESSION_ENDED_CODE);
}

/** Returns the current session, which must belong to `userId` if that is given. */
export function requireSession(userId?: string): Session {
  const session = getSession();
  if (session === null || (userId !== undefined && session.userId !== userId)) {
    throw new ApiError({ code: SESSION_ENDED_CODE, message: 'The request has no session' });
  }
  return session;
}

/** A repeated request keeps its `userId`, so it never runs against another account. */
function addBearerToken(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
  if (!AUTHENTICATED_PATH_PATTERN.test(config.url ?? '')) return config;
  const session = requireSession(config.userId);
  config.userId = session.userId;
  config.headers.Authorization = formatBearer(session.accessToken);
  return config;
}

/** A response that arrives after sign-out must not refill the caches. */
function rejectResponseOfEndedSession(response: AxiosResponse): AxiosResponse {
  if (response.config.userId !== undefined) requireSession(response.config.userId);
  return response;
}

async function retryWithRenewedSession(error: unknown): Promise<AxiosResponse> {
  if (!isAxiosError(error) || error.response?.status !== HttpStatusCode.Unauthorized) throw error;
  const { config } = error;
  if (config?.userId === undefined || config.isRetry) throw error;

  const session = requireSession(config.userId);
  const hasNewerToken = config.headers.Authorization !== formatBearer(session.accessToken);
  if (!hasNewerToken) await renewSession(session);
  return apiClient.request({ ...config, isRetry: true });
}

/** Returns the function that removes the interceptors. */
export function installAuthInterceptors(): () => void {
  const { request, response } = apiClient.interceptors;
  const requestInterceptorId = request.use(addBearerToken);
  const responseInterceptorId = response.use(rejectResponseOfEndedSession, retryWithRenewedSession);
  return () => {
    request.eject(requestInterceptorId);
    response.eject(responseInterceptorId);
  };
}
