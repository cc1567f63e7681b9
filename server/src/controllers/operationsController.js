// The server's health and warnings, a restore's hold, erasure and the operator's report.
import { presentHoldings, presentServer } from '../presenters/operationsPresenter.js';
import { listDeletionWarnings } from '../services/accounts/index.js';
import * as operations from '../services/operations/index.js';

/** A failing job is no reason for a load balancer to take the process out, so it is still a 200. */
export async function showHealth(context) {
  await operations.requireHealthy(context);
  const failingJobs = operations.listFailingJobs(context);
  return failingJobs.length ? { status: 'degraded', failingJobs } : { status: 'ok' };
}

export const showServer = async (context) =>
  presentServer(
    [...operations.listServerWarnings(context), ...(await listDeletionWarnings(context))],
    await operations.viewHold(context),
  );

export async function release(context, { member }) {
  await operations.releaseHold(context, member);
  return showServer(context);
}

export const previewErasure = async (context, { body }) =>
  presentHoldings(await operations.viewHoldings(context, body.phone));

export const erase = (context, { member, body }) => operations.eraseSeller(context, member, body);

export const checkErased = (context, { member, body }) =>
  operations.findErased(context, member, body);

export const showReport = (context, { query }) => operations.buildReport(context, query);
