import {UnavailableError} from '../lib/errors.js';

const REQUEST_TIMEOUT_MS = 8_000;
// Kannel's default 7-bit coding replaces most other characters with `?`.
const NON_ASCII_PATTERN = /\P{ASCII}/u;
const CODINGS = {gsm7Bit: '0', ucs2: '2'};

/**
 * @typedef {object} SmsGateway
 * @property {(message: {phone: string, text: string, validityMinutes: number}) => Promise<void>} sendSms
 *   Resolves when the message is sent or queued. Rejects with `sms_unavailable`.
 */

/**
 * Sends SMS through Kannel's sendsms interface.
 * @returns {SmsGateway}
 */
export function createKannelGateway({
  baseUrl,
  username,
  password,
  sender,
  timeoutMs = REQUEST_TIMEOUT_MS,
}) {
  return {
    async sendSms({phone, text, validityMinutes}) {
      const query = new URLSearchParams({
        username,
        password,
        from: sender,
        to: phone,
        text,
        charset: 'UTF-8',
        coding: NON_ASCII_PATTERN.test(text) ? CODINGS.ucs2 : CODINGS.gsm7Bit,
        validity: String(validityMinutes),
      });
      // Errors leave out the URL, which holds the password, the phone and the code.
      const response = await fetch(`${baseUrl}/cgi-bin/sendsms?${query}`, {
        signal: AbortSignal.timeout(timeoutMs),
      }).catch(error => {
        throw new UnavailableError(
          'sms_unavailable',
          `Kannel request failed: ${error.cause?.code ?? error.name}`,
        );
      });
      await response.body?.cancel();
      if (response.status !== 202) {
        throw new UnavailableError(
          'sms_unavailable',
          `Kannel answered status=${response.status}`,
        );
      }
    },
  };
}
