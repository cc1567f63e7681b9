// The regular look at what gateways owe us.
import { noteServerIsUp } from './downtime.js';
import { markOverdueReports } from './sentReports.js';

export async function watchGateways(context) {
  if (context.sms.isLocal) return;
  await noteServerIsUp(context);
  await markOverdueReports(context);
}
