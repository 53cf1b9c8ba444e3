import {i18n} from '../Localization/i18n';
import {formatDuration} from './dateTime';

const RETRYABLE_CODES = ['timeout', 'network_unreachable'];

/**
 * Returns the user's words for a failed request.
 * @param {import('./Api/httpClient').ApiError} error
 */
export function formatApiError({code, params = {}}) {
  const wait =
    params.retryAfterSeconds &&
    formatDuration(Math.ceil(params.retryAfterSeconds / 60));
  return i18n.t([`errors.${code}`, 'errors.internal_error'], {
    ...params,
    wait,
    count: params.seatsLeft,
  });
}

/** Tells whether the same request can succeed when it is sent again. */
export const isRetryable = ({code, status}) =>
  RETRYABLE_CODES.includes(code) || status >= 500;
