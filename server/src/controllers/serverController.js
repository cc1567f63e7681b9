// Says whether the server can do its job, tells staff what is wrong with it, and lifts a restore's hold.
import { presentServer } from '../presenters/serverPresenter.js';
import { listDeletionWarnings } from '../services/accounts/deletion.js';
import { requireHealthy } from '../services/operations/health.js';
import { releaseHold, viewHold } from '../services/operations/restoreHold.js';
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
