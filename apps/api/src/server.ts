import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import { createApp, type AppOptions } from './app';
import { openDatabase } from './db/open';
import { attemptsSettled } from './services/attempts';
import { createBackend, type Providers } from './services/backend';
import { startUpkeep } from './services/upkeep';
import { filesFolder, StartupError, type Settings } from './settings';

const SHUTDOWN_GRACE_MS = 10_000;

type RunningServer = { url: string; stop: () => Promise<void> };

const blame =
  (what: string) =>
  (error: NodeJS.ErrnoException): never => {
    throw new StartupError(`${what}: ${error.message || error.code}`);
  };

const listen = async (server: Server, { HOST, PORT }: Settings): Promise<void> => {
  await once(server.listen(PORT, HOST), 'listening').catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'EADDRINUSE') throw new StartupError(`Port ${PORT} is already in use. Set PORT to another.`);
    blame(`Cannot listen on HOST ${HOST} and PORT ${PORT}`)(error);
  });
};

/** Nobody can open 0.0.0.0, so a server on every interface goes by its address on the local network. */
const urlOf = (server: Server): string => {
  const { address, family, port } = server.address() as AddressInfo;
  if (address !== '0.0.0.0' && address !== '::')
    return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
  const network = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  return `http://${network?.address ?? '127.0.0.1'}:${port}`;
};

/** Takes no new request, and lets those under way finish. */
const drain = async (server: Server): Promise<void> => {
  const closed = once(server.close(), 'close');
  const idle = setInterval(() => server.closeIdleConnections(), 50);
  const overdue = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await closed;
  clearInterval(idle);
  clearTimeout(overdue);
};

export const startServer = async (
  settings: Settings,
  options: AppOptions & { providers?: Partial<Providers> } = {},
): Promise<RunningServer> => {
  await mkdir(filesFolder(settings), { recursive: true, mode: 0o700 }).catch(blame('Cannot use DATA_DIR'));
  const db = await openDatabase(settings).catch(
    blame(`Cannot open the database ${settings.DATABASE_URL ? 'at DATABASE_URL' : 'in DATA_DIR'}`),
  );
  // Longer than a proxy's or a phone's own idle time, so that the server never hangs up on a request being sent.
  const server = createServer({ keepAliveTimeout: 75_000 });
  await listen(server, settings);
  const url = urlOf(server);
  const backend = createBackend(db, { ...settings, PUBLIC_URL: settings.PUBLIC_URL ?? url }, options.providers);
  server.on('request', createApp(backend, options));
  const stopUpkeep = startUpkeep(backend);
  return {
    url,
    stop: async () => {
      await drain(server);
      await Promise.all([stopUpkeep(), attemptsSettled(), backend.recognizer.close()]);
      await db.destroy();
    },
  };
};
