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
    help: 'Copy the database and photos into a new folder, while the server runs',
    load: () => import('./src/commands/backup.js'),
  },
  restore: {
    help: "Fill an empty database and photo store from a backup's folder",
    load: () => import('./src/commands/restore.js'),
  },
  'reset-admin': {
    help: 'Print a password reset link for an admin, named by email if there are several',
    load: () => import('./src/commands/resetAdmin.js'),
  },
};

const [name, ...parameters] = process.argv.slice(2);

try {
  if (!Object.hasOwn(COMMANDS, name)) {
    const lines = Object.entries(COMMANDS).map(
      ([command, { help }]) => `  ${command.padEnd(14)}${help}`,
    );
    throw new OperatorError(`Usage: dealer-car-buying <command>\n\n${lines.join('\n')}`);
  }
  const { run } = await COMMANDS[name].load();
  await run(parameters);
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
