import {constants, gzipSync} from 'node:zlib';

// For a body of a few kilobytes, allocating zlib's default 256 KB of state is most of the work.
const GZIP_OPTIONS = {
  level: constants.Z_BEST_SPEED,
  windowBits: 12,
  memLevel: 4,
  chunkSize: 1024,
};

/**
 * Like `res.json`, for a frequent response of a few kilobytes. It compresses in one synchronous
 * call: the stream of the compression middleware costs as much as the rest of such a request.
 */
export function sendCompressedJson(res, body) {
  if (!res.req.acceptsEncodings('gzip')) {
    res.json(body);
    return;
  }
  res.setHeader('Content-Type', 'application/json; charset=utf-8');
  res.setHeader('Content-Encoding', 'gzip');
  res.send(gzipSync(JSON.stringify(body), GZIP_OPTIONS));
}
