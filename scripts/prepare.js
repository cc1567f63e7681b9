// npm runs this after an install, before `npm pack`, and when the package is installed from git.
import { ensureInstalled, ensureWebBuilt } from './upToDate.js';

if (!process.env.SKIP_PREPARE) {
  await ensureInstalled();
  await ensureWebBuilt();
}
