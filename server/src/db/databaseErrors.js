const UNIQUE_VIOLATION = '23505';
// SQLSTATE classes: connection exception, insufficient resources, server shutdown.
const UNAVAILABLE_CODE_PATTERN =
  /^(08|53|57P|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH)/;
// pg reports a lost connection and a pool timeout without a code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /^Connection terminated|not queryable|when trying to connect/;

export const isUniqueViolation = error => error.code === UNIQUE_VIOLATION;

export const isDatabaseUnavailable = error =>
  UNAVAILABLE_CODE_PATTERN.test(error.code) ||
  UNAVAILABLE_MESSAGE_PATTERN.test(error.message);
