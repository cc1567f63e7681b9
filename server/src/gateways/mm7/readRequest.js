// Reads an MM7 request, and writes its answer in the same version of the schema.
import { MIMEType } from 'node:util';
import { DOMImplementation, DOMParser, XMLSerializer, onErrorStopParsing } from '@xmldom/xmldom';
import { Refusal } from '../../utils/errors.js';
import { sender } from '../../utils/schemas.js';
import { gatewayId, picturesAmong, timeIfReadable, wordsOf } from '../fields.js';
import { splitParts } from './splitParts.js';

const SOAP = 'http://schemas.xmlsoap.org/soap/envelope/';
const SOAP_TYPES = ['text/xml', 'application/xml', 'application/soap+xml'];
const MAX_ENVELOPE_BYTES = 64 * 1024;
// We send no picture messages, so the two reports on them are only acknowledged.
const REQUESTS = ['DeliverReq', 'DeliveryReportReq', 'ReadReplyReq'];

// A number may be dressed as `tel:+61…`, `+61…/TYPE=PLMN` or `Sam <61…@mms.example.com>`.
const NUMBER_IN_ADDRESS = /(?:^|<)(?:tel:)?(\+?\d{3,15})(?:\/TYPE=PLMN)?(?:@[\w.-]+)?>?$/i;

const malformed = (why) => new Refusal('invalid', `That is not an MM7 request: ${why}`);

// Versions of the schema differ in namespace, and hardly in anything else.
const find = (parent, name) => parent?.getElementsByTagNameNS('*', name)[0];
const textIn = (parent, name) => find(parent, name)?.textContent.trim();

function decodeText({ charset, bytes }) {
  // Without a byte order mark, MIME's UTF-16 is big-endian and the web's is little-endian.
  const isUtf16 = /^(?:utf-16|(?:iso-10646-)?ucs-2)$/i.test(charset);
  const encoding = isUtf16 ? `utf-16${bytes[0] === 0xff ? 'le' : 'be'}` : charset || 'utf-8';
  try {
    return new TextDecoder(encoding).decode(bytes);
  } catch {
    // A charset that nobody knows must not cost the message its pictures.
    return bytes.toString();
  }
}

function parseEnvelope(part) {
  if (part.bytes.length > MAX_ENVELOPE_BYTES) throw malformed('its envelope is too large');
  const parser = new DOMParser({ onError: onErrorStopParsing });
  const document = parser.parseFromString(decodeText(part).trim(), 'text/xml');
  // The parser expands no entities, and SOAP forbids declaring them.
  if (document.doctype) throw malformed('it declares a document type');
  return document;
}

async function split(contentType, body) {
  try {
    const start = new MIMEType(contentType).params.get('start')?.replace(/^<|>$/g, '');
    const parts = await splitParts(contentType, body);
    const envelope =
      parts.find(({ id }) => id === start) ??
      parts.find((part) => SOAP_TYPES.includes(part.contentType)) ??
      parts[0];
    return {
      document: parseEnvelope(envelope),
      content: parts.filter((part) => part !== envelope),
    };
  } catch (error) {
    throw error instanceof Refusal ? error : malformed('its MIME or XML cannot be read');
  }
}

function readSender(request) {
  const element = find(request, 'Sender');
  const address = textIn(element, 'Number') ?? element?.textContent.trim() ?? '';
  const { data } = sender.safeParse(NUMBER_IN_ADDRESS.exec(address)?.[1] ?? address);
  if (!data) throw malformed('it names no sender');
  return data;
}

function readText(request, transactionId, content) {
  const words = content.filter(({ contentType }) => contentType === 'text/plain').map(decodeText);
  const body = wordsOf(textIn(request, 'Subject'), words.join('\n'));
  const pictures = picturesAmong(content).map(({ bytes }) => bytes);
  const sentAt = timeIfReadable.parse(textIn(request, 'TimeStamp'));
  const id = gatewayId.safeParse(textIn(request, 'LinkedID')).data ?? transactionId;
  const problem = !body && !pictures.length && 'mmsLost';
  return { phone: readSender(request), gatewayId: `mm7:${id}`, body, sentAt, pictures, problem };
}

function answerTo(request, transactionId) {
  const document = new DOMImplementation().createDocument(SOAP, 'env:Envelope');
  function add(parent, name, text) {
    const namespace = name.startsWith('env:') ? SOAP : request.namespaceURI;
    const element = parent.appendChild(document.createElementNS(namespace, name));
    if (text) element.textContent = text;
    return element;
  }
  const header = add(document.documentElement, 'env:Header');
  add(header, 'TransactionID', transactionId).setAttributeNS(SOAP, 'env:mustUnderstand', '1');
  const body = add(document.documentElement, 'env:Body');
  const answer = add(body, request.localName.replace(/Req$/, 'Rsp'));
  add(answer, 'MM7Version', textIn(request, 'MM7Version') || '5.3.0');
  const status = add(answer, 'Status');
  add(status, 'StatusCode', '1000');
  add(status, 'StatusText', 'Success');
  return `<?xml version="1.0" encoding="UTF-8"?>\n${new XMLSerializer().serializeToString(document)}`;
}

/** Resolves to the `answer`, and for a DeliverReq to the `text` as the inbox takes it. */
export async function readRequest(contentType, body) {
  const { document, content } = await split(contentType, body);
  const request = REQUESTS.map((name) => find(document, name)).find(Boolean);
  if (!request) throw malformed('it has no DeliverReq');
  const transactionId = gatewayId.safeParse(textIn(document, 'TransactionID')).data;
  if (!transactionId) throw malformed('it has no TransactionID');
  return {
    text: request.localName === 'DeliverReq' && readText(request, transactionId, content),
    answer: answerTo(request, transactionId),
  };
}
