import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { newOwner } from '../../apps/api/test/client';
import { startApi } from '../../apps/api/test/server';
import { kwh, noSignal, Phone, YEAR_2025 } from './devices';

let api;
beforeAll(async () => void (api = await startApi()));
afterAll(() => api.stop());

const draftOn = async (phone: Phone, entries, stepOne = {}) => {
  const id = randomUUID();
  phone.editor.saveAssessment(id, { ...YEAR_2025, ...stepOne });
  const entryIds = phone.editor.addEntries(id, entries);
  await phone.sync();
  await phone.device.disk.idle();
  return { id, entryIds };
};

const newPhone = async () => Phone.of(await newOwner(api.url));

test('a keystroke changes one entry, one card and the totals, and writes one small row', async () => {
  const phone = await newPhone();
  const diesel = { factorId: 'diesel_b7_road', quantity: '10', unit: 'L' };
  const { id, entryIds } = await draftOn(phone, [diesel, ...Array(200).fill(kwh('1'))]);
  const before = phone.inventory(id);
  phone.storage.bytesWritten = 0;
  phone.type(id, entryIds[7], '15');
  expect(phone.device.workspace.saveState(id, entryIds)).toBe('saving');
  await phone.device.disk.idle();
  expect(phone.device.workspace.saveState(id, entryIds)).toBe('onDevice');
  expect(phone.storage.bytesWritten).toBeLessThan(1000);
  const typed = phone.inventory(id);
  const changed = (now, then) => now.filter((item, index) => item !== then[index]);
  expect(changed(typed.entries, before.entries)).toMatchObject([{ id: entryIds[7] }]);
  expect(changed(typed.footprint.cards, before.footprint.cards)).toMatchObject([{ key: 'electricity' }]);
  expect(typed.answers).toBe(before.answers);

  await phone.sync();
  expect(phone.device.workspace.saveState(id, entryIds)).toBe('synced');
  expect(phone.inventory(id).entries).toBe(typed.entries);
  expect(phone.inventory(id).footprint).toBe(typed.footprint);
});

test('a value that the server would refuse is refused on the device, with its neighbours', async () => {
  const phone = await newPhone();
  const { id } = await draftOn(phone, []);
  expect(() => phone.editor.addEntries(id, [kwh('1'), kwh('-5')])).toThrow('plain decimal');
  expect(() => phone.editor.addEntries(id, [kwh('1', { unit: 'L' })])).toThrow('unit does not fit');
  expect(() => phone.editor.addEntries(id, Array(5001).fill(kwh('1')))).toThrow('5,000');
  expect(phone.snapshot.unsentCount).toBe(0);
});

test('a failed write is shown, keeps the earlier value on the disk, and is tried again', async () => {
  const phone = await newPhone();
  const { id, entryIds } = await draftOn(phone, [kwh('100')]);
  phone.link = noSignal;
  phone.type(id, entryIds[0], '110');
  await phone.device.disk.idle();
  phone.storage.capacityBytes = 0;
  phone.type(id, entryIds[0], '120');
  await phone.device.disk.idle();
  expect([phone.device.workspace.saveState(id, entryIds), phone.snapshot.writeFailed]).toEqual(['failed', true]);
  expect([...phone.storage.rows.values()].join()).toContain('"110"');
  phone.storage.capacityBytes = Infinity;
  await phone.device.push().catch(() => {});
  await phone.device.disk.idle();
  expect(phone.snapshot.writeFailed).toBe(false);
  await phone.restart();
  expect([phone.quantities(id), phone.snapshot.unsentCount]).toEqual([['120'], 1]);
});

test('short of room, the device drops a finalized assessment before a draft, and can fetch it again', async () => {
  const phone = await newPhone();
  const older = await draftOn(phone, Array(20).fill(kwh('1')), { periodStart: '2023-01-01', periodEnd: '2023-12-31' });
  const finalized = await draftOn(phone, Array(20).fill(kwh('1')));
  await phone.device.finalize(phone.inventory(finalized.id));
  const { id, entryIds } = await draftOn(phone, [kwh('100')]);
  phone.storage.capacityBytes = phone.storage.bytesUsed;
  phone.type(id, entryIds[0], '120');
  await phone.restart();
  expect([phone.quantities(id), phone.quantities(older.id).length]).toEqual([['120'], 20]);
  expect(phone.inventory(finalized.id)).toBeUndefined();
  expect(phone.snapshot.assessments.find((listed) => listed.id === finalized.id)?.totalKg).toBe('10');
  await phone.device.pull(finalized.id);
  expect(phone.inventory(finalized.id).entries).toHaveLength(20);
});

test('a finalized assessment of 5,000 entries fits the limits of Android', async () => {
  const phone = await newPhone();
  phone.storage.capacityBytes = 6_000_000;
  const { id } = await draftOn(phone, Array(5000).fill(kwh('1234.5', { from: '2025-01-01', to: '2025-01-31' })));
  await phone.device.finalize(phone.inventory(id));
  const finalized = phone.inventory(id);
  await phone.restart();
  expect(phone.snapshot.unsentCount).toBe(0);
  expect(JSON.stringify(phone.inventory(id).final)).toBe(JSON.stringify(finalized.final));
  expect(phone.inventory(id).entries).toHaveLength(5000);
});

test('two tabs keep each other’s queued edits', async () => {
  const person = await newOwner(api.url);
  const first = await Phone.of(person);
  const { id, entryIds } = await draftOn(first, [kwh('1'), kwh('2')]);
  first.type(id, entryIds[0], '10');
  await first.device.disk.idle();
  const second = await Phone.of(person, { storage: first.storage });
  first.type(id, entryIds[0], '100');
  second.type(id, entryIds[1], '200');
  await second.sync();
  await first.device.disk.idle();
  expect(await second.device.workspace.outbox.countUnsent()).toBe(1);
  await second.restart();
  await second.sync();
  expect((await person.ok('GET', `/assessments/${id}`)).totalKg).toBe('150');
});

test('a damaged row is fetched again, and never shows as a smaller footprint', async () => {
  const phone = await newPhone();
  const { id, entryIds } = await draftOn(phone, Array(60).fill(kwh('1')));
  const [key, text] = [...phone.storage.rows].find(([, row]) => row.includes(entryIds[59]))!;
  phone.type(id, entryIds[0], '3');
  phone.storage.rows.set(key, text.slice(0, 100));
  await phone.restart();
  expect(phone.inventory(id)).toBeUndefined();
  await phone.device.refresh();
  expect(phone.inventory(id).footprint.totalKg).toBe('31');
});
