// Splits a MIME body into its decoded parts, however they are nested.
import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import mailsplit from '@zone-eu/mailsplit';

const LIMITS = { maxChildNodes: 200, maxHeadSize: 16 * 1024 };
const PIECE_BYTES = 32 * 1024;

/** Small pieces make only small, short-lived strings, and let requests in between. */
async function* piecesOf(...chunks) {
  for (const chunk of chunks) {
    for (let start = 0; start < chunk.length; start += PIECE_BYTES) {
      yield chunk.subarray(start, start + PIECE_BYTES);
      await yieldToRequests();
    }
  }
}

async function decode([node, chunks]) {
  const { contentType, charset } = node;
  const decoded = Readable.from(piecesOf(...chunks)).pipe(node.getDecoder());
  const bytes = Buffer.concat(await decoded.toArray());
  const id = node.headers.getFirst('content-id').replace(/^<|>$/g, '');
  // MIME takes a part with no type for words, but it may be a picture that has only a location.
  const isUntypedFile = !node.headers.hasHeader('content-type') && !isUtf8(bytes);
  const type = isUntypedFile ? 'application/octet-stream' : contentType || 'text/plain';
  return { contentType: type, charset, id, bytes };
}

/** Resolves to `{ contentType, charset, id, bytes }` for each part that is not a multipart. */
export async function splitParts(contentType, body) {
  const splitter = new mailsplit.Splitter({ ...LIMITS, ignoreEmbedded: true });
  splitter.write(`Content-Type: ${contentType}\r\n\r\n`);
  Readable.from(piecesOf(body)).pipe(splitter);
  const chunksByNode = new Map();
  for await (const piece of splitter) {
    if (piece.type === 'node' && !piece.multipart) chunksByNode.set(piece, []);
    if (piece.type === 'body') chunksByNode.get(piece.node)?.push(piece.value);
  }
  return Promise.all([...chunksByNode].map(decode));
}
