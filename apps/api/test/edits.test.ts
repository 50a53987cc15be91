import { changesSchema, editBatchReplySchema, SERVER_TIME_HEADER } from '@footprint/core/contract/sync';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { beforeAll, expect, it } from 'vitest';
import { electricity, newDraft, newMember, newOwner, outcomeOf, stamp, stepOne } from './client';
import { PAST, times, useApi } from './support';

const api = useApi();
let owner, member;
beforeAll(async () => {
  owner = await newOwner(api.url);
  member = await newMember(owner);
});

it('lets the later write win, and raises the revision for neither a loser nor a repeat', async () => {
  const { path } = await newDraft(owner);
  const entry = `${path}/entries/${randomUUID()}`;
  const [earlier, later] = [electricity('100'), electricity('120')];
  await member.ok('PUT', entry, later);
  for (const write of [earlier, later]) {
    expect(await owner.ok('PUT', entry, write)).toMatchObject({
      quantity: '120',
      resultKg: '60',
      editedByName: 'Member',
    });
  }
  expect(await owner.ok('PUT', path, stepOne({ title: 'Stale', updatedAt: PAST }))).toMatchObject({
    title: 'Year 2025',
    revision: 2,
    totalKg: '60',
  });
});

it('compares stamps as instants, whatever their offset or precision', async () => {
  const entry = `${(await newDraft(owner)).path}/entries/${randomUUID()}`;
  const write = async (quantity: string, updatedAt: string) =>
    (await owner.ok('PUT', entry, electricity(quantity, { updatedAt }))).quantity;
  await write('1', '2025-01-01T10:00:00Z');
  expect(await write('2', '2025-01-01T16:59:59+07:00')).toBe('1');
  expect(await write('3', '2025-01-01T10:00:00.001Z')).toBe('3');
});

it('never brings a deleted entry back with an older edit, even one that arrives after the deletion', async () => {
  const { path } = await newDraft(owner);
  const entry = `${path}/entries/${randomUUID()}`;
  const older = electricity('100');
  await owner.ok('DELETE', `${entry}?updatedAt=${stamp()}`);
  expect(await member.ok('PUT', entry, older)).toMatchObject({ deleted: true });
  expect((await owner.ok('GET', path)).entries).toEqual([]);
  await member.ok('PUT', entry, electricity('7'));
  expect(await owner.ok('DELETE', `${entry}?updatedAt=${PAST}`)).toMatchObject({ quantity: '7' });
});

it('refuses a stamp over a minute ahead, and tells its own time', async () => {
  const entry = `${(await newDraft(owner)).path}/entries/${randomUUID()}`;
  const ahead = (ms: number) =>
    owner.send('PUT', entry, electricity('1', { updatedAt: new Date(Date.now() + ms).toISOString() }));
  const refused = await ahead(3_600_000);
  expect(outcomeOf(refused)).toBe('422 clock_ahead');
  for (const time of [refused.body.error.details.serverTime, refused.headers.get(SERVER_TIME_HEADER)]) {
    expect(Math.abs(Date.parse(time) - Date.now())).toBeLessThan(30_000);
  }
  expect((await ahead(50_000)).status).toBe(200);
});

it('judges each edit of a batch alone, in order', async () => {
  const { path } = await newDraft(owner);
  const id = randomUUID();
  const reply = await member.ok('POST', `${path}/edits`, {
    edits: [
      { kind: 'entry', id, body: electricity('10') },
      { kind: 'entry', id: randomUUID(), body: electricity('-1') },
      'nonsense',
      { kind: 'answer', id: 'vehicles', body: { value: 'no', updatedAt: stamp() } },
      { kind: 'entry', id, body: electricity('30') },
      { kind: 'entry', id, body: electricity('20', { updatedAt: PAST }) },
    ],
  });
  expect(editBatchReplySchema.parse(reply).outcomes).toMatchObject([
    { stands: { quantity: '10' } },
    { error: { details: { field: 'quantity' } } },
    { error: { code: 'invalid' } },
    { stands: { id: 'vehicles', value: 'no' } },
    { stands: { quantity: '30' } },
    { stands: { quantity: '30' } },
  ]);
  expect(await owner.ok('GET', path)).toMatchObject({ revision: 4, totalKg: '15' });
});

it('gives what changed since a revision, deletions included', async () => {
  const { path } = await newDraft(owner, [electricity('2'), electricity('4')]);
  const { revision, entries } = await owner.ok('GET', path);
  await member.ok('DELETE', `${path}/entries/${entries[0].id}?updatedAt=${stamp()}`);
  await member.ok('PUT', `${path}/decisions/outlier:1`, { value: 'confirmed', reason: 'New oven', updatedAt: stamp() });
  expect(changesSchema.parse(await owner.ok('GET', `${path}/changes?since=${revision}`))).toMatchObject({
    assessment: { revision: revision + 2, totalKg: '2' },
    entries: [{ id: entries[0].id, deleted: true }],
    answers: [],
    decisions: [{ id: 'outlier:1', reason: 'New oven' }],
  });
});

it('gives each of many simultaneous writes its own outcome and author', async () => {
  const { path } = await newDraft(owner);
  const writers = [owner, member, await newOwner(api.url)];
  const replies = await times(60, (n) =>
    writers[n % 3].send('PUT', `${path}/entries/${randomUUID()}`, electricity(`${n}`)),
  );
  replies.forEach(({ status, body }, n) => {
    if (n % 3 === 2) expect(status).toBe(404);
    else expect(body).toMatchObject({ quantity: `${n}`, editedBy: writers[n % 3].userId });
  });
  expect(await owner.ok('GET', path)).toMatchObject({ revision: 41, totalKg: '580' });
});

it('gives the totals of a fresh calculation after any run of edits, read as they go', async () => {
  const { path } = await newDraft(owner);
  const ids = Array.from({ length: 5 }, () => randomUUID());
  const entry = fc.constantFrom(...ids).map((id) => `${path}/entries/${id}`);
  const source = fc.constantFrom({}, { factorId: 'water_mwa', unit: 'm3' }, { factorId: 'electricity_upstream' });
  const writes = fc.oneof(
    fc.tuple(entry, fc.option(fc.nat().map(String)), source).map(
      ([url, quantity, fields]) =>
        () =>
          owner.ok('PUT', url, electricity(quantity, fields)),
    ),
    entry.map((url) => () => owner.ok('DELETE', `${url}?updatedAt=${stamp()}`)),
    fc.constantFrom('12', '123').map((scopeMode) => () => owner.ok('PUT', path, stepOne({ scopeMode }))),
  );
  for (const write of fc.sample(writes, { seed: 7, numRuns: 60 })) {
    await write();
    expect(await owner.ok('GET', path)).toMatchObject((await owner.ok('GET', `${path}/changes`)).assessment);
  }
});

it('keeps one entry id apart in two organizations', async () => {
  const other = await newOwner(api.url);
  const [ours, theirs, id] = [await newDraft(owner), await newDraft(other), randomUUID()];
  await owner.ok('PUT', `${ours.path}/entries/${id}`, electricity('2'));
  await other.ok('PUT', `${theirs.path}/entries/${id}`, electricity('4'));
  expect((await owner.ok('GET', ours.path)).totalKg).toBe('1');
});
