import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { readSettings } from '../src/settings';
import { clientOf, electricity, newDraft, newOwner, PASSWORD, signUp } from './client';
import { COMMAND, createStorage, spawnApi } from './server';
import { latestMail, times, tokenIn } from './support';

let storage;
beforeEach(async () => void (storage = await createStorage()));
afterEach(() => storage.remove());

const start = async (env = {}) => {
  const server = await spawnApi({ ...storage.env, ...env });
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
};

const run = (args: string[], env = {}) =>
  promisify(execFile)(process.execPath, [COMMAND, ...args], {
    env: { ...storage.env, ...env },
    cwd: storage.env.DATA_DIR,
  }).catch((failure) => failure);

it('lists every setting under --help', async () => {
  const { stdout } = await run(['--help']);
  for (const name of Object.keys(readSettings({}))) expect(stdout).toContain(name);
  expect(stdout).toMatch(/PORT .*default 3000/);
});

it.each([
  ['PORT', '70000'],
  ['PRICE_THB_PER_TONNE', '0'],
  ['PRICE_THB_PER_TONNE', '199.5'],
  ['AI_PROVIDER', 'cloud'],
  ['DATABASE_URL', 'mysql://user:hunter2@localhost/db'],
  ['SMTP_URL', 'user:hunter2@localhost'],
  ['PUBLIC_URL', 'footprint.example'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
])('refuses %s=%s by name, without quoting it', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} must be (?!.*hunter2).*\\.$`));
});

it('gives one clear line for a bad setting in .env, an unusable folder and a busy port', async () => {
  const { port } = new URL((await start()).url);
  const dotenv = join(storage.env.DATA_DIR, '.env');
  expect(await run([], { PORT: port })).toMatchObject({
    code: 1,
    stdout: '',
    stderr: `Port ${port} is already in use. Set PORT to another.\n`,
  });
  await writeFile(dotenv, 'PRICE_THB_PER_TONNE=free');
  expect(await run([])).toMatchObject({
    code: 1,
    stderr: 'PRICE_THB_PER_TONNE must be a whole number from 1 to 1000000.\n',
  });
  expect((await run([], { DATA_DIR: dotenv, PRICE_THB_PER_TONNE: '1' })).stderr).toMatch(/^Cannot use DATA_DIR: .*\n$/);
});

it('loses nothing that it acknowledged when it is killed during writes', async () => {
  let server = await start();
  const owner = await newOwner(server.url);
  const { path } = await newDraft(owner);
  const acknowledged = [];
  for (const killAt of [40, 120, 240]) {
    const writer = clientOf(server.url, owner.token);
    await times(16, async () => {
      for (;;) {
        const id = randomUUID();
        const reply = await writer.send('PUT', `${path}/entries/${id}`, electricity('2')).catch(() => null);
        if (!reply) return;
        expect(reply.status).toBe(200);
        if (acknowledged.push(id) >= killAt) await server.stop('SIGKILL');
      }
    });
    server = await start();
    const { entries, revision, totalKg } = await clientOf(server.url, owner.token).ok('GET', path);
    expect(entries.map((entry) => entry.id)).toEqual(expect.arrayContaining(acknowledged));
    expect([revision, totalKg]).toEqual([entries.length + 1, `${entries.length}`]);
  }
});

it('finishes a request that is under way when it is told to stop', async () => {
  const server = await start();
  const signup = request(`${server.url}/api/v1/auth/signup`, { method: 'POST', headers: { expect: '100-continue' } });
  await once(signup, 'continue');
  const exited = server.stop('SIGTERM');
  await vi.waitFor(() => expect(clientOf(server.url).send('GET', '/health')).rejects.toThrow(), 5000);
  signup.end(JSON.stringify({ email: 'last@example.com', password: PASSWORD }));
  const [reply] = await once(signup, 'response');
  expect([reply.resume().statusCode, await exited]).toEqual([200, 0]);
});

it('logs no token, password, link, invite code or address', async () => {
  const server = await start();
  const [owner, guest] = [await newOwner(server.url), await signUp(server.url)];
  const { code } = await owner.ok('POST', '/invites');
  await guest.ok('POST', `/invites/${code}/join`);
  await guest.ok('POST', '/auth/link', { email: guest.email });
  const link = tokenIn(await latestMail(storage.env));
  await fetch(`${server.url}/link?token=${link}`);
  await guest.ok('POST', '/auth/link/redeem', { token: link });
  await owner.send('GET', `/invites/${code}/unknown?token=${owner.token}`);
  await owner.send('POST', `/invites/${code}%E0/join`);
  await owner.send('POST', '/auth/login', `{"password": "${PASSWORD}" oops`);
  await server.stop();
  expect(server.output()).toContain('POST /invites/:code/join 200');
  for (const secret of [owner.token, guest.token, PASSWORD, link, code, guest.email])
    expect(server.output()).not.toContain(secret);
});
