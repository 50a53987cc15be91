// Starts the API and Metro for a phone on the same network. Arguments go to `expo start`.
import { execFileSync, spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';

process.chdir(fileURLToPath(new URL('..', import.meta.url)));
execFileSync(process.execPath, ['scripts/prepare.js', 'install', 'server'], { stdio: 'inherit' });

const networkAddress = () =>
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;

const { HOST = networkAddress() ?? '127.0.0.1', PORT = '3000' } = process.env;
const env = {
  ...process.env,
  HOST,
  PORT,
  EXPO_PUBLIC_API_URL: `http://${HOST}:${PORT}`,
  REACT_NATIVE_PACKAGER_HOSTNAME: HOST,
  EXPO_NO_TELEMETRY: '1',
};
const expo = createRequire(import.meta.url).resolve('expo/bin/cli');

const children = [
  spawn(process.execPath, ['dist/server/main.js'], { env, stdio: ['ignore', 'inherit', 'inherit'] }),
  spawn(process.execPath, [expo, 'start', ...process.argv.slice(2)], { env, cwd: 'apps/mobile', stdio: 'inherit' }),
];

const stopBoth = () => children.forEach((child) => child.kill());

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopBoth);
for (const child of children) {
  child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stopBoth();
  });
}
