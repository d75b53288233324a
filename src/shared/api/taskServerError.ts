export type TaskServerFailureKind =
  /** The device has no network. The request was not sent. */
  | 'offline'
  /** The connection failed or broke. The server may have applied the request. */
  | 'unreachable'
  | 'untrustedCertificate'
  /** No complete response within the deadline. The server may have applied the request. */
  | 'timeout'
  /** 5xx. The server may have applied the request. */
  | 'serverError'
  /**
   * Not an answer of the task server's API: an HTML page, a truncated body, a redirect, or a
   * proxy's 403 or 404. The server may have applied the request.
   */
  | 'invalidResponse'
  /** 429. See `retryAfterMs`. */
  | 'rateLimited'
  /** 401, and the session could not be refreshed. */
  | 'unauthorized'
  | 'forbidden'
  | 'taskNotFound'
  | 'projectNotFound'
  | 'projectArchived'
  /** Any other 4xx. See `serverMessage`. */
  | 'rejected';

interface TaskServerFailureDetails {
  httpStatus?: number;
  /** The `code` and `message` of the server's error body. */
  serverCode?: number;
  serverMessage?: string;
  serverTimestamp?: number;
  retryAfterMs?: number;
  isRedirect?: boolean;
}

/** Holds no request data, so that logging it cannot leak a token or a password. */
export class TaskServerError extends Error {
  override readonly name = 'TaskServerError';

  constructor(
    readonly kind: TaskServerFailureKind,
    readonly details: TaskServerFailureDetails = {},
  ) {
    super(`Task server request failed: kind=${kind}, details=${JSON.stringify(details)}`);
  }
}

export function isTaskServerError(
  error: unknown,
  ...kinds: TaskServerFailureKind[]
): error is TaskServerError {
  return error instanceof TaskServerError && kinds.includes(error.kind);
}
