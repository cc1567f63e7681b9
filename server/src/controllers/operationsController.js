// The server's health and warnings, a restore's hold, erasure and the operator's report.
import { presentHoldings, presentServer } from '../presenters/operationsPresenter.js';
import { listDeletionWarnings } from '../services/accounts/deletion.js';
import { eraseSeller } from '../services/operations/eraseSeller.js';
import { findErased } from '../services/operations/findErased.js';
import { requireHealthy } from '../services/operations/health.js';
import { buildReport } from '../services/operations/report.js';
import { releaseHold, viewHold } from '../services/operations/restoreHold.js';
import { viewHoldings } from '../services/operations/sellerHoldings.js';
import { listFailingJobs, listServerWarnings } from '../services/operations/serverState.js';

/** A failing job is no reason for a load balancer to take the process out, so it is still a 200. */
export async function showHealth(context) {
  await requireHealthy(context);
  const failingJobs = listFailingJobs(context);
  return failingJobs.length ? { status: 'degraded', failingJobs } : { status: 'ok' };
}

export const showServer = async (context) =>
  presentServer(
    [...listServerWarnings(context), ...(await listDeletionWarnings(context))],
    await viewHold(context),
  );

export async function release(context, { member }) {
  await releaseHold(context, member);
  return showServer(context);
}

export const previewErasure = async (context, { body }) =>
  presentHoldings(await viewHoldings(context, body.phone));

export const erase = (context, { member, body }) => eraseSeller(context, member, body);

export const checkErased = (context, { member, body }) => findErased(context, member, body);

export const showReport = (context, { query }) => buildReport(context, query);
