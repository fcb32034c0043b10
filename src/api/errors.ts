import {ErrorCode, type ErrorResponse} from './generated/client';

/** The server answered with an error status. */
export class ApiError extends Error {
  readonly name = 'ApiError';
  readonly status: number;
  readonly code: ErrorCode;
  readonly fieldErrors: NonNullable<ErrorResponse['fieldErrors']>;
  readonly conflicts: NonNullable<ErrorResponse['conflicts']>;

  constructor(status: number, body: ErrorResponse) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.fieldErrors = body.fieldErrors ?? [];
    this.conflicts = body.conflicts ?? [];
  }
}

/** No response arrived. A write may or may not have been applied. */
export class ConnectionError extends Error {
  readonly name = 'ConnectionError';
}

/** The session that sent the request has ended, so its response is discarded. */
export class SessionClosedError extends Error {
  readonly name = 'SessionClosedError';
}

export function hasErrorCode(
  error: unknown,
  ...codes: ErrorCode[]
): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export type ErrorMessageKey =
  ErrorCode | 'already_created' | 'connection_failed' | 'unexpected';

/** True when a create reused its `id` with other values, because the first response was lost. */
function isReusedIdError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.fieldErrors.some(
      ({field, code}) => field === 'id' && code === 'already_exists',
    )
  );
}

/** Returns a key of the `errors` namespace. */
export function getErrorMessageKey(error: unknown): ErrorMessageKey {
  if (error instanceof ConnectionError) {
    return 'connection_failed';
  }
  if (isReusedIdError(error)) {
    return 'already_created';
  }
  // A newer server may send a code that this build has no string for.
  if (error instanceof ApiError && error.code in ErrorCode) {
    return error.code;
  }
  return 'unexpected';
}
