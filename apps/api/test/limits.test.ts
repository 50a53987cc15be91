import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { newUser } from '../src/services/accounts';
import { electricity, newDraft, newOwner, outcomeOf, signUp, stamp, stepOne } from './client';
import { withDatabase } from './server';
import { PAST, tally, times, useApi } from './support';

const api = useApi();

it('holds 5,000 entries, still edits them, and makes room on a deletion', async () => {
  const owner = await newOwner(api.url);
  const { path } = await newDraft(owner);
  const body = electricity('2');
  const ids = Array.from({ length: 5000 }, () => randomUUID());
  for (let start = 0; start < ids.length; start += 250) {
    await owner.ok('POST', `${path}/edits`, {
      edits: ids.slice(start, start + 250).map((id) => ({ kind: 'entry', id, body })),
    });
  }
  const write = async (id: string) => outcomeOf(await owner.send('PUT', `${path}/entries/${id}`, electricity('4')));
  expect(await write(randomUUID())).toBe('422 entry_limit');
  expect(await write(ids[0])).toBe('200');
  await owner.ok('DELETE', `${path}/entries/${ids[1]}?updatedAt=${stamp()}`);
  expect(tally(await times(3, () => write(randomUUID())))).toEqual({ '200': 1, '422 entry_limit': 2 });
  expect((await owner.ok('GET', '/assessments'))[0].totalKg).toBe('5002');
});

it('holds 200 assessments, not counting deleted ones', async () => {
  const owner = await newOwner(api.url);
  const create = async () => outcomeOf(await owner.send('PUT', `/assessments/${randomUUID()}`, stepOne()));
  await owner.ok('DELETE', (await newDraft(owner)).path);
  expect(tally(await times(202, create))).toEqual({ '200': 200, '422 assessment_limit': 2 });
});

it('holds 500 members, and a refused join leaves the code usable', async () => {
  const owner = await newOwner(api.url);
  const users = Array.from({ length: 498 }, (_, n) => newUser({ email: `staff${n}@example.com` }));
  await withDatabase(api.env, async (db) => {
    await db.insertInto('users').values(users).execute();
    await db
      .insertInto('memberships')
      .values(users.map(({ id }) => ({ userId: id, orgId: owner.orgId, role: 'member' as const, joinedAt: PAST })))
      .execute();
  });
  const join = async () =>
    outcomeOf(await (await signUp(api.url)).send('POST', `/invites/${(await owner.ok('POST', '/invites')).code}/join`));
  expect(tally(await times(2, join))).toEqual({ '200': 1, '422 member_limit': 1 });
  expect(await owner.ok('GET', '/invites')).toHaveLength(1);
});
