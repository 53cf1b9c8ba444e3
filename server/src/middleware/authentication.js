import {ProblemError} from '../lib/errors.js';
import {resumeSession} from '../modules/auth/sessionService.js';
import {isSignatureValid} from '../modules/files/signedUrls.js';

const BEARER_PATTERN = /^Bearer (\S+)$/i;

/**
 * Sets `req.profile` and `req.sessionToken` from the bearer token.
 * It runs outside the validator, which would report a database failure as 401.
 */
export function createSessionLoader(context) {
  return async function loadSession(req, res, next) {
    req.sessionToken = BEARER_PATTERN.exec(req.headers.authorization)?.[1];
    if (req.sessionToken) {
      req.profile = await resumeSession(context, req.sessionToken);
    }
    next();
  };
}

/** Refuses a request that has no valid session. */
export function requireSession(req) {
  if (!req.profile) {
    throw new ProblemError(
      401,
      'unauthorized',
      'the session token is invalid or expired',
    );
  }
  return true;
}

function requireOperator(req) {
  requireSession(req);
  if (req.profile.role !== 'operator') {
    throw new ProblemError(
      403,
      'forbidden',
      `role=${req.profile.role}, required role=operator`,
    );
  }
  return true;
}

/** Returns one check for each security scheme in `openapi.yaml`. */
export function createSecurityHandlers(context) {
  return {
    sessionToken: requireSession,
    operatorToken: requireOperator,
    urlSignature: req => isSignatureValid(context, req.path, req.query),
  };
}
