// What the gateways' tests share.
import * as Task from '../../../src/models/Task.js';
import { outboundOf } from '../../sellers/support/conversation.js';

export const QUIET_LOG = { info() {}, warn() {}, error() {} };

/** Ways to move a server on, and to look at what staff see of it. */
export const watching = (market) => ({
  async wait(milliseconds = 0) {
    market.clock.advance(milliseconds);
    await market.runJobs();
  },
  statusesOf: async (phone) => outboundOf(await market.thread(phone)).map(({ status }) => status),
  tasksOf: async (phone) => (await Task.listOpen(market.context.db, phone)).map(({ kind }) => kind),
  warnings: async () => (await market.staff.get('/staff/status')).warnings.map(({ kind }) => kind),
});
