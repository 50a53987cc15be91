import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { clientOf, newMember, newOwner, PASSWORD } from '../../apps/api/test/client';
import { startApi } from '../../apps/api/test/server';
import { DAY_MS, deliver, HOUR_MS, kwh, noSignal, Phone, YEAR_2025 } from './devices';

let api;
beforeAll(async () => void (api = await startApi()));
afterAll(() => api.stop());

/** An owner and a member who both see a draft with one entry of 100 kWh. */
const team = async (memberSettings = {}) => {
  const ownerClient = await newOwner(api.url);
  const memberClient = await newMember(ownerClient);
  const owner = await Phone.of(ownerClient);
  const id = randomUUID();
  owner.editor.saveAssessment(id, YEAR_2025);
  const [entryId] = owner.editor.addEntries(id, [kwh('100')]);
  await owner.sync();
  const member = await Phone.of(memberClient, memberSettings);
  const onServer = () => ownerClient.ok('GET', `/assessments/${id}`);
  return { owner, member, ownerClient, memberClient, id, entryId, onServer };
};

const noticesOf = (phone) => phone.snapshot.notKept.map(({ edit, notKept }) => [edit.body.quantity, notKept.reason]);

const losingReplies = async (request) => {
  await deliver(request);
  return noSignal(request);
};

test('a phone whose clock is an hour slow does not lose its edit', async () => {
  const { owner, member, id, entryId } = await team({ skewMs: -HOUR_MS });
  member.type(id, entryId, '120');
  await member.sync();
  await owner.sync();
  expect([owner.quantities(id), member.quantities(id)]).toEqual([['120'], ['120']]);
});

test.each([-HOUR_MS, DAY_MS])('an edit wins over the version it changed after the clock moved by %d ms', async (ms) => {
  const { owner, member, id, entryId } = await team();
  member.skewMs = ms;
  member.type(id, entryId, '12');
  member.type(id, entryId, '120');
  await member.sync();
  await owner.sync();
  expect(owner.quantities(id)).toEqual(['120']);
  owner.type(id, entryId, '130');
  await owner.sync();
  await member.sync();
  expect([member.quantities(id), noticesOf(member)]).toEqual([['130'], []]);
});

test('an edit made offline survives a restart and syncs once', async () => {
  const { member, id, entryId, onServer } = await team();
  const { revision } = await onServer();
  member.link = noSignal;
  member.type(id, entryId, '0');
  await expect(member.sync()).rejects.toMatchObject({ code: 'unreachable' });
  await member.restart();
  expect([member.quantities(id), member.device.workspace.saveState(id, [entryId])]).toEqual([['0'], 'onDevice']);
  member.link = losingReplies;
  await expect(member.sync()).rejects.toThrow();
  member.link = deliver;
  await member.sync();
  expect(await onServer()).toMatchObject({ revision: revision + 1, entries: [{ quantity: '0' }] });
  expect([member.snapshot.unsentCount, noticesOf(member)]).toEqual([0, []]);
});

test('if the owner finalized meanwhile, the total stays and the member is told which value was refused', async () => {
  const { owner, member, id, entryId, onServer } = await team();
  member.type(id, entryId, '120');
  await owner.device.finalize(owner.inventory(id));
  await member.sync();
  await member.restart();
  expect([(await onServer()).totalKg, member.inventory(id).footprint.totalKg]).toEqual(['50', '50']);
  expect(noticesOf(member)).toEqual([['120', 'not_draft']]);
  member.device.workspace.dismiss([member.snapshot.notKept[0].key]);
  await member.restart();
  expect(noticesOf(member)).toEqual([]);
});

test('an edit that got in before finalizing is not reported because its answer was lost', async () => {
  const { owner, member, id, entryId } = await team();
  member.type(id, entryId, '120');
  member.link = losingReplies;
  await expect(member.sync()).rejects.toThrow();
  await owner.sync();
  await owner.device.finalize(owner.inventory(id));
  member.link = deliver;
  await member.sync();
  expect([member.quantities(id), noticesOf(member)]).toEqual([['120'], []]);
});

test('an edit that loses is reverted, and names who changed it', async () => {
  const { owner, member, id, entryId } = await team();
  member.type(id, entryId, '120');
  owner.skewMs = 5000;
  owner.type(id, entryId, '130');
  await owner.sync();
  await member.device.pull(id);
  expect(member.quantities(id)).toEqual(['120']);
  await member.sync();
  expect(member.quantities(id)).toEqual(['130']);
  expect(member.snapshot.notKept).toMatchObject([{ notKept: { reason: 'replaced', byName: 'Owner' } }]);
});

test('a pull leaves the field in use alone until it is left', async () => {
  const { owner, member, id, entryId } = await team();
  const leave = member.device.workspace.hold(id, entryId);
  owner.type(id, entryId, '130');
  await owner.sync();
  await member.sync();
  expect(member.quantities(id)).toEqual(['100']);
  leave();
  expect(member.quantities(id)).toEqual(['130']);
});

test('an edit refused with 403 is reverted and holds up no other', async () => {
  const { member, id, entryId, onServer } = await team();
  member.editor.saveAssessment(id, { ...YEAR_2025, title: 'Mine now' });
  member.type(id, entryId, '120');
  await member.sync();
  expect(member.inventory(id).assessment.title).toBe('Year 2025');
  expect([(await onServer()).totalKg, noticesOf(member)]).toEqual(['60', [[undefined, 'owner_only']]]);
});

test('after a 401 the queue waits for the same user, and another user never sees it', async () => {
  const { member, ownerClient, memberClient, id, entryId, onServer } = await team();
  member.type(id, entryId, '120');
  await memberClient.ok('POST', '/auth/logout');
  await expect(member.sync()).rejects.toMatchObject({ code: 'unauthenticated' });
  const other = await Phone.of(ownerClient, { storage: member.storage });
  await other.sync();
  expect([other.quantities(id), (await onServer()).totalKg]).toEqual([['100'], '50']);
  const login = { email: memberClient.email, password: PASSWORD };
  const { token } = await clientOf(api.url).ok('POST', '/auth/login', login);
  await (await Phone.of(clientOf(api.url, token), { storage: member.storage })).sync();
  expect((await onServer()).totalKg).toBe('60');
});

test('a deleted assessment leaves every device, and unsent edits to it are reported', async () => {
  const { owner, member, id, entryId } = await team();
  member.type(id, entryId, '120');
  await owner.device.deleteAssessment(id);
  await member.device.refresh();
  await member.restart();
  expect([owner.snapshot.assessments, member.snapshot.assessments]).toEqual([[], []]);
  expect(noticesOf(member)).toEqual([['120', 'not_found']]);
});

test('a 404 from a Wi-Fi portal removes nothing', async () => {
  const { member, id, entryId } = await team();
  member.type(id, entryId, '120');
  member.link = () => Promise.reject({ response: { status: 404, data: '<html>Log in to the hotel Wi-Fi' } });
  await expect(member.sync()).rejects.toMatchObject({ code: 'unreachable' });
  expect([member.quantities(id), member.snapshot.unsentCount]).toEqual([['120'], 1]);
});

test('finalizing sends the queue first, and refuses figures that the owner has not seen', async () => {
  const { owner, member, id, entryId } = await team();
  const reviewed = owner.inventory(id);
  member.type(id, entryId, '120');
  await member.sync();
  await expect(owner.device.finalize(reviewed)).rejects.toMatchObject({ code: 'revision_changed' });
  owner.editor.addEntries(id, [kwh('2')]);
  await owner.device.finalize(owner.inventory(id));
  expect(owner.inventory(id)).toMatchObject({
    assessment: { status: 'finalized' },
    final: { footprint: { totalKg: '61' } },
  });
});

test('long Thai notes are split into requests that the server takes', async () => {
  const { owner, id, onServer } = await team();
  owner.editor.addEntries(id, Array(100).fill(kwh('1', { note: 'ก'.repeat(1000) })));
  await owner.sync();
  expect([(await onServer()).totalKg, noticesOf(owner)]).toEqual(['100', []]);
});

test('a draft is compared with the finalized year before it, on a device that never opened that year', async () => {
  const { owner, memberClient, id } = await team();
  await owner.device.finalize(owner.inventory(id));
  const next = randomUUID();
  owner.editor.saveAssessment(next, { ...YEAR_2025, periodStart: '2026-01-01', periodEnd: '2026-12-31' });
  await owner.sync();
  const earlier = { id, totalKg: '50' };
  expect((await Phone.of(memberClient)).inventory(next)).toMatchObject({ previous: earlier, baseYear: earlier });
});

test('an assessment made offline outlives a pull and a refresh that come before it is sent', async () => {
  const owner = await Phone.of(await newOwner(api.url));
  const id = randomUUID();
  owner.editor.saveAssessment(id, YEAR_2025);
  owner.editor.addEntries(id, [kwh('100')]);
  await owner.restart();
  await owner.device.pull(id);
  await owner.device.refresh();
  await owner.sync();
  expect([owner.inventory(id).assessment, noticesOf(owner)]).toMatchObject([{ revision: 2, totalKg: '50' }, []]);
});

test('when the server goes back to a backup, the device follows it and keeps its unsent edits', async () => {
  const { owner, ownerClient, id, entryId } = await team();
  const backup = await ownerClient.ok('GET', `/assessments/${id}/changes?since=0`);
  owner.type(id, entryId, '120');
  owner.editor.addEntries(id, [kwh('5')]);
  await owner.sync();
  owner.editor.addEntries(id, [kwh('7')]);
  owner.link = async () => ({ data: backup, headers: {} });
  await owner.device.pull(id);
  expect(owner.quantities(id)).toEqual(['100', '7']);
  await owner.restart();
  expect(owner.quantities(id)).toEqual(['100', '7']);
});
