// Runs other programs from the project's root, for the scripts that come before any install.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

const ENDING_SIGNALS = ['SIGINT', 'SIGTERM'];

/** Resolves to whether the program succeeded. A signal that ends this process ends it too. */
export async function runProgram(program, parameters, { env, ...options } = {}) {
  const child = spawn(program, parameters, {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });
  const passOn = (signal) => {
    child.kill(signal);
    child.once('exit', () => process.exit(1));
  };
  ENDING_SIGNALS.forEach((signal) => process.on(signal, passOn));
  const [exitCode] = await once(child, 'close');
  ENDING_SIGNALS.forEach((signal) => process.off(signal, passOn));
  return exitCode === 0;
}

export const runNode = (parameters, options) => runProgram(process.execPath, parameters, options);
