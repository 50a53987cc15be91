import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { electricity, newDraft, newMember, newOrder, newOwner, outcomeOf, signUp, uploadOf } from './client';
import { withDatabase } from './server';
import { everythingStored, PAST, useApi } from './support';

const api = useApi();

it('admits the holder of a code, typed in any case with a hyphen or spaces', async () => {
  const owner = await newOwner(api.url);
  const invite = await owner.ok('POST', '/invites');
  expect(invite.code).toMatch(/^[A-HJKMNP-Z2-9]{8}$/);
  expect(Math.round((Date.parse(invite.expiresAt) - Date.now()) / 3_600_000)).toBe(7 * 24);
  expect(await owner.ok('GET', '/invites')).toEqual([invite]);

  const guest = await signUp(api.url, 'Guest');
  const typed = encodeURIComponent(` ${invite.code.slice(0, 4)} - ${invite.code.slice(4)}`.toLowerCase());
  expect(await guest.ok('POST', `/invites/${typed}/join`)).toMatchObject({
    organization: { id: owner.orgId },
    role: 'member',
  });
  expect(await owner.ok('GET', `/orgs/${owner.orgId}/members`)).toMatchObject([
    { displayName: 'Owner', role: 'owner' },
    { displayName: 'Guest', role: 'member' },
  ]);
  expect(await owner.ok('GET', '/invites')).toEqual([]);
});

it('says why a code no longer works', async () => {
  const owner = await newOwner(api.url);
  const newCode = async () => (await owner.ok('POST', '/invites')).code;
  const [used, revoked, expired] = [await newCode(), await newCode(), await newCode()];
  await (await signUp(api.url)).ok('POST', `/invites/${used}/join`);
  await owner.ok('DELETE', `/invites/${revoked}`);
  await withDatabase(api.env, (db) =>
    db.updateTable('invites').set({ expiresAt: PAST }).where('code', '=', expired).execute(),
  );

  const guest = await signUp(api.url);
  const join = async (code: string) => outcomeOf(await guest.send('POST', `/invites/${code}/join`));
  expect(await join(used)).toBe('409 invite_used');
  expect(await join(revoked)).toBe('409 invite_revoked');
  expect(await join(expired)).toBe('409 invite_expired');
  expect(await join('ZZZZZZZZ')).toBe('404 invite_unknown');
  expect(outcomeOf(await owner.send('DELETE', `/invites/${used}`))).toBe('409 invite_used');
});

it('keeps a user in one organization, without using up the code', async () => {
  const [owner, other] = [await newOwner(api.url), await newOwner(api.url)];
  const invite = await owner.ok('POST', '/invites');
  expect(outcomeOf(await other.send('POST', `/invites/${invite.code}/join`))).toBe('409 already_member');
  const second = await other.send('POST', '/orgs', { name: 'Second', sector: 'it', employeeCount: 1 });
  expect(outcomeOf(second)).toBe('409 already_member');
  expect(await owner.ok('GET', '/invites')).toEqual([invite]);
});

it('lets a member leave, and keeps their work', async () => {
  const owner = await newOwner(api.url);
  const member = await newMember(owner);
  const { path } = await newDraft(owner);
  await member.ok('PUT', `${path}/entries/${randomUUID()}`, electricity('10'));
  await member.ok('DELETE', `/orgs/${owner.orgId}/members/${member.userId}`);
  expect(await member.ok('GET', '/me')).toMatchObject({ organization: null, role: null });
  expect(await member.ok('GET', '/assessments')).toEqual([]);
  expect((await owner.ok('GET', path)).entries).toMatchObject([{ quantity: '10', editedByName: 'Member' }]);
});

it('does not let an owner remove someone from another organization', async () => {
  const [owner, other] = [await newOwner(api.url), await newOwner(api.url)];
  expect((await owner.send('DELETE', `/orgs/${owner.orgId}/members/${other.userId}`)).status).toBe(404);
  expect((await other.ok('GET', '/me')).role).toBe('owner');
});

it('deletes every row and file of an organization, but not while a payment is pending', async () => {
  const neighbour = await newOwner(api.url);
  const kept = await neighbour.ok('POST', '/documents', uploadOf((await newDraft(neighbour)).id));
  const owner = await newOwner(api.url);
  const member = await newMember(owner);
  const draft = await newDraft(owner, [electricity('1')]);
  await owner.ok('POST', '/documents', uploadOf(draft.id));
  const ordered = await newOrder(owner);

  const before = await everythingStored(api.env);
  expect(outcomeOf(await owner.send('DELETE', `/orgs/${owner.orgId}`))).toBe('409 order_pending');
  expect(await everythingStored(api.env)).toBe(before);

  await owner.ok('POST', `${ordered.orderPath}/cancel`);
  await owner.ok('DELETE', `/orgs/${owner.orgId}`);
  expect(await everythingStored(api.env)).not.toMatch(new RegExp([owner.orgId, draft.id, ordered.id].join('|')));
  expect((await member.ok('GET', '/me')).organization).toBeNull();
  expect((await neighbour.send('GET', `/documents/${kept.id}`)).status).toBe(200);
});
