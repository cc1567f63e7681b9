// `npm test`: lints, then runs every suite, and ends with what failed or was skipped.
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import { ROOT, runNode, runProgram } from './programs.js';
import { ensureInstalled, ensureWebBuilt } from './upToDate.js';

const CORES = availableParallelism();
// A browser test keeps a browser and a server busy by turns, and at times both.
const BROWSERS_AT_ONCE = Math.max(1, Math.floor(CORES * 0.75));

const skipped = new Set();

const runNpm = (...parameters) => runProgram('npm', parameters);

// Node 20 takes no patterns, and later versions take no folders.
const testFilesIn = (folder) =>
  readdirSync(path.join(ROOT, folder), { recursive: true })
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => path.join(folder, name));

async function runNodeTests(folder, concurrency = CORES) {
  const scratch = mkdtempSync(path.join(tmpdir(), 'test-report-'));
  const report = path.join(scratch, 'report.tap');
  const passed = await runNode([
    '--test',
    `--test-concurrency=${concurrency}`,
    ...['--test-reporter=spec', '--test-reporter-destination=stdout'],
    ...['--test-reporter=tap', `--test-reporter-destination=${report}`],
    ...testFilesIn(folder),
  ]);
  const lines = existsSync(report) ? readFileSync(report, 'utf8') : '';
  for (const [, name, reason] of lines.matchAll(/^ *ok \d+ - (.*) # SKIP ?(.*)$/gm)) {
    skipped.add(`${name}: ${reason}`);
  }
  rmSync(scratch, { recursive: true });
  return passed;
}

const STEPS = {
  lint: () => runNpm('run', 'lint'),
  rules: () => runNodeTests('rules/test'),
  server: () => runNodeTests('server/test'),
  app: () => runNpm('test', '--workspace=app', '--', `--maxWorkers=${Math.min(CORES, 4)}`),
  async e2e() {
    await ensureWebBuilt();
    return runNodeTests('e2e', BROWSERS_AT_ONCE);
  },
};

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STEPS);
if (!chosen.every((name) => Object.hasOwn(STEPS, name))) {
  console.error(`Usage: npm test [-- ${Object.keys(STEPS).join(' ')}]`);
  process.exit(1);
}

await ensureInstalled();
const failed = [];
for (const name of chosen) {
  console.log(`\n=== ${name} ===`);
  if (!(await STEPS[name]())) failed.push(name);
}
if (skipped.size && process.env.CI === 'true')
  failed.push('skipped suites, which CI does not allow');

if (skipped.size) console.log(`\nSkipped:\n  ${[...skipped].join('\n  ')}`);
console.log(failed.length ? `\nFailed: ${failed.join(', ')}` : `\nPassed: ${chosen.join(', ')}`);
process.exitCode = failed.length ? 1 : 0;
