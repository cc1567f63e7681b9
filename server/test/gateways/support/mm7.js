// A carrier's MM7 requests, written from public guides to 3GPP TS 23.140.
import { randomUUID } from 'node:crypto';

export const SCHEMA = 'http://www.3gpp.org/ftp/Specs/archive/23_series/23.140/schema/REL-6-MM7-1-4';

const escaped = (text) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
const element = (name, text) => (text === undefined ? '' : `<${name}>${escaped(text)}</${name}>`);

export function envelope({ from, subject, sentAt, transactionId = randomUUID(), linkedId }) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<soap:Envelope xmlns:soap="http://schemas.xmlsoap.org/soap/envelope/">
  <soap:Header>
    <mm7:TransactionID xmlns:mm7="${SCHEMA}" soap:mustUnderstand="1">${escaped(transactionId)}</mm7:TransactionID>
  </soap:Header>
  <soap:Body>
    <DeliverReq xmlns="${SCHEMA}">
      <MM7Version>6.8.0</MM7Version>${element('LinkedID', linkedId)}
      <Recipients><To><Number>61491570313</Number></To></Recipients>
      <Sender>${element('Number', from)}</Sender>
      ${element('TimeStamp', sentAt)}${element('Subject', subject)}
      <Content href="cid:content"/>
    </DeliverReq>
  </soap:Body>
</soap:Envelope>`;
}

const ENCODERS = {
  binary: (bytes) => bytes,
  'quoted-printable': (bytes) => bytes.toString('hex').toUpperCase().replace(/../g, '=$&=\r\n'),
  base64: (bytes) => bytes.toString('base64').replace(/.{76}/g, '$&\r\n'),
};

function encodePart({ type, body, id, encoding = 'binary' }) {
  const idLine = id ? `Content-ID: <${id}>\r\n` : '';
  const headers = `Content-Type: ${type}\r\n${idLine}Content-Transfer-Encoding: ${encoding}\r\n\r\n`;
  return [headers, ENCODERS[encoding](Buffer.from(body)), '\r\n'];
}

/** A part that holds other parts, each `{ type, body, id?, encoding? }`. */
export function multipart(type, parts) {
  const boundary = `=_${randomUUID()}`;
  const pieces = parts.flatMap((part) => [`--${boundary}\r\n`, ...encodePart(part)]);
  const body = Buffer.concat([...pieces, `--${boundary}--\r\n`].map((piece) => Buffer.from(piece)));
  return { type: `multipart/${type}; boundary="${boundary}"`, body };
}

export const SMIL = { type: 'application/smil', body: '<smil><body><par/></body></smil>' };
export const words = (body) => ({ type: 'text/plain; charset=utf-8', body });
export const picture = (body, encoding) => ({ type: 'image/jpeg', body, encoding });

/** A whole request, as `{ type, body }`. `xml` replaces its envelope. */
export const deliverReq = ({ parts = [], xml, ...fields }) =>
  multipart('related; type="text/xml"; start="<envelope>"', [
    { type: 'text/xml; charset=utf-8', id: 'envelope', body: xml ?? envelope(fields) },
    { ...multipart('related; type="application/smil"', [SMIL, ...parts]), id: 'content' },
  ]);

/** Resolves to the reply's `{ status, headers, text }`. */
export async function postMm7({ url }, password, { type, body }) {
  const authorization = `Basic ${btoa(`carrier:${password}`)}`;
  const headers = { authorization, 'content-type': type };
  const reply = await fetch(`${url}/sms/mm7`, { method: 'POST', headers, body });
  return { status: reply.status, headers: reply.headers, text: await reply.text() };
}
