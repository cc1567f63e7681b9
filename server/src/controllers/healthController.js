// Says whether the server can do its job.
import { requireHealthy } from '../services/operations/health.js';

export async function showHealth(context) {
  await requireHealthy(context);
  return { status: 'ok' };
}
