export const NETWORK_ERROR_CODE = 'network_error';

const RETRYABLE_CLIENT_STATUSES = [408, 429];

export type ApiErrorDetails = {
  /** The HTTP status, or 0 when there was no HTTP response. */
  status: number;
  code: string;
  message: string;
  fields?: Record<string, string> | null;
  suspendedUntil?: string | null;
};

/** Any failure of an HTTP request or an acknowledged socket event. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  /** A developer message for each invalid field, by field name. */
  readonly fields: Record<string, string>;
  /** With `account_suspended`: the end time, or null when permanent. */
  readonly suspendedUntil: string | null;

  constructor(details: ApiErrorDetails) {
    super(details.message);
    this.name = 'ApiError';
    this.status = details.status;
    this.code = details.code;
    this.fields = details.fields ?? {};
    this.suspendedUntil = details.suspendedUntil ?? null;
  }
}

export const createNetworkError = (message: string): ApiError =>
  new ApiError({status: 0, code: NETWORK_ERROR_CODE, message});

export const hasErrorCode = (error: unknown, code: string): boolean =>
  error instanceof ApiError && error.code === code;

/** Whether the same request may succeed when it is sent again later. */
export const isRetryableError = (error: unknown): boolean =>
  error instanceof ApiError &&
  (error.code === NETWORK_ERROR_CODE ||
    error.status >= 500 ||
    RETRYABLE_CLIENT_STATUSES.includes(error.status));
