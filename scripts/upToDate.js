// Installs the dependencies and builds the web app, each only if it is missing or out of date.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT, runNode, runProgram } from './programs.js';

const LOCK_FILE = path.join(ROOT, 'package-lock.json');
// npm writes this last, so an install that was cut short has none.
const INSTALL_RECORD = path.join(ROOT, 'node_modules/.package-lock.json');
const WEB_SOURCE_FOLDERS = ['app/src', 'app/assets', 'app/public', 'rules/src'];
const WEB_STAMP = path.join(ROOT, 'app/dist/.built-from');

const readIfThere = (file) => (existsSync(file) ? readFileSync(file, 'utf8') : null);
const packagesIn = (file) => JSON.parse(readIfThere(file))?.packages ?? {};

function fail(message) {
  console.error(message);
  process.exit(1);
}

function isInstalled() {
  const installed = packagesIn(INSTALL_RECORD);
  return Object.entries(packagesIn(LOCK_FILE)).every(
    ([place, { version, optional, devOptional }]) =>
      !place.includes('node_modules/') ||
      (installed[place] ? installed[place].version === version : optional || devOptional),
  );
}

export async function ensureInstalled() {
  if (isInstalled()) return;
  console.error('Installing dependencies. This can take a few minutes.');
  // Updating in place spares compiling the SQLite driver again.
  const command = existsSync(INSTALL_RECORD) ? ['install', '--no-save'] : ['ci'];
  // The flags undo what an outer npm, such as a global install from git, hands down.
  const flags = ['--include=dev', '--global=false', '--no-audit', '--no-fund'];
  const succeeded = await runProgram('npm', [...command, ...flags], {
    env: { SKIP_PREPARE: '1' },
  });
  if (!succeeded) fail('The dependencies could not be installed; see the messages above.');
}

function filesIn(folder, options) {
  const root = path.join(ROOT, folder);
  const names = existsSync(root) ? readdirSync(root, options) : [];
  return names.map((name) => path.join(root, name)).filter((file) => statSync(file).isFile());
}

function hashOfWebSources() {
  const files = [
    LOCK_FILE,
    path.join(ROOT, 'scripts/buildWeb.js'),
    ...filesIn('app'),
    ...WEB_SOURCE_FOLDERS.flatMap((folder) => filesIn(folder, { recursive: true })),
  ];
  const hash = createHash('sha256');
  for (const file of files.sort())
    hash.update(path.relative(ROOT, file)).update(readFileSync(file));
  return hash.digest('hex');
}

export async function ensureWebBuilt() {
  const sources = hashOfWebSources();
  if (readIfThere(WEB_STAMP) === sources) return;
  console.error('Building the web app. This takes about a minute.');
  // `npm pack` prints the package's name on standard output, for scripts to read.
  const stdio = ['ignore', process.stderr, process.stderr];
  if (!(await runNode(['scripts/buildWeb.js'], { stdio }))) fail('The web app was not built.');
  writeFileSync(WEB_STAMP, sources);
}
