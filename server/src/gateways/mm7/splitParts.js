// Splits a MIME body into its decoded parts, however they are nested.
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import mailsplit from '@zone-eu/mailsplit';

const LIMITS = { maxChildNodes: 200, maxHeadSize: 16 * 1024 };

async function decode([node, chunks]) {
  const { contentType, charset } = node;
  const bytes = await buffer(Readable.from(chunks).pipe(node.getDecoder()));
  const id = node.headers.getFirst('content-id').replace(/^<|>$/g, '');
  return { contentType: contentType || 'text/plain', charset, id, bytes };
}

/** Resolves to `{ contentType, charset, id, bytes }` for each part that is not itself a multipart. */
export async function splitParts(contentType, body) {
  const splitter = new mailsplit.Splitter({ ...LIMITS, ignoreEmbedded: true });
  splitter.write(`Content-Type: ${contentType}\r\n\r\n`);
  splitter.end(body);
  const chunksByNode = new Map();
  for await (const piece of splitter) {
    if (piece.type === 'node' && !piece.multipart) chunksByNode.set(piece, []);
    if (piece.type === 'body') chunksByNode.get(piece.node)?.push(piece.value);
  }
  return Promise.all([...chunksByNode].map(decode));
}
