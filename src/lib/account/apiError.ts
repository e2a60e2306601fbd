import {textOf} from '../../i18n';
import type {ErrorBody} from '../../models/apiError';

export type ApiFailure =
  | 'offline'
  | 'timeout'
  | 'unauthorized'
  | 'paymentRequired'
  | 'rateLimited'
  | 'tooLarge'
  | 'quotaExceeded'
  | 'rejected'
  | 'unavailable';

export class ApiError extends Error {
  readonly failure: ApiFailure;
  /** The server's own error, if it sent one. */
  readonly body: ErrorBody | undefined;

  constructor(failure: ApiFailure, body?: ErrorBody) {
    super(`API request failed: ${body?.message ?? failure}`);
    this.failure = failure;
    this.body = body;
  }
}

const FAILURES_BY_STATUS: Partial<Record<number, ApiFailure>> = {
  401: 'unauthorized',
  402: 'paymentRequired',
  403: 'paymentRequired',
  413: 'tooLarge',
  429: 'rateLimited',
};

export function classifyResponse(status: number, body?: ErrorBody): ApiFailure {
  if (body?.error === 'quotaExceeded') {
    return 'quotaExceeded';
  }
  return (
    FAILURES_BY_STATUS[status] ?? (status < 500 ? 'rejected' : 'unavailable')
  );
}

/** `undefined` for any error that is not an `ApiError`. */
export function getApiFailure(error: unknown): ApiFailure | undefined {
  return error instanceof ApiError ? error.failure : undefined;
}

/** The user-facing text for a failed request. */
export function describeFailure(error: unknown): {title: string; body: string} {
  const t = textOf('account');
  const failure = getApiFailure(error) ?? 'unavailable';
  return {
    title: t(`failure.${failure}.title`),
    body: t(`failure.${failure}.body`),
  };
}
