import type { Schemas } from './types';

/** The server's codes, and `network` when no response arrived. */
export type ApiErrorCode = Schemas['ErrorCode'] | 'network';

type ErrorBody = Schemas['ErrorResponse'];

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    readonly status = 0,
    readonly details: ErrorBody['details'] = {},
  ) {
    super(`API request failed with code ${code} and status ${status}`);
  }

  get isRetryable(): boolean {
    return this.code === 'network' || this.status >= 500;
  }
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'details' in body;
}

/** The body limit and proxies answer in plain text, so `body` may be anything. */
export function createApiError(status: number, body: unknown): ApiError {
  if (isErrorBody(body)) {
    return new ApiError(body.code, status, body.details);
  }
  return new ApiError(status === 413 ? 'image_too_large' : 'internal_error', status);
}

export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'internal_error';
}
