// The real Kannel on loopback with the shipped configuration, and a fake SMPP carrier behind it.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import smpp from 'smpp';
import { freePort } from '../../support/postgres.js';
import { findProgram } from '../../support/programs.js';
import { until } from '../../support/waiting.js';

const SAMPLE = new URL('../../../../deploy/kannel.conf', import.meta.url);
const OUR_NUMBER = '61491570313';
const RECEIPT = 0x04;

/** Joins the parts of each text that it is given into `texts`, as a phone does. */
async function startCarrier() {
  const texts = [];
  const unfinished = new Map();
  let link;
  let serial = 0;

  function take(pdu, messageId) {
    const { udh, message } = pdu.short_message;
    const [, , reference, partCount, partNumber] = udh?.[0] ?? [0, 0, messageId, 1, 1];
    const text = unfinished.get(reference) ?? { to: pdu.destination_addr, parts: [] };
    unfinished.set(reference, text);
    text.parts[partNumber - 1] = message;
    if (pdu.registered_delivery) text.messageId = messageId;
    if (text.parts.filter(Boolean).length < partCount) return;
    unfinished.delete(reference);
    texts.push({ ...text, body: text.parts.join('') });
  }

  const server = smpp.createServer((session) => {
    session.on('error', () => session.destroy());
    session.on('enquire_link', (pdu) => session.send(pdu.response()));
    session.on('bind_transceiver', (pdu) => {
      session.send(pdu.response());
      link = session;
    });
    session.on('submit_sm', (pdu) => {
      const messageId = String(++serial);
      session.send(pdu.response({ message_id: messageId }));
      take(pdu, messageId);
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const deliver = (from, fields) =>
    new Promise((resolve) =>
      link.deliver_sm({ source_addr: from, destination_addr: OUR_NUMBER, ...fields }, resolve),
    );
  const report = ({ to, messageId }, state) =>
    deliver(to, {
      esm_class: RECEIPT,
      short_message: `id:${messageId} sub:001 dlvrd:001 submit date:2703011200 done date:2703011200 stat:${state} err:000 text:`,
    });
  return { server, texts, deliver, report, isBound: () => Boolean(link) };
}

/** Gives the server's settings at once. `start(serverUrl)` then starts Kannel, pointed at it. */
export async function prepareKannel() {
  const folder = await mkdtemp(path.join(tmpdir(), 'kannel-'));
  const carrier = await startCarrier();
  const [adminPort, boxPort, sendPort] = await Promise.all([freePort(), freePort(), freePort()]);
  const boxes = [];
  let log = '';
  const env = {
    SMS_GATEWAY: 'kannel',
    SMS_GATEWAY_URL: `http://127.0.0.1:${sendPort}`,
    SMS_GATEWAY_USER: 'dealer-car-buying',
    SMS_GATEWAY_PASSWORD: 'sample-password',
    SMS_WEBHOOK_SECRET: 'sample-secret',
  };

  /** Only what an operator fills in is changed: addresses, folders and passwords. */
  async function writeConfiguration(serverUrl) {
    const values = {
      '/var/spool/kannel': folder,
      '/var/log/kannel': folder,
      'http://127.0.0.1:4000': serverUrl,
      'port = 13000': `port = ${adminPort}`,
      'port = 13001': `port = ${boxPort}`,
      'port = 13013': `port = ${sendPort}`,
      'port = 2775': `port = ${carrier.server.address().port}`,
      'CHANGE-SMPP-HOST': '127.0.0.1',
      'CHANGE-SMPP-USER': 'sample',
      'CHANGE-SMPP-PASSWORD': 'sample',
      'CHANGE-MOBILE-NUMBER': `+${OUR_NUMBER}`,
      'CHANGE-GATEWAY-PASSWORD': env.SMS_GATEWAY_PASSWORD,
      'CHANGE-WEBHOOK-SECRET': env.SMS_WEBHOOK_SECRET,
    };
    const filled = Object.entries(values).reduce(
      (text, [sample, value]) => text.replaceAll(sample, value),
      await readFile(SAMPLE, 'utf8'),
    );
    await Promise.all(['store', 'receipts'].map((name) => mkdir(path.join(folder, name))));
    await writeFile(path.join(folder, 'kannel.conf'), filled);
  }

  function startBox(name) {
    const box = spawn(findProgram(name), ['-v', '1', 'kannel.conf'], { cwd: folder });
    box.stderr.on('data', (text) => (log += text));
    boxes.push({ box, ended: once(box, 'close') });
  }

  async function start(serverUrl) {
    await writeConfiguration(serverUrl);
    startBox('bearerbox');
    await until(() => carrier.isBound() && log.includes('Start-up done'), 'bearerbox');
    startBox('smsbox');
    await until(() => log.includes('Connected to bearerbox'), 'smsbox');
  }

  async function stop() {
    boxes.forEach(({ box }) => box.kill('SIGKILL'));
    await Promise.all(boxes.map(({ ended }) => ended));
    await once(carrier.server.close(), 'close');
    await rm(folder, { recursive: true });
  }
  return { env, carrier, start, stop, log: () => log };
}
