// The real Kannel on loopback with the shipped configuration, and a fake SMPP carrier behind it.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, readFile, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import smpp from 'smpp';
import { freePort } from '../../support/postgres.js';
import { findProgram, skipWithout } from '../../support/programs.js';
import { startTestServer } from '../../support/testServer.js';
import { until } from '../../support/waiting.js';

const SAMPLE = new URL('../../../../deploy/kannel.conf', import.meta.url);
const OUR_NUMBER = '61491570313';
const RECEIPT = 0x04;
const SUBMIT_FAILED = 0x45;

export const withKannel = { skip: skipWithout('bearerbox', 'Kannel') };

/** Joins the parts of each text that it is given into `texts`, as a phone does. */
async function startCarrier() {
  const texts = [];
  const unfinished = new Map();
  let link;
  const blocked = new Set();
  let serial = 1000;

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
      if (blocked.has(pdu.destination_addr.replace('+', ''))) {
        return session.send(pdu.response({ command_status: SUBMIT_FAILED }));
      }
      // As many carriers do, it gives an id in hex and reports on it in decimal.
      session.send(pdu.response({ message_id: (++serial).toString(16) }));
      return take(pdu, serial);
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
  return { server, texts, blocked, deliver, report, isBound: () => Boolean(link) };
}

/** Resolves to `{ kannel, market, stop }`: Kannel and a live server, each pointed at the other. */
export async function startKannel(settings) {
  const folder = await mkdtemp(path.join(tmpdir(), 'kannel-'));
  const carrier = await startCarrier();
  const [adminPort, boxPort, sendPort] = await Promise.all([freePort(), freePort(), freePort()]);
  const boxes = [];
  let output = '';
  const env = {
    SMS_GATEWAY: 'kannel',
    SMS_GATEWAY_URL: `http://127.0.0.1:${sendPort}`,
    SMS_GATEWAY_USER: 'dealer-car-buying',
    SMS_GATEWAY_PASSWORD: 'sample-password',
    SMS_WEBHOOK_SECRET: 'sample-secret',
  };
  const market = await startTestServer({ env: { ...env, ...settings }, live: true });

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
      '#msg-id-type': 'msg-id-type',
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
    // As Debian's service starts it.
    const box = spawn(findProgram(name), ['-v', '4', '--', 'kannel.conf'], { cwd: folder });
    for (const stream of [box.stdout, box.stderr]) stream.on('data', (text) => (output += text));
    boxes.push({ box, ended: once(box, 'close') });
  }

  const status = () =>
    fetch(`http://127.0.0.1:${adminPort}/status.txt?password=CHANGE-ADMIN-PASSWORD`).then(
      (reply) => reply.text(),
      () => '',
    );

  async function stop() {
    await market.stop();
    boxes.forEach(({ box }) => box.kill('SIGKILL'));
    await Promise.all(boxes.map(({ ended }) => ended));
    await once(carrier.server.close(), 'close');
    await rm(folder, { recursive: true });
  }

  /** All that Kannel has printed or logged. */
  async function readLogs() {
    const names = (await readdir(folder)).filter((name) => name.endsWith('.log'));
    const logs = await Promise.all(names.map((name) => readFile(path.join(folder, name), 'utf8')));
    return [output, ...logs].join('');
  }

  try {
    await writeConfiguration(market.url);
    startBox('bearerbox');
    await until(async () => carrier.isBound() && /online/.test(await status()), 'bearerbox');
    startBox('smsbox');
    await until(async () => /smsbox:/.test(await status()), 'smsbox');
  } catch (error) {
    await stop();
    throw error;
  }
  return { kannel: { env, carrier, readLogs }, market, stop };
}
