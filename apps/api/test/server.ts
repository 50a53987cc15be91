import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { openDatabase } from '../src/db/open';
import type { Db } from '../src/db/tables';
import { startServer } from '../src/server';
import type { Providers } from '../src/services/backend';
import { readSettings } from '../src/settings';

export const COMMAND = fileURLToPath(new URL('../../../dist/server/main.js', import.meta.url));

const administer = async (statement: string) => {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

/** A temporary folder, and with TEST_DATABASE_URL an empty database on that server. `env` points a server at them. */
export const createStorage = async () => {
  const dataDir = await mkdtemp(join(tmpdir(), 'footprint-'));
  const database = `test_${randomUUID().replaceAll('-', '')}`;
  const env = { PORT: '0', HOST: '127.0.0.1', AI_PROVIDER: 'fixed', DATA_DIR: dataDir, DATABASE_URL: '' };
  if (process.env.TEST_DATABASE_URL) {
    await administer(`create database ${database}`);
    env.DATABASE_URL = Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: database }).href;
  }
  const remove = async () => {
    if (env.DATABASE_URL) await administer(`drop database ${database} with (force)`);
    await rm(dataDir, { recursive: true, force: true });
  };
  return { env, remove };
};

/** A connection of the test's own, to look at what is stored or to move a stored time. */
export const withDatabase = async <T>(env: Record<string, string>, use: (db: Db) => Promise<T>) => {
  const db = await openDatabase(readSettings(env));
  return use(db).finally(() => db.destroy());
};

/** The real server on empty storage, inside this process. The API is at `${url}/api/v1`. */
export const startApi = async (env: Record<string, string> = {}, providers?: Partial<Providers>) => {
  const storage = await createStorage();
  const settings = readSettings({ ...storage.env, ...env });
  const server = await startServer(settings, { providers });
  const stop = async () => {
    await server.stop();
    await storage.remove();
  };
  return { url: server.url, settings, env: storage.env, stop };
};

/** The built command as a process of its own, on the storage that `env` names. */
export const spawnApi = async (env: Record<string, string>) => {
  const child = spawn(process.execPath, [COMMAND], { env: { PATH: process.env.PATH, ...env }, cwd: env.DATA_DIR });
  const exited = once(child, 'close');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
    const findAddress = () => {
      const address = /running at (\S+)\n/.exec(output)?.[1];
      if (!address) return;
      child.stdout.off('data', findAddress);
      resolve(address);
    };
    child.stdout.on('data', findAddress);
    void exited.then(() => reject(new Error(`The server did not start: ${output}`)));
  });
  /** Resolves with the exit code. */
  const stop = async (signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> => {
    child.kill(signal);
    return (await exited)[0];
  };
  return { url, pid: child.pid!, output: () => output, stop };
};
