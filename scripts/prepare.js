// npm runs this after an install, before `npm pack`, and when the package is installed from git.
import { lstatSync, mkdirSync, readlinkSync, unlinkSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './programs.js';
import { ensureInstalled, ensureWebBuilt } from './upToDate.js';

/**
 * For `npm install --global <git URL>`, npm prepares a temporary clone with a second npm, which
 * inherits --global and links that clone into the package's place. The first npm then cannot unpack
 * there. It runs this script again just before it tries, which is the moment to put the folder back.
 */
function undoLinkToTemporaryClone({
  npm_config_global_prefix: prefix,
  _PACOTE_NO_PREPARE_: isSecondNpm,
}) {
  if (!prefix || isSecondNpm || !path.basename(ROOT).startsWith('git-clone')) return;
  const place = path.join(prefix, 'lib/node_modules/dealer-car-buying');
  if (!lstatSync(place, { throwIfNoEntry: false })?.isSymbolicLink()) return;
  if (path.resolve(path.dirname(place), readlinkSync(place)) !== path.resolve(ROOT)) return;
  unlinkSync(place);
  mkdirSync(place);
}

if (!process.env.SKIP_PREPARE) {
  await ensureInstalled();
  await ensureWebBuilt();
  undoLinkToTemporaryClone(process.env);
}
