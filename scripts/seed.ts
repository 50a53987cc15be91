// Loads the three sample organizations into the database that the server's settings name. Each gets a draft.
import { randomBytes, randomUUID } from 'node:crypto';
import { config } from 'dotenv';
import { startServer } from '../apps/api/src/server';
import { readSettings } from '../apps/api/src/settings';
import { clientOf, stamp } from '../apps/api/test/client';
import { ENTERED, YEAR } from '../packages/core/test/calculating';
import { sampleOrganizations } from '../packages/core/test/cases';
import { entryOf } from '../packages/core/test/inventory';

type Sample = (typeof sampleOrganizations)[number];

const load = async (url: string, { id, sector, employeeCount, paperwork, ...sample }: Sample): Promise<string> => {
  const [email, password] = [`${id}@example.com`, randomBytes(9).toString('base64url')];
  const { body: account } = await clientOf(url).send('POST', '/auth/signup', { email, password, displayName: 'Owner' });
  if (account.error) return `${email}: ${account.error.message}`;
  const owner = clientOf(url, account.token);
  await owner.ok('POST', '/orgs', { name: `Sample ${id.replace('-', ' ')}`, sector, employeeCount });

  const path = `/assessments/${randomUUID()}`;
  const { periodStart, periodEnd, scopeMode } = sample;
  const stepOne = { title: 'Carbon footprint 2026', periodStart, periodEnd, scopeMode };
  await owner.ok('PUT', path, { ...stepOne, updatedAt: stamp() });
  for (const [index, { factorId, has }] of paperwork.entries()) {
    const site = /^(Plant|Warehouse):/.exec(has)?.[1] ?? null;
    for (const entry of ENTERED[id][index](factorId, { ...YEAR, ...stepOne, employeeCount })) {
      await owner.ok('PUT', `${path}/entries/${randomUUID()}`, { ...entryOf(entry), site, updatedAt: stamp() });
    }
  }
  return `${email}  password ${password}  ${(await owner.ok('GET', path)).totalKg} kg CO2e`;
};

config({ quiet: true });
const server = await startServer(readSettings({ ...process.env, HOST: '127.0.0.1', PORT: '0' }), {});
try {
  for (const sample of sampleOrganizations) console.log(await load(server.url, sample));
} finally {
  await server.stop();
}
