// Sends a call's reply. For a few kilobytes, one quick gzip call costs less than half of what the
// stream in the `compression` package does.
import { constants, gzipSync } from 'node:zlib';

const MIN_GZIP_BYTES = 1024;

/** `reply` is a value, or text that is JSON already. */
export function sendJson(request, response, reply) {
  const json = Buffer.from(typeof reply === 'string' ? reply : JSON.stringify(reply));
  const isGzipped = json.length >= MIN_GZIP_BYTES && request.acceptsEncodings('gzip');
  const body = isGzipped ? gzipSync(json, { level: constants.Z_BEST_SPEED }) : json;
  if (isGzipped) response.setHeader('Content-Encoding', 'gzip');
  response.writeHead(200, {
    'Content-Type': 'application/json; charset=utf-8',
    'Content-Length': body.length,
    'Cache-Control': 'no-store',
  });
  response.end(body);
}
