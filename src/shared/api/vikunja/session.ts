import type {Clock} from '../../platform';
import type {HttpResponse} from '../httpTransport';
import {isTaskServerError, TaskServerError} from '../taskServerError';
import {addBearerToken, parseBody, type ApiRequestSender} from './apiRequest';
import {tokenSchema} from './schemas';

const REFRESH_COOKIE_NAME = 'vikunja_refresh_token';
const REFRESH_COOKIE_PATTERN = new RegExp(`${REFRESH_COOKIE_NAME}=([^;,\\s]+)`);
const RENEWAL_INTERVAL_MS = 24 * 3_600_000;
const RENEWAL_RETRY_DELAY_MS = 3_600_000;

export interface ServerCredentials {
  accessToken: string;
  /** The value of the refresh cookie. Servers before 2.0 and API tokens have none. */
  refreshToken: string | null;
  /** The device time at which a login without a refresh token renews its `accessToken`. */
  renewAt: number | null;
}

export interface SessionOptions {
  clock: Pick<Clock, 'getTimestamp'>;
  /** With null, every request is rejected as `unauthorized` without being sent. */
  credentials: ServerCredentials | null;
  saveCredentials: (credentials: ServerCredentials) => Promise<void>;
}

/** Reads the credentials from the response to a login, a refresh or a renewal. */
export function parseCredentials(response: HttpResponse, timestamp: number): ServerCredentials {
  const refreshToken = REFRESH_COOKIE_PATTERN.exec(response.headers['set-cookie'] ?? '')?.[1];
  return {
    accessToken: parseBody(response, tokenSchema).token,
    refreshToken: refreshToken ?? null,
    renewAt: refreshToken ? null : timestamp + RENEWAL_INTERVAL_MS,
  };
}

/** Returns a sender that adds the access token to each request and keeps the session alive. */
export function createSessionSender(
  sendRequest: ApiRequestSender,
  {clock, credentials: initialCredentials, saveCredentials}: SessionOptions,
): ApiRequestSender {
  if (!initialCredentials) return () => Promise.reject(new TaskServerError('unauthorized'));

  let credentials = initialCredentials;
  let pendingUpdate: Promise<void> | null = null;

  /** A refresh invalidates the cookie that it sends, so concurrent requests share one refresh. */
  function runSingleFlight(update: () => Promise<void>): Promise<void> {
    pendingUpdate ??= update().finally(() => {
      pendingUpdate = null;
    });
    return pendingUpdate;
  }

  async function storeCredentials(response: HttpResponse): Promise<void> {
    credentials = parseCredentials(response, clock.getTimestamp());
    await saveCredentials(credentials);
  }

  async function refreshSession(): Promise<void> {
    const headers = {Cookie: `${REFRESH_COOKIE_NAME}=${credentials.refreshToken}`};
    try {
      await storeCredentials(
        await sendRequest({method: 'POST', path: '/user/token/refresh', headers}),
      );
    } catch (error) {
      // A disabled account is refused with 412.
      if (!isTaskServerError(error, 'rejected', 'forbidden')) throw error;
      throw new TaskServerError('unauthorized', error.details);
    }
  }

  async function renewToken(): Promise<void> {
    const request = addBearerToken({method: 'POST', path: '/user/token'}, credentials.accessToken);
    try {
      await storeCredentials(await sendRequest(request));
    } catch (error) {
      if (!(error instanceof TaskServerError)) throw error;
      // The current token outlasts `renewAt` by days, so the caller's request can still succeed.
      credentials = {...credentials, renewAt: clock.getTimestamp() + RENEWAL_RETRY_DELAY_MS};
    }
  }

  return async request => {
    if (credentials.renewAt !== null && credentials.renewAt <= clock.getTimestamp()) {
      await runSingleFlight(renewToken);
    }
    const sentCredentials = credentials;
    try {
      return await sendRequest(addBearerToken(request, sentCredentials.accessToken));
    } catch (error) {
      if (!isTaskServerError(error, 'unauthorized') || !credentials.refreshToken) throw error;
      if (credentials === sentCredentials) await runSingleFlight(refreshSession);
      return sendRequest(addBearerToken(request, credentials.accessToken));
    }
  };
}
