import {computeHmac, isSameSecret} from '../../lib/hashing.js';

// A URL stays the same for one window, so that polling does not reload an image,
// and is valid until the end of the next window.
const WINDOW_SECONDS = 600;

const getUnixTime = clock =>
  Math.floor(clock.getCurrentTime().getTime() / 1000);

const computeSignature = (config, path, expires) =>
  computeHmac(config.authSecret, `url:${path}:${expires}`);

/** Returns an absolute URL that gives access to `path`, without a token, for 10 to 20 minutes. */
export function signUrl({config, clock}, path) {
  const expires =
    (Math.floor(getUnixTime(clock) / WINDOW_SECONDS) + 2) * WINDOW_SECONDS;
  const signature = computeSignature(config, path, expires);
  return `${config.publicUrl}${path}?expires=${expires}&signature=${signature}`;
}

/** Checks the query parameters of a URL that `signUrl` returned. */
export function isSignatureValid({config, clock}, path, {expires, signature}) {
  return (
    Number(expires) > getUnixTime(clock) &&
    isSameSecret(String(signature), computeSignature(config, path, expires))
  );
}
