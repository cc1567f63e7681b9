#!/usr/bin/env node
// The `dealer-car-buying` command.
import { OperatorError } from './src/utils/errors.js';

const COMMANDS = {
  start: {
    help: 'Serve the API, the web app and the jobs',
    load: () => import('./src/commands/start.js'),
  },
  demo: {
    help: 'Serve sample data from memory',
    load: () => import('./src/commands/demo.js'),
  },
  backup: {
    takes: '<folder>',
    help: 'Copy the database and photos into a new folder, while the server runs',
    load: () => import('./src/commands/backup.js'),
  },
  restore: {
    takes: '<folder>',
    help: "Fill an empty database and photo store from a backup's folder",
    load: () => import('./src/commands/restore.js'),
  },
  'reset-admin': {
    takes: '[email]',
    help: 'Print a password reset link for an admin, named by email if there are several',
    load: () => import('./src/commands/resetAdmin.js'),
  },
};

const USAGE = [
  'Usage: dealer-car-buying <command>\n',
  ...Object.entries(COMMANDS).map(
    ([name, { takes = '', help }]) => `  ${`${name} ${takes}`.padEnd(21)}${help}`,
  ),
  '\nSettings are environment variables, such as PORT and DATA_DIR: see docs/settings.md.',
].join('\n');

function isWellFormed(name, parameters) {
  if (!Object.hasOwn(COMMANDS, name) || parameters.some((word) => /^(-|$)/.test(word)))
    return false;
  const { takes = '' } = COMMANDS[name];
  return parameters.length ? parameters.length === 1 && takes !== '' : !takes.startsWith('<');
}

const [name, ...parameters] = process.argv.slice(2);

try {
  if ([name, ...parameters].some((word) => ['--help', '-h'].includes(word))) {
    console.log(USAGE);
  } else if (isWellFormed(name, parameters)) {
    const { run } = await COMMANDS[name].load();
    await run(parameters);
  } else {
    throw new OperatorError(USAGE);
  }
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
