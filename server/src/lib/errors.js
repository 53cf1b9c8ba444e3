/** An error that is sent to the client as `application/problem+json`. */
export class ProblemError extends Error {
  /**
   * @param {number} status HTTP status.
   * @param {string} code Stable identifier that the app translates.
   * @param {string} detail Technical description.
   * @param {object} [params] Values for the translated message.
   */
  constructor(status, code, detail, params = {}) {
    super(detail);
    this.status = status;
    this.code = code;
    this.params = params;
  }
}

export class InvalidRequestError extends ProblemError {
  constructor(code, detail, params) {
    super(400, code, detail, params);
  }
}

export class NotFoundError extends ProblemError {
  constructor(resourceName, id) {
    super(404, 'not_found', `${resourceName} ${id} was not found`);
  }
}

export class ConflictError extends ProblemError {
  constructor(code, detail, params) {
    super(409, code, detail, params);
  }
}

export class UnavailableError extends ProblemError {
  constructor(code, detail) {
    super(503, code, detail);
  }
}

/** Returns the fields that are safe to log. The `detail` of a pg error can hold row values. */
export const describeError = error => ({
  errorCode: error.code,
  stack: error.stack,
});
