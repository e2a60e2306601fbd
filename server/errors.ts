import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {
  ERROR_STATUSES,
  type ErrorBody,
  type ErrorCode,
} from '../src/models/apiError';
import {isDatabaseUnavailable} from './database/connection';

interface ErrorDetails {
  field?: string;
  retryAfterS?: number;
  cause?: unknown;
}

/** Thrown by a route to answer with the status of `errorCode`. */
export class HttpError extends Error {
  constructor(
    readonly errorCode: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message, {cause: details.cause});
  }
}

export function createFieldError(field: string, problem: string): HttpError {
  return new HttpError('invalidRequest', `${field}: ${problem}`, {field});
}

function toHttpError(error: FastifyError, request: FastifyRequest): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  if (error.validation) {
    const [{instancePath, message = 'Invalid value'}] = error.validation;
    const field = instancePath.slice(1).replaceAll('/', '.');
    return createFieldError(field || 'body', message);
  }
  if (error.statusCode === 413) {
    const {bodyLimit} = request.routeOptions;
    return new HttpError('tooLarge', `The body exceeds ${bodyLimit} bytes`);
  }
  if (error.statusCode === 415) {
    return new HttpError('unsupportedMediaType', error.message);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return createFieldError('body', error.message);
  }
  return isDatabaseUnavailable(error)
    ? new HttpError('unavailable', 'The database is unavailable')
    : new HttpError('internal', 'Internal server error');
}

/** Omits the error's message, which can quote an address or a value. */
function describeForLog(error: Error): object {
  const {name, code, stack = ''} = (error.cause ?? error) as FastifyError;
  const frames = stack.split('\n').filter(line => line.startsWith('    at '));
  return {errorName: name, code, frames};
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const {errorCode, message, details} = toHttpError(error, request);
  const status = ERROR_STATUSES[errorCode];
  if (status >= 500) {
    const level = errorCode === 'internal' ? 'error' : 'warn';
    request.log[level](describeForLog(error), message);
  }
  if (errorCode === 'tooLarge') {
    // Closing at once would reset a client that is still uploading, before it reads the 413.
    reply.removeHeader('connection');
  }
  if (details.retryAfterS !== undefined) {
    reply.header('retry-after', details.retryAfterS);
  }
  const body: ErrorBody = {error: errorCode, message, field: details.field};
  reply.status(status).send(body);
}
