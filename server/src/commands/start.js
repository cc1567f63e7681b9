// `dealer-car-buying start`: serves until the process is told to stop.
import { setTimeout as pause } from 'node:timers/promises';
import { stepsToPrepare } from '@dealer-car-buying/rules/texts/readText';
import { startServer } from '../../server.js';
import { readSettings } from '../config/settings.js';
import { createFirstAdminLink } from '../services/accounts/index.js';
import { listSetupWarnings } from '../services/sms/index.js';
import { collectGarbageSooner } from '../tuning/heap.js';
import { stopOnSignal } from './stopOnSignal.js';

async function prepareReader() {
  const steps = stepsToPrepare();
  while (!steps.next().done) await pause(5, null, { ref: false });
}

export async function run() {
  collectGarbageSooner();
  const { context, stop } = await startServer(readSettings(process.env));
  stopOnSignal(stop);
  const link = await createFirstAdminLink(context);
  console.log(`Dealer Car Buying is at ${context.publicUrl}/app/`);
  for (const { message } of listSetupWarnings(context)) console.log(message);
  if (link) console.log(`Create the first admin here (works once, for 1 hour):\n${link}`);
  void prepareReader();
  return { url: context.publicUrl, stop };
}
