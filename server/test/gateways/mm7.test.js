// Picture messages from a carrier, and the fuzzing of their parser.
import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import { DOMParser } from '@xmldom/xmldom';
import * as fc from 'fast-check';
import { readRequest } from '../../src/gateways/mm7/readRequest.js';
import { Refusal } from '../../src/utils/errors.js';
import { iso } from '../sellers/support/conversation.js';
import { describeOnBothDatabases } from '../support/databases.js';
import { WEBHOOK_SECRET, sampleJpeg, samplePhone } from '../support/market.js';
import { SCHEMA, deliverReq, envelope, multipart, picture, postMm7, words } from './support/mm7.js';
import { watching } from './support/scene.js';

const JPEG = await sampleJpeg();
const read = ({ type, body }) => readRequest(type, body);

describeOnBothDatabases('MM7', ({ start }) => {
  let market;
  let serial = 700;
  before(async () => (market = await start()));

  async function deliver(fields) {
    const reply = await postMm7(market, WEBHOOK_SECRET, deliverReq(fields));
    assert.equal(reply.status, 200, reply.text);
    await market.runJobs();
    return reply;
  }
  const inboundOf = async (phone) =>
    (await market.thread(phone)).messages.filter(({ direction }) => direction === 'in');

  it('stores words and pictures once, and answers in the same schema', async () => {
    const phone = samplePhone(++serial);
    const nested = multipart('mixed', [picture(JPEG, 'base64')]);
    const parts = [words('Rego ABC123 🚗'), picture(JPEG), nested];
    const message = { from: `${phone}/TYPE=PLMN`, sentAt: iso(market.clock.now()), parts };
    const { text, headers } = await deliver({ ...message, transactionId: 'a<b' });
    await deliver({ ...message, transactionId: 'a retry' });
    await deliver({ ...message, transactionId: 'a<b', sentAt: iso(market.clock.now() + 5000) });

    assert.match(headers.get('content-type'), /^text\/xml/);
    const answer = new DOMParser().parseFromString(text, 'text/xml');
    const valueOf = (name) => answer.getElementsByTagNameNS(SCHEMA, name)[0].textContent;
    assert.deepEqual(['TransactionID', 'MM7Version', 'StatusCode'].map(valueOf), [
      'a<b',
      '6.8.0',
      '1000',
    ]);
    assert.ok(valueOf('DeliverRsp'));
    const stored = (await inboundOf(phone)).map(({ body, pictures }) => [body, pictures.length]);
    assert.deepEqual(stored, [['Rego ABC123 🚗', 2]]);
  });

  it('stores a message that reuses an id with other content', async () => {
    const from = samplePhone(++serial);
    for (const background of ['red', 'blue']) {
      const parts = [picture(await sampleJpeg({ background }))];
      await deliver({ from, transactionId: '1', linkedId: '1', parts });
    }
    assert.equal((await inboundOf(from)).length, 2);
  });

  it('reads a subject, even STOP', async () => {
    const phone = samplePhone(++serial);
    await deliver({ from: phone.slice(1), subject: 'STOP', parts: [picture(JPEG)] });
    assert.equal((await market.thread(phone)).optedOut, true);
  });

  it('keeps the words and ten of eleven pictures, and tells staff', async () => {
    const from = samplePhone(++serial);
    await deliver({ from, parts: [...Array(11).fill(picture(JPEG)), words('ABC123')] });
    const [{ body, pictures }] = await inboundOf(from);
    assert.deepEqual([body, pictures.length], ['ABC123', 10]);
    assert.ok((await watching(market).tasksOf(from)).includes('tooManyPictures'));
  });

  it('takes a message of megabytes, and refuses one past the limit', async () => {
    const from = samplePhone(++serial);
    const padded = (megabytes) => [picture(Buffer.concat([JPEG], megabytes * 1024 ** 2), 'base64')];
    await deliver({ from, parts: padded(3) });
    assert.equal((await inboundOf(from))[0].pictures.length, 1);
    const reply = await postMm7(market, WEBHOOK_SECRET, deliverReq({ from, parts: padded(13) }));
    assert.deepEqual([reply.status, JSON.parse(reply.text).code], [413, 'too_large']);
  });

  describe('with heavy pictures', () => {
    const parts = [picture(Buffer.concat([JPEG], 1024 ** 2)), picture(JPEG)];

    it('keeps them out of the database, and leaves no file but their sizes', async (t) => {
      const from = samplePhone(++serial);
      const { db, photoStore } = market.context;
      const put = t.mock.method(photoStore, 'put');
      const request = deliverReq({ from, parts });
      for (let tries = 0; tries < 2; tries++) await postMm7(market, WEBHOOK_SECRET, request);
      const rows = await db
        .selectFrom('smsPictures')
        .select('raw')
        .where('phone', '=', from)
        .execute();
      assert.deepEqual(
        rows.map(({ raw }) => raw?.length ?? 0),
        [0, 0],
      );

      await market.runJobs();
      assert.equal((await inboundOf(from))[0].pictures.length, 2);
      const files = put.mock.calls.map(({ arguments: [key] }) => photoStore.get(key));
      assert.equal((await Promise.all(files)).filter(Boolean).length, 4);
    });

    it('loses none while the photo store is down', async (t) => {
      const from = samplePhone(++serial);
      const put = t.mock.method(market.context.photoStore, 'put', async () => {
        if (put.mock.callCount()) put.mock.restore();
        throw new Error('The photo store is down');
      });
      await deliver({ from, parts });
      assert.equal((await inboundOf(from))[0].pictures.length, 2);
    });
  });

  it('challenges a wrong password', async () => {
    const { status, headers } = await postMm7(
      market,
      'wrong',
      deliverReq({ from: samplePhone(0) }),
    );
    assert.deepEqual([status, headers.get('www-authenticate')], [401, 'Basic realm="MM7"']);
  });
});

describe('the MM7 parser', () => {
  const from = samplePhone(0);
  const runs = {
    seed: Number(process.env.FUZZ_SEED ?? 1),
    numRuns: Number(process.env.FUZZ_RUNS ?? 500),
  };

  it('reads the shapes that carriers send', async () => {
    const xml = envelope({ from, subject: 'ABC123' });
    const prefixed = xml
      .replace(/(<\/?)(?!soap:|mm7:)(?=[A-Z])/g, '$1m:')
      .replace('DeliverReq xmlns=', 'DeliverReq xmlns:m=')
      .replaceAll('REL-6-MM7-1-4', 'REL-5-MM7-1-2');
    const utf16 = Buffer.from('ABC123', 'utf16le').swap16();
    const shapes = [
      { type: 'text/xml', body: Buffer.from(xml) },
      deliverReq({ xml: prefixed }),
      ...[
        '0491570006',
        `<Number>tel:${from}</Number>`,
        `<RFC2822Address>${from.slice(1)}@mms.example.com</RFC2822Address>`,
        `<RFC2822Address>Sam &lt;${from}/TYPE=PLMN@mms.example.com></RFC2822Address>`,
      ].map((sender) => deliverReq({ xml: xml.replace(`<Number>${from}</Number>`, sender) })),
      multipart('related', [words('ABC123'), { type: 'text/xml', body: xml }]),
      deliverReq({
        from,
        parts: [multipart('alternative', [words('ABC123'), { type: 'text/html', body: '<p>' }])],
      }),
      deliverReq({ from, parts: [{ ...words('ABC123'), encoding: 'quoted-printable' }] }),
      deliverReq({ from, subject: 'NoSubject', parts: [words('ABC123')] }),
      deliverReq({ from, subject: 'ABC...', parts: [words('ABC123')], sentAt: 'yesterday' }),
      deliverReq({ from, parts: [{ type: 'text/plain; charset=UTF-16', body: utf16 }] }),
      multipart('related; start=soap', [
        words('ABC123'),
        { type: 'text/xml', id: 'soap', body: xml },
      ]),
    ];
    for (const shape of shapes) {
      const { text } = await read(shape);
      assert.deepEqual([text.phone, text.body, text.pictures], [from, 'ABC123', []]);
    }
  });

  it('takes a picture that has no content type', async () => {
    const { type, body } = deliverReq({ from, parts: [picture(JPEG, 'base64')] });
    const untyped = String(body).replace('Content-Type: image/jpeg', 'Content-Location: a.jpg');
    const { text } = await readRequest(type, Buffer.from(untyped));
    assert.deepEqual([text.body, text.pictures], ['', [JPEG]]);
  });

  it('refuses entities, endless parts and endless nesting', async () => {
    const xml = envelope({ from, subject: 'x' }).replace('>x<', '>&word;<');
    const declared = xml.replace('?>', '?><!DOCTYPE x [<!ENTITY word "expanded">]>');
    const nested = Array.from({ length: 300 }).reduce(
      (part) => multipart('mixed', [part]),
      words('x'),
    );
    const requests = [
      { xml },
      { xml: declared },
      { from, parts: [nested] },
      { from, parts: Array(300).fill(words('x')) },
    ];
    for (const fields of requests) await assert.rejects(read(deliverReq(fields)), Refusal);
  });

  it('gives back any bytes exactly', () => {
    const awkward = fc
      .constantFrom('\r', '\n', '\r\n', '--', '\0')
      .map((text) => Buffer.from(text));
    const bytes = fc
      .array(fc.oneof(awkward, fc.uint8Array({ minLength: 1 })), { minLength: 1 })
      .map((pieces) => Buffer.concat([JPEG.subarray(0, 4), ...pieces, JPEG.subarray(-2)]));
    const parts = fc.array(fc.tuple(bytes, fc.constantFrom('binary', 'base64')), { minLength: 1 });
    const property = fc.asyncProperty(parts, async (given) => {
      const { text } = await read(
        deliverReq({ from, parts: given.map((part) => picture(...part)) }),
      );
      assert.deepEqual(
        text.pictures,
        given.map(([body]) => body),
      );
    });
    return fc.assert(property, runs);
  });

  it('reads or refuses whatever is done to a request', () => {
    const { type, body } = deliverReq({
      from,
      subject: 'Hi',
      parts: [words('ABC123'), picture(JPEG, 'base64')],
    });
    const splice = fc.oneof(
      fc.uint8Array(),
      fc
        .constantFrom(
          '<',
          '&#0;',
          '&#x110000;',
          ']]>',
          '<![CDATA[',
          '\r\n\r\n',
          '"',
          ';charset=x',
          ' xmlns=""',
          'quoted-printable',
        )
        .map((text) => Buffer.from(text)),
      fc.nat(body.length).map((start) => body.subarray(start, start + 300)),
    );
    const edits = fc.array(fc.tuple(fc.noBias(fc.nat(body.length)), fc.nat(20), splice), {
      minLength: 1,
      maxLength: 4,
    });
    const property = fc.asyncProperty(edits, async (list) => {
      const edited = list.reduce(
        (bytes, [at, cut, piece]) =>
          Buffer.concat([bytes.subarray(0, at), piece, bytes.subarray(at + cut)]),
        body,
      );
      const outcome = await readRequest(type, edited).catch((error) => error);
      if (outcome instanceof Refusal) return;
      assert.ifError(outcome.stack && outcome);
      assert.ok(outcome.text.phone && !outcome.text.gatewayId.includes('\0'));
      assert.match(outcome.answer, /<StatusCode>1000</);
    });
    return fc.assert(property, runs);
  });
});
