import {createHmac, hash, timingSafeEqual} from 'node:crypto';

export const computeSha256 = data => hash('sha256', data);

export const computeHmac = (secret, text) =>
  createHmac('sha256', secret).update(text).digest('hex');

/** Compares two strings of any length in constant time. */
export const isSameSecret = (actual, expected) =>
  timingSafeEqual(
    hash('sha256', actual, 'buffer'),
    hash('sha256', expected, 'buffer'),
  );
