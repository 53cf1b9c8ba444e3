import {STATUS_CODES} from 'node:http';
import OpenApiValidator from 'express-openapi-validator';
import {isDatabaseUnavailable} from '../db/databaseErrors.js';
import {
  describeError,
  InvalidRequestError,
  ProblemError,
  UnavailableError,
} from '../lib/errors.js';
import {ImageTooLargeError} from '../modules/files/imageEncoding.js';

const CODES_BY_STATUS = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'not_found',
  405: 'method_not_allowed',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

function convertToProblem(error, req) {
  if (error instanceof ProblemError) {
    return error;
  }
  if (req.is('multipart') && error.status === 413) {
    return new ImageTooLargeError();
  }
  // The validator reports a truncated or malformed form as its own failure.
  if (
    req.is('multipart') &&
    error instanceof OpenApiValidator.error.InternalServerError
  ) {
    return new InvalidRequestError(
      'invalid_request',
      `invalid multipart body: ${error.message}`,
    );
  }
  if (error.status >= 400 && error.status < 500) {
    const code = CODES_BY_STATUS[error.status] ?? 'invalid_request';
    // The validator's path has the form /body/passengers/0/fullName.
    const field =
      error.status === 400 &&
      error.errors?.[0].path.split('/').slice(2).join('.');
    return new ProblemError(
      error.status,
      code,
      error.message,
      field ? {field} : {},
    );
  }
  if (isDatabaseUnavailable(error)) {
    return new UnavailableError(
      'service_unavailable',
      'the database is unavailable',
    );
  }
  return new ProblemError(500, 'internal_error', 'unexpected server error');
}

/** Sends every error as `application/problem+json`, and logs failures and reached limits. */
export function createErrorHandler({logger}) {
  return function handleError(error, req, res, next) {
    if (res.headersSent) {
      next(error);
      return;
    }
    const {status, code, message, params} = convertToProblem(error, req);
    if (status >= 500) {
      // The query string is left out: it can hold a signature or a phone number.
      logger.error(
        {...describeError(error), method: req.method, path: req.path},
        'request failed',
      );
    }
    if (status === 429) {
      logger.warn(message);
      res.set('Retry-After', String(params.retryAfterSeconds));
    }
    res.status(status).type('application/problem+json').json({
      title: STATUS_CODES[status],
      status,
      code,
      detail: message,
      params,
    });
  };
}
