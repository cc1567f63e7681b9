// Runs one of the project's commands in a checkout, after installing and building what it needs.
import { runNode } from './programs.js';
import { ensureInstalled, ensureWebBuilt } from './upToDate.js';

const CRASH_ROUNDS = '50';

const [command, ...parameters] = process.argv.slice(2);

async function exitWith(...how) {
  process.exit((await runNode(...how)) ? 0 : 1);
}

await ensureInstalled();
if (command === 'crashes') {
  await exitWith(['--test', '--test-reporter=spec', 'server/test/operations/crashes.test.js'], {
    env: { CRASH_ROUNDS },
  });
}
await ensureWebBuilt();
if (command === 'bench') await exitWith(['bench/run.js', ...parameters]);

// In this process, so that a signal sent to it reaches the server.
await import('../server/cli.js');
