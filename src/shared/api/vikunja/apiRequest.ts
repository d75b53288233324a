import type {z} from 'zod';
import type {HttpRequest, HttpResponse, HttpTransport} from '../httpTransport';
import {TaskServerError, type TaskServerFailureKind} from '../taskServerError';
import {messageSchema} from './schemas';

export const API_PATH = '/api/v1';

const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

const DEFAULT_RETRY_AFTER_MS = 60_000;
const MIN_RETRY_AFTER_MS = 1_000;
const MAX_RETRY_AFTER_MS = 3_600_000;

const FAILURE_KINDS_BY_SERVER_CODE: Record<number, TaskServerFailureKind> = {
  3001: 'projectNotFound',
  3008: 'projectArchived',
  3018: 'projectNotFound',
  4002: 'taskNotFound',
  4040: 'taskNotFound',
};

export type ApiRequest = Omit<HttpRequest, 'url'> & {path: string};

/** Resolves only for a 2xx response. */
export type ApiRequestSender = (request: ApiRequest) => Promise<HttpResponse>;

export function createApiRequestSender(
  transport: HttpTransport,
  baseUrl: string,
): ApiRequestSender {
  return async ({path, ...request}) => {
    const url = `${baseUrl}${API_PATH}${path}`;
    const response = await transport({...request, url});
    // A followed redirect can turn a POST into a GET, whose response would pass for an update.
    if (isRedirect(response) || response.url !== url) {
      throw new TaskServerError('invalidResponse', {isRedirect: true});
    }
    assertSuccess(response);
    return response;
  };
}

export function isRedirect({status}: HttpResponse): boolean {
  return REDIRECT_STATUSES.includes(status);
}

export function addBearerToken(request: ApiRequest, token: string): ApiRequest {
  return {...request, headers: {...request.headers, Authorization: `Bearer ${token}`}};
}

export function parseBody<Output>(response: HttpResponse, schema: z.ZodType<Output>): Output {
  const result = schema.safeParse(parseJson(response.body));
  if (!result.success) throw new TaskServerError('invalidResponse', {httpStatus: response.status});
  return result.data;
}

export function parseIntegerHeader(response: HttpResponse, name: string): number {
  const value = response.headers[name] ?? '';
  if (!/^\d+$/.test(value)) {
    throw new TaskServerError('invalidResponse', {httpStatus: response.status});
  }
  return Number(value);
}

export function assertSuccess(response: HttpResponse): void {
  const {status, serverTimestamp} = response;
  if (status >= 200 && status < 300) return;

  const errorBody = messageSchema.safeParse(parseJson(response.body)).data;
  throw new TaskServerError(getFailureKind(status, errorBody), {
    httpStatus: status,
    serverCode: errorBody?.code,
    serverMessage: errorBody?.message,
    serverTimestamp,
    retryAfterMs: status === 429 ? getRetryAfterMs(response) : undefined,
  });
}

function getFailureKind(
  status: number,
  errorBody: z.infer<typeof messageSchema> | undefined,
): TaskServerFailureKind {
  if (status >= 500) return 'serverError';
  if (status === 429) return 'rateLimited';
  if (status === 401) return 'unauthorized';
  if (status === 408) return 'timeout';
  if (status === 413) return 'rejected';
  if (status < 400 || !errorBody) return 'invalidResponse';
  if (status === 403) return 'forbidden';
  const fallbackKind = status === 404 || status === 405 ? 'invalidResponse' : 'rejected';
  return FAILURE_KINDS_BY_SERVER_CODE[errorBody.code ?? 0] ?? fallbackKind;
}

function getRetryAfterMs({headers, serverTimestamp}: HttpResponse): number {
  const delayMs =
    [
      Number(headers['retry-after']) * 1000,
      Date.parse(headers['retry-after'] ?? '') - serverTimestamp,
      Number(headers['x-ratelimit-reset']) * 1000 - serverTimestamp,
    ].find(Number.isFinite) ?? DEFAULT_RETRY_AFTER_MS;
  return Math.min(Math.max(delayMs, MIN_RETRY_AFTER_MS), MAX_RETRY_AFTER_MS);
}

/** Returns undefined for text that is not JSON. No schema accepts that value. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
