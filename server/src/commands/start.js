// `dealer-car-buying start`: serves until the process is told to stop.
import { startServer } from '../../server.js';
import { readSettings } from '../config/settings.js';
import { stopOnSignal } from './stopOnSignal.js';

export async function run() {
  const { context, stop } = await startServer(readSettings(process.env));
  stopOnSignal(stop);
  console.log(`Dealer Car Buying is at ${context.publicUrl}/app/`);
}
