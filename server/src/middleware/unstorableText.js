import {InvalidRequestError} from '../lib/errors.js';

const isStorable = text => !text.includes('\0') && text.isWellFormed();

/** Refuses text, at any depth of the body or query, that PostgreSQL cannot store. */
export function rejectUnstorableText(req, res, next) {
  const containers = [req.query, req.body ?? {}];
  for (const container of containers) {
    for (const [field, value] of Object.entries(container)) {
      if (typeof value === 'object' && value !== null) {
        containers.push(value);
      } else if (typeof value === 'string' && !isStorable(value)) {
        throw new InvalidRequestError(
          'invalid_request',
          `${field} contains a NUL character or an unpaired surrogate`,
          {field},
        );
      }
    }
  }
  next();
}
