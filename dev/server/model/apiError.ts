export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: number | undefined,
    message: string,
  ) {
    super(message);
  }
}

export function createForbiddenError(): ApiError {
  return new ApiError(403, 0, 'Forbidden');
}

export function createUnauthorizedError(): ApiError {
  return new ApiError(401, 11, 'Invalid token');
}
