import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startServer } from '../src/server';
import { readSettings } from '../src/settings';
import { createStorage } from './server';

const SCRIPT = `entry-${'a1'.repeat(16)}.js`;
let storage, server;
beforeAll(async () => {
  storage = await createStorage();
  // npm and nvm install under folders whose names start with a dot.
  const webDir = join(storage.env.DATA_DIR, '.installed', 'web');
  await mkdir(webDir, { recursive: true });
  await writeFile(join(webDir, 'index.html'), '<p>app</p>');
  await writeFile(join(webDir, SCRIPT), 'start()');
  await writeFile(join(webDir, `${SCRIPT}.br`), brotliCompressSync('start()'));
  await writeFile(join(webDir, '..', 'outside.txt'), 'private');
  server = await startServer(readSettings(storage.env), { webDir });
});
afterAll(async () => {
  await server.stop();
  await storage.remove();
});

it.each(['/', '/link', '/assessment/1/entries?card=a.b'])(
  'serves the app at %s, always fresh and over plain http',
  async (path) => {
    const reply = await fetch(server.url + path);
    expect([await reply.text(), reply.headers.get('cache-control')]).toEqual(['<p>app</p>', 'no-cache']);
    expect(reply.headers.get('content-security-policy')).toContain("script-src 'self';");
    expect(reply.headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
  },
);

it('serves a hashed file compressed, to be cached for good', async () => {
  const reply = await fetch(`${server.url}/${SCRIPT}`, { headers: { 'accept-encoding': 'gzip, br' } });
  expect([await reply.text(), reply.headers.get('content-encoding')]).toEqual(['start()', 'br']);
  expect(reply.headers.get('cache-control')).toContain('immutable');
});

it.each(['/gone.js', '/api/v2/me', '/..%2foutside.txt'])(
  'does not answer %s with the app or another file',
  async (path) => {
    expect((await fetch(server.url + path)).status).toBe(404);
  },
);
