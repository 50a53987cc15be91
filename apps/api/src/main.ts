#!/usr/bin/env node
import { config } from 'dotenv';
import { fileURLToPath } from 'node:url';
import { startServer } from './server';
import { describeSettings, readSettings, StartupError } from './settings';

const HELP = `Usage: carbon-footprint [--help]

Serves the carbon footprint app at / and its API at /api/v1.
Settings come from the environment, or from a .env file in the current folder:

${describeSettings()}`;

const serve = async (): Promise<void> => {
  config({ quiet: true });
  const webDir = fileURLToPath(new URL('../web', import.meta.url));
  const server = await startServer(readSettings(process.env), { webDir, requestLog: process.stdout });
  // Ctrl-C under npm delivers the signal twice, and the second must not cut the first one's requests short.
  let stopping: Promise<never> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= server.stop().then(() => process.exit(0))));
  }
  console.log(`Carbon Footprint is running at ${server.url}`);
};

try {
  const [argument] = process.argv.slice(2);
  if (argument === undefined) await serve();
  else if (argument === '--help' || argument === '-h') console.log(HELP);
  else throw new StartupError(`Unknown argument ${argument}. See carbon-footprint --help.`);
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
