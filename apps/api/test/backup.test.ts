import { sql } from 'kysely';
import { execFileSync } from 'node:child_process';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { startServer } from '../src/server';
import { readSettings } from '../src/settings';
import { clientOf, electricity, newDraft, newOrder, newOwner, PAID, PASSWORD, uploadOf } from './client';
import { createStorage, withDatabase } from './server';
import { useApi } from './support';

const api = useApi();

/** The steps of docs/server.md, on a running server: the database first, and then the files. */
const backUpAndRestore = async (from, to) => {
  if (from.DATABASE_URL) {
    const dump = join(to.DATA_DIR, 'footprint.dump');
    execFileSync('pg_dump', ['--format=custom', `--file=${dump}`, from.DATABASE_URL]);
    execFileSync('pg_restore', ['--no-owner', `--dbname=${to.DATABASE_URL}`, dump]);
  } else {
    await withDatabase(from, (db) => sql`vacuum into ${join(to.DATA_DIR, 'footprint.db')}`.execute(db));
  }
  await cp(join(from.DATA_DIR, 'files'), join(to.DATA_DIR, 'files'), { recursive: true });
};

it('restores a backup of a running server whole, and carries on from it', async () => {
  const owner = await newOwner(api.url);
  const draft = await newDraft(owner, [electricity('1234.5', { note: 'ค่าไฟ' })]);
  const document = await owner.ok('POST', '/documents', uploadOf(draft.id));
  const offset = await newOrder(owner);
  await owner.ok('POST', `${offset.orderPath}/pay`, PAID);
  const certificate = await owner.ok('GET', `${offset.path}/certificate`);
  const paths = [
    '/me',
    '/assessments',
    draft.path,
    `${offset.path}/changes`,
    offset.orderPath,
    `/documents/${document.id}`,
    `/certificates/${certificate.id}/files/declaration`,
  ];
  const readAll = (client) => Promise.all(paths.map((path) => client.ok('GET', path)));
  const before = await readAll(owner);

  const storage = await createStorage();
  await backUpAndRestore(api.env, storage.env);
  await owner.ok('DELETE', `/orgs/${owner.orgId}`);
  const restored = await startServer(readSettings(storage.env));
  onTestFinished(() => restored.stop().then(storage.remove));

  const { token } = await clientOf(restored.url).ok('POST', '/auth/login', { email: owner.email, password: PASSWORD });
  const returned = clientOf(restored.url, token);
  expect(await readAll(returned)).toEqual(before);
  expect((await returned.ok('POST', `${draft.path}/finalize`, { revision: 2 })).totalKg).toBe('617.25');
});
