import { assessmentDetailSchema } from '@footprint/core/contract/assessments';
import { randomUUID } from 'node:crypto';
import { beforeAll, expect, it } from 'vitest';
import { publishedBills, publishedPeriod } from '../../../packages/core/test/cases';
import { electricity, finalize, newDraft, newFinalized, newOwner, outcomeOf, stamp, stepOne, uploadOf } from './client';
import { everythingStored, useApi } from './support';

const api = useApi();
let owner;
beforeAll(async () => void (owner = await newOwner(api.url)));

it('finalizes Maejo University’s published 2024 inventory at exactly its published figures', async () => {
  const { path } = await newDraft(
    owner,
    publishedBills.map((bill) => ({ ...bill, updatedAt: stamp() })),
    publishedPeriod,
  );
  const published = {
    scope1Kg: '11017.13228',
    scope2Kg: '192534.68536',
    scope3Kg: '17435.1198',
    totalKg: '220986.93744',
  };
  expect((await finalize(owner, path)).body).toMatchObject({ status: 'finalized', ...published });
  const detail = await owner.ok('GET', path);
  expect(assessmentDetailSchema.parse(detail)).toEqual(detail);
  expect(detail.entries).toHaveLength(84);
  expect(await owner.ok('GET', '/assessments')).toContainEqual(expect.objectContaining(published));
});

it('works out status, totals, results, authors and the organization itself', async () => {
  const forged = {
    status: 'offset',
    totalKg: '1',
    orgId: randomUUID(),
    resultKg: '1',
    editedBy: 'someone',
    revision: 99,
  };
  const { path } = await newDraft(owner, [], forged);
  const entry = await owner.ok(
    'PUT',
    `${path}/entries/${randomUUID()}`,
    electricity('1.5', { unit: 'MWh', ...forged }),
  );
  expect(entry).toMatchObject({ resultKg: '750', editedBy: owner.userId });
  expect(await owner.ok('GET', path)).toMatchObject({
    status: 'draft',
    totalKg: '750',
    orgId: owner.orgId,
    revision: 2,
  });
});

it('zero is a value and blank is not: blank blocks finalizing and names the source', async () => {
  const { path } = await newDraft(owner, [electricity('0')]);
  const blank = `${path}/entries/${randomUUID()}`;
  await owner.ok('PUT', blank, { factorId: 'diesel_road', quantity: null, unit: null, updatedAt: stamp() });
  const blocked = await finalize(owner, path);
  expect([outcomeOf(blocked), blocked.body.error.details.factorIds]).toEqual(['422 empty_sources', ['diesel_road']]);
  await owner.ok('DELETE', `${blank}?updatedAt=${stamp()}`);
  expect((await finalize(owner, path)).body).toMatchObject({ status: 'finalized', totalKg: '0' });
  expect((await owner.ok('GET', path)).entries).toMatchObject([{ quantity: '0' }]);
});

it('keeps Scope 3 entries in mode 12, where they count for nothing', async () => {
  const { path } = await newDraft(owner, [electricity('10', { factorId: 'water_mwa', unit: 'm3' })]);
  expect(await owner.ok('PUT', path, stepOne({ scopeMode: '12' }))).toMatchObject({ totalKg: '0', scope3Kg: '0' });
  expect(outcomeOf(await finalize(owner, path))).toBe('422 no_sources');
  expect(await owner.ok('PUT', path, stepOne())).toMatchObject({ totalKg: '5', scope3Kg: '5' });
});

it('stores a bill that a change of period strands, and will not finalize with it', async () => {
  const { path } = await newDraft(owner, [electricity('10', { from: '2025-01-01', to: '2025-01-31' })]);
  await owner.ok('PUT', path, stepOne({ periodStart: '2025-02-01' }));
  expect(outcomeOf(await finalize(owner, path))).toBe('422 entries_outside_period');
});

it.each(['Asia/Bangkok', 'America/Los_Angeles'])('dates do not move with the time zone: %s', async (zone) => {
  const original = process.env.TZ;
  process.env.TZ = zone;
  try {
    const period = { periodStart: '2024-01-01', periodEnd: '2025-01-01' };
    const leapDay = { from: '2024-02-29', to: '2024-02-29' };
    const { path } = await newDraft(owner, [electricity('1', leapDay)], period);
    expect(await owner.ok('GET', path)).toMatchObject({ ...period, entries: [leapDay] });
    const longer = await owner.send('PUT', path, stepOne({ ...period, periodEnd: '2025-01-02' }));
    expect(outcomeOf(longer)).toBe('422 period_too_long');
  } finally {
    if (original) process.env.TZ = original;
    else delete process.env.TZ;
  }
});

it('finalizes only the revision that the owner reviewed', async () => {
  const { path } = await newDraft(owner, [electricity('10')]);
  const { revision } = await owner.ok('GET', path);
  await owner.ok('PUT', `${path}/entries/${randomUUID()}`, electricity('20'));
  expect(outcomeOf(await owner.send('POST', `${path}/finalize`, { revision }))).toBe('409 revision_changed');
});

it('locks a finalized assessment until it is reopened', async () => {
  const { path } = await newFinalized(owner);
  const [{ id }] = (await owner.ok('GET', path)).entries;
  const writes = [
    ['PUT', path, stepOne()],
    ['PUT', `${path}/answers/vehicles`, { value: 'no', updatedAt: stamp() }],
    ['DELETE', `${path}/entries/${id}?updatedAt=${stamp()}`],
    ['PUT', `${path}/entries/${id}`, electricity('2')],
  ];
  for (const write of writes) expect(outcomeOf(await owner.send(...write))).toBe('409 not_draft');
  expect(await owner.ok('POST', `${path}/reopen`)).toMatchObject({ status: 'draft', finalizedAt: null });
  for (const write of writes) await owner.ok(...write);
  expect((await finalize(owner, path)).body.totalKg).toBe('1');
});

it('fixes the organization’s details: headcount and country at creation, the name at finalizing', async () => {
  const other = await newOwner(api.url, { name: 'Old Name' });
  const { path } = await newFinalized(other);
  await other.ok('PATCH', `/orgs/${other.orgId}`, { name: 'New Name', employeeCount: 900, country: 'vn' });
  expect(await other.ok('GET', `${path}/changes`)).toMatchObject({
    assessment: { employeeCount: 12, country: 'TH' },
    final: { organization: { name: 'Old Name' }, finalizedByName: 'Owner' },
  });
  expect(await other.ok('GET', (await newDraft(other)).path)).toMatchObject({ employeeCount: 900, country: 'VN' });
});

it('stores what was left out, in both languages', async () => {
  const { path } = await newFinalized(owner, undefined, { scopeMode: '12' });
  const { en, th } = (await owner.ok('GET', `${path}/changes`)).final.exclusions;
  expect(en.at(-1)).toMatchObject({ scope: 3, reason: expect.stringContaining('Scopes 1 and 2 only') });
  expect(th.at(-1)).toMatchObject({ scope: 3, reason: expect.stringContaining('เฉพาะขอบเขตที่ 1 และ 2') });
});

it('stores the last comparable period and the base year with the result', async () => {
  const other = await newOwner(api.url);
  const year = (n: number) =>
    newFinalized(other, [electricity(`${n}`)], { periodStart: `${n}-01-01`, periodEnd: `${n}-12-31` });
  const [, , latest] = [await year(2020), await year(2022), await year(2024)];
  const { final } = await other.ok('GET', `${latest.path}/changes`);
  expect([final.baseYear.totalKg, final.previous.totalKg]).toEqual(['1010', '1011']);
});

it('deletes an assessment with its text and files, and a replay does not bring it back', async () => {
  const { id, path } = await newDraft(owner, [electricity('1', { note: 'Secret note' })], { title: 'Secret title' });
  const document = await owner.ok('POST', '/documents', uploadOf(id));
  await owner.ok('DELETE', path);
  expect(await everythingStored(api.env)).not.toMatch(new RegExp(`Secret|${document.storageKey}`));
  expect((await owner.send('PUT', path, stepOne())).status).toBe(404);
  expect(await owner.ok('GET', '/assessments')).not.toContainEqual(expect.objectContaining({ id }));
});

it('reports findings, which do not stop finalizing and are kept with the result', async () => {
  const january = () => electricity('1500', { from: '2025-01-01', to: '2025-01-31' });
  const { path } = await newDraft(owner, [january(), january()]);
  const { findings } = await owner.ok('GET', path);
  expect(findings).toContainEqual(expect.objectContaining({ code: 'duplicate', factorId: 'electricity' }));
  expect(findings).toContainEqual(expect.objectContaining({ code: 'missing_months', factorId: 'electricity' }));
  expect((await finalize(owner, path)).status).toBe(200);
  expect((await owner.ok('GET', path)).findings).toEqual(findings);
});
