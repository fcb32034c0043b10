import type {ErrorCode, ErrorResponse} from '../../src/api/generated/client';

/** Every other code is a 422. */
const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, number>> = {
  invalid_credentials: 401,
  account_not_found: 401,
  invalid_token: 401,
  lawyer_not_approved: 403,
  deletion_requested: 403,
  not_found: 404,
  version_conflict: 409,
  payload_too_large: 413,
  rate_limited: 429,
  server_error: 500,
  service_unavailable: 503,
};

export type ErrorDetails = Omit<ErrorResponse, 'message'>;

/** A handler throws this to answer with the server's error format. */
export class FakeApiError extends Error {
  readonly status: number;
  readonly body: ErrorResponse;

  constructor(details: ErrorDetails) {
    super(`The fake API refused the request with ${details.code}`);
    this.status = STATUS_BY_ERROR_CODE[details.code] ?? 422;
    this.body = {...details, message: this.message};
  }
}
