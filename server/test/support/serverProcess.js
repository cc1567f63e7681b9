// The `dealer-car-buying` command as a process of its own.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const CLI = fileURLToPath(new URL('../../cli.js', import.meta.url));

function spawnCommand(parameters, env, { command = CLI, cwd } = {}) {
  const child = spawn(process.execPath, [command, ...parameters], { cwd, env });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));
  return { child, ended, output: () => output };
}

/** Runs a command to its end, and resolves to `{ exitCode, output }`. */
export const runCommand = (parameters, env) => spawnCommand(parameters, env).ended;

/** Resolves once the server answers. `stop` and `kill` resolve to `{ exitCode, output }`. */
export async function spawnServer(env, options) {
  const { child, ended, output } = spawnCommand(['start'], { PORT: '0', ...env }, options);
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', function findAddress() {
      const [, address] = / is at (\S+)\/app\//.exec(output()) ?? [];
      if (!address) return;
      child.stdout.off('data', findAddress);
      resolve(address);
    });
    ended.then(() => reject(new Error(`The server did not start:\n${output()}`)));
  });
  const endWith = (signal) => () => {
    child.kill(signal);
    return ended;
  };
  return { url, stop: endWith('SIGTERM'), kill: endWith('SIGKILL') };
}
