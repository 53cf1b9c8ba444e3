import {InvalidRequestError} from '../../lib/errors.js';

/** Returns the bytes of a multipart file. The validator also accepts a text field for it. */
export function getUploadedBytes(req, field) {
  const file = req.files?.find(({fieldname}) => fieldname === field);
  if (!file) {
    throw new InvalidRequestError(
      'invalid_request',
      `multipart field ${field} must be a file`,
      {field},
    );
  }
  return file.buffer;
}
