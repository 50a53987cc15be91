import { changesSchema } from '@footprint/core/contract/sync';
import { readdirSync } from 'node:fs';
import { cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, it, onTestFinished } from 'vitest';
import { startServer } from '../src/server';
import { sha256 } from '../src/services/secrets';
import { readSettings } from '../src/settings';
import { clientOf, finalize } from './client';
import { createStorage } from './server';

// Each folder is a DATA_DIR as a release left it, with what that release answered. Add to them; never remake one.
const FIXTURES = fileURLToPath(new URL('fixtures', import.meta.url));

it.each(readdirSync(FIXTURES))('opens the data of release %s whole, and carries on from it', async (release) => {
  const { login, draftPath, replies } = JSON.parse(await readFile(join(FIXTURES, release, 'expected.json'), 'utf8'));
  const storage = await createStorage();
  await cp(join(FIXTURES, release, 'data'), storage.env.DATA_DIR, { recursive: true });
  const server = await startServer(readSettings({ ...storage.env, DATABASE_URL: '' }));
  onTestFinished(() => server.stop().then(storage.remove));

  const owner = clientOf(server.url, (await clientOf(server.url).ok('POST', '/auth/login', login)).token);
  for (const [path, expected] of Object.entries(replies)) {
    const body = await owner.ok('GET', path);
    expect(Buffer.isBuffer(body) ? { sha256: sha256(body) } : body, path).toMatchObject(expected);
    if (path.endsWith('/changes')) changesSchema.parse(body);
  }
  const { totalKg } = replies[`${draftPath}/changes`].assessment;
  expect((await finalize(owner, draftPath)).body).toMatchObject({ status: 'finalized', totalKg });
});
