import {constants, gzipSync} from 'node:zlib';

const MIN_COMPRESSED_LENGTH = 1024;
const MAX_SYNCHRONOUS_LENGTH = 8 * 1024;
// A small window and hash table, so that each call allocates less than the default 256 KB.
const GZIP_OPTIONS = {
  level: constants.Z_BEST_SPEED,
  windowBits: 12,
  memLevel: 4,
  chunkSize: 1024,
};

/**
 * Replaces Express's `res.json`. It compresses a small body in one synchronous call, because the
 * stream of the compression middleware costs as much as the rest of such a request. That
 * middleware still handles every other response.
 * @this {import('express').Response}
 */
export function sendJson(body) {
  const text = JSON.stringify(body);
  if (!this.hasHeader('Content-Type')) {
    this.setHeader('Content-Type', 'application/json; charset=utf-8');
  }
  if (
    text.length >= MIN_COMPRESSED_LENGTH &&
    text.length <= MAX_SYNCHRONOUS_LENGTH &&
    this.req.acceptsEncodings('gzip')
  ) {
    this.setHeader('Content-Encoding', 'gzip');
    return this.send(gzipSync(text, GZIP_OPTIONS));
  }
  return this.send(text);
}
