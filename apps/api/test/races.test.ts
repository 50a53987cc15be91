import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, it } from 'vitest';
import {
  clientOf,
  electricity,
  newDraft,
  newFinalized,
  newOrder,
  newOwner,
  outcomeOf,
  PAID,
  PASSWORD,
  signUp,
  stepOne,
} from './client';
import { createStorage, spawnApi, withDatabase } from './server';
import { everythingStored, latestMail, tally, times, tokenIn } from './support';

// Two processes share one database and one DATA_DIR. On PostgreSQL they also race to migrate it.
let storage, servers, owner;
beforeAll(async () => {
  storage = await createStorage();
  if (!storage.env.DATABASE_URL) await withDatabase(storage.env, async () => {});
  servers = await times(2, () => spawnApi(storage.env));
  owner = await newOwner(servers[0].url);
});
afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await storage.remove();
});

/** The same person, calling the first or the second process in turn. */
const via = (turn: number, { token }: { token?: string } = {}) => clientOf(servers[turn % 2].url, token);

it('finalize against edit: exactly one of them wins, and the total is that of the stored entries', async () => {
  for (let round = 0; round < 15; round++) {
    const { path } = await newDraft(owner, [electricity('100')]);
    const [finalized, edited] = await Promise.all([
      via(round, owner).send('POST', `${path}/finalize`, { revision: 2 }),
      via(round + 1, owner).send('PUT', `${path}/entries/${randomUUID()}`, electricity('20')),
    ]);
    const { status, totalKg, entries } = await owner.ok('GET', path);
    expect([
      ['200', '409 not_draft', 'finalized', '50', 1],
      ['409 revision_changed', '200', 'draft', '60', 2],
    ]).toContainEqual([outcomeOf(finalized), outcomeOf(edited), status, totalKg, entries.length]);
  }
});

it('keeps the latest of many writes to one entry, and both processes give its total', async () => {
  const { path } = await newDraft(owner);
  const entry = `${path}/entries/${randomUUID()}`;
  await via(1, owner).ok('GET', `${path}/changes`);
  const writes = Array.from({ length: 40 }, (_, n) => electricity(`${n + 1}`));
  await times(40, (n) => via(n, owner).ok('PUT', entry, writes[(n * 7) % 40]));
  for (const turn of [0, 1])
    expect((await via(turn, owner).ok('GET', `${path}/changes`)).assessment.totalKg).toBe('20');
});

it('admits one of several people who redeem one code at once', async () => {
  const guests = await times(6, (n) => signUp(servers[n % 2].url));
  const { code } = await owner.ok('POST', '/invites');
  const replies = await times(6, (n) => guests[n].send('POST', `/invites/${code}/join`));
  expect(tally(replies.map(outcomeOf))).toEqual({ '200': 1, '409 invite_used': 5 });
  expect(await owner.ok('GET', `/orgs/${owner.orgId}/members`)).toHaveLength(2);
});

it('makes one account, one sign-in and one organization from simultaneous repeats', async () => {
  const repeat = async (path: string, body: object, caller?: object) =>
    tally((await times(6, (n) => via(n, caller).send('POST', path, body))).map(outcomeOf));
  const email = 'twice@example.com';
  expect(await repeat('/auth/signup', { email, password: PASSWORD })).toEqual({ '200': 1, '409 email_taken': 5 });
  await via(0).ok('POST', '/auth/link', { email });
  const token = tokenIn(await latestMail(storage.env));
  expect(await repeat('/auth/link/redeem', { token })).toEqual({ '200': 1, '401 link_invalid': 5 });
  const founder = await signUp(servers[0].url);
  expect(await repeat('/orgs', { name: 'A', sector: 'it', employeeCount: 1 }, founder)).toEqual({
    '200': 1,
    '409 already_member': 5,
  });
});

it('ends twenty simultaneous orders and payments in one paid order and one certificate', async () => {
  const { id, path } = await newFinalized(owner);
  const orders = await times(20, (n) => via(n, owner).ok('POST', '/offsets', { assessmentId: id, type: 'neutral' }));
  const payments = await times(20, (n) => via(n, owner).ok('POST', `/offsets/${orders[n].id}/pay`, PAID));
  expect(tally(payments.map((paid) => `${paid.id} ${paid.status}`))).toEqual({ [`${orders[0].id} paid`]: 20 });
  const certificates = await withDatabase(storage.env, (db) => db.selectFrom('certificates').selectAll().execute());
  expect(certificates).toMatchObject([{ assessmentId: id, orderId: orders[0].id, filesReady: 1 }]);
  expect((await owner.ok('GET', path)).status).toBe('offset');
  for (const turn of [0, 1]) {
    expect(String(await via(turn, owner).ok('GET', `/certificates/${certificates[0].id}/files/declaration`))).toMatch(
      /^%PDF-/,
    );
  }
});

it('pay against cancel, and order against reopen: the status always agrees with the order', async () => {
  for (let round = 0; round < 3; round++) {
    const { path, orderPath } = await newOrder(owner, { type: 'partial', tonnes: 1 });
    const [paid, cancelled] = await Promise.all([
      via(round, owner).ok('POST', `${orderPath}/pay`, PAID),
      via(round + 1, owner).send('POST', `${orderPath}/cancel`),
    ]);
    expect([
      ['paid', 409, 'offset'],
      ['failed', 200, 'finalized'],
    ]).toContainEqual([paid.status, cancelled.status, (await owner.ok('GET', path)).status]);

    const other = await newFinalized(owner);
    const [ordered, reopened] = await Promise.all([
      via(round, owner).send('POST', '/offsets', { assessmentId: other.id, type: 'neutral' }),
      via(round + 1, owner).send('POST', `${other.path}/reopen`),
    ]);
    expect([
      [200, 409, 'offset_pending'],
      [409, 200, 'draft'],
    ]).toContainEqual([ordered.status, reopened.status, (await owner.ok('GET', other.path)).status]);
  }
});

it('deleting the organization against writes to it: no call fails on the server, and nothing is left', async () => {
  for (let round = 0; round < 4; round++) {
    const doomed = await newOwner(servers[0].url);
    const [draft, guest] = [await newDraft(doomed), await signUp(servers[1].url)];
    const { code } = await doomed.ok('POST', '/invites');
    const other = via(1, doomed);
    const replies = await Promise.all([
      other.send('PUT', `${draft.path}/entries/${randomUUID()}`, electricity('1')),
      other.send('PUT', `/assessments/${randomUUID()}`, stepOne()),
      doomed.send('DELETE', `/orgs/${doomed.orgId}`),
      other.send('POST', '/invites'),
      guest.send('POST', `/invites/${code}/join`),
    ]);
    expect(replies.map(outcomeOf).filter((outcome) => outcome >= '500')).toEqual([]);
    expect(await everythingStored(storage.env)).not.toMatch(new RegExp(`${doomed.orgId}|${draft.id}`));
  }
});

it('counts guesses across both processes', async () => {
  const replies = await times(14, (n) =>
    via(n).send('POST', '/auth/login', { email: owner.email, password: 'a guess' }),
  );
  expect(tally(replies.map(outcomeOf))).toEqual({ '401 wrong_credentials': 10, '429 rate_limited': 4 });
});
