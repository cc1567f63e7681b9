#!/usr/bin/env node
// The `dealer-car-buying` command.
import { parseArgs } from 'node:util';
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
    flags: { 'nothing-since': 'A planned move: keep sign-ins, and hold nothing back' },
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
  ...Object.entries(COMMANDS).flatMap(([name, { takes = '', help, flags = {} }]) => [
    `  ${`${name} ${takes}`.padEnd(21)}${help}`,
    ...Object.entries(flags).map(([flag, meaning]) => `    --${flag.padEnd(17)}${meaning}`),
  ]),
  '\nSettings are environment variables, such as PORT and DATA_DIR: see docs/settings.md.',
].join('\n');

function isWellFormed(name, parameters, options) {
  if (!Object.hasOwn(COMMANDS, name) || parameters.includes('')) return false;
  const { takes = '', flags = {} } = COMMANDS[name];
  const isKnown = ([flag, value]) => Object.hasOwn(flags, flag) && value === true;
  if (!Object.entries(options).every(isKnown)) return false;
  return parameters.length ? parameters.length === 1 && takes !== '' : !takes.startsWith('<');
}

const { positionals, values: options } = parseArgs({ strict: false });
const [name, ...parameters] = positionals;

try {
  if (options.help || options.h) {
    console.log(USAGE);
  } else if (isWellFormed(name, parameters, options)) {
    const { run } = await COMMANDS[name].load();
    await run(parameters, options);
  } else {
    throw new OperatorError(USAGE);
  }
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
