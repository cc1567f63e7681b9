// What the gateways' tests share.
import { kindsOf, outboundOf } from '../../sellers/support/conversation.js';

export const QUIET_LOG = { info() {}, warn() {}, error() {} };

/** Ways to move a server on, and to look at what staff see of it. */
export const watching = (market) => ({
  async wait(milliseconds = 0) {
    market.clock.advance(milliseconds);
    await market.runJobs();
  },
  statusesOf: async (phone) => outboundOf(await market.thread(phone)).map(({ status }) => status),
  tasksOf: async (phone) => kindsOf(await market.thread(phone)),
  warnings: async () => (await market.staff.get('/staff/status')).warnings.map(({ kind }) => kind),
});
