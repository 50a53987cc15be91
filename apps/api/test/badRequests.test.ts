import { errorSchema } from '@footprint/core/contract/fields';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { beforeAll, expect, it } from 'vitest';
import { electricity, newDraft, newFinalized, newOwner, outcomeOf, PASSWORD, stamp, stepOne } from './client';
import { everythingStored, useApi } from './support';

const api = useApi();
let owner, path, entry;
beforeAll(async () => {
  owner = await newOwner(api.url);
  ({ path } = await newDraft(owner));
  entry = `${path}/entries/${randomUUID()}`;
  await owner.ok('PUT', entry, electricity('100'));
});

it('gives every bad request a 4xx with a code, and changes nothing', async () => {
  const entryWith = (fields: object) => ['PUT', entry, electricity('1', fields)];
  const stepOneWith = (fields: object) => ['PUT', path, stepOne(fields)];
  const notPlain = ['NaN', 'Infinity', '1e3', '0x10', '1,500', ' 1', '', '๑', 5, '-5', '1e-9000000'];
  const cases = [
    ...notPlain.map((quantity) => ['422 number_not_plain', ...entryWith({ quantity })]),
    ['422 quantity_too_large', ...entryWith({ quantity: '1000000000001' })],
    ['422 quantity_decimals', ...entryWith({ quantity: '0.1234567' })],
    ['422 unknown_factor', ...entryWith({ factorId: 'constructor' })],
    ['422 unit_not_allowed', ...entryWith({ unit: 'L' })],
    ['422 unit_required', ...entryWith({ unit: null })],
    ['422 category_not_allowed', ...entryWith({ category: 6 })],
    ['422 note_length', ...entryWith({ note: 'ก'.repeat(1001) })],
    ['422 text_control', ...entryWith({ note: 'a\0b' })],
    ['422 dates_reversed', ...entryWith({ from: '2025-02-01', to: '2025-01-01' })],
    ['422 invalid', ...entryWith({ updatedAt: 'yesterday' })],
    ['413 body_too_large', ...entryWith({ padding: 'x'.repeat(100_000) })],
    ['422 title_length', ...stepOneWith({ title: 'x'.repeat(81) })],
    ['422 title_length', ...stepOneWith({ title: '  ' })],
    ['422 period_reversed', ...stepOneWith({ periodEnd: '2024-12-31' })],
    ['422 date_impossible', ...stepOneWith({ periodStart: '2025-02-29' })],
    ['422 invalid', ...stepOneWith({ scopeMode: '1' })],
    ['422 catalog_unknown', ...stepOneWith({ factorVersion: '1999.1' })],
    ['422 invalid', 'PUT', '/assessments/not-a-uuid', stepOne()],
    ['422 invalid', 'PUT', entry, []],
    ['422 unknown_factor', 'PUT', entry],
    ['400 malformed_request', 'PUT', entry, '{"quantity":'],
    ['422 invalid', 'DELETE', entry],
    ['422 invalid', 'GET', `${path}/changes?since=-1`],
    ['422 invalid', 'POST', `${path}/finalize`, { revision: '2' }],
    ['409 not_finalized', 'POST', `${path}/reopen`],
    ['422 required', 'PUT', `${path}/decisions/outlier`, { value: 'confirmed', updatedAt: stamp() }],
    ['404 not_found', 'GET', '/assessments/%00'],
    ['400 malformed_request', 'GET', '/assessments/%E0%B8'],
    ['404 not_found', 'GET', '/nothing-here'],
    ['422 employee_count', 'PATCH', `/orgs/${owner.orgId}`, { name: 'Changed', employeeCount: 0 }],
    ['422 invalid', 'PATCH', `/orgs/${owner.orgId}`, { country: 'XX' }],
    ['422 password_length', 'POST', '/auth/signup', { email: 'a@example.com', password: 'short' }],
    ['422 email_invalid', 'POST', '/auth/link', { email: 'a@example.com\r\nBcc: b@example.com' }],
    ['422 invalid', 'POST', '/documents', { assessmentId: 'x' }],
  ];
  const before = await everythingStored(api.env);
  for (const [expected, ...request] of cases) {
    const reply = await owner.send(...request);
    expect.soft(outcomeOf(reply), JSON.stringify(request).slice(0, 300)).toBe(expected);
    errorSchema.parse(reply.body.error);
  }
  expect(await everythingStored(api.env)).toBe(before);
});

it('never fails on its own side, whatever value one field of a good request holds', async () => {
  const assessmentId = (await newFinalized(owner)).id;
  const calls = [
    [
      'PUT',
      entry,
      () => electricity('1', { note: '', site: null, category: null, working: null, documentIds: [], from: null }),
    ],
    ['PUT', path, () => stepOne({ country: 'TH', employeeCount: 1, factorVersion: '2026.1', boundaryNote: '' })],
    ['PUT', `${path}/answers/vehicles`, () => ({ value: 'yes', choices: [], reason: '', updatedAt: stamp() })],
    ['POST', `${path}/edits`, () => ({ edits: [] })],
    ['POST', `${path}/finalize`, () => ({ revision: 0 })],
    ['PATCH', '/me', () => ({ displayName: 'A', locale: 'en' })],
    ['PATCH', `/orgs/${owner.orgId}`, () => ({ name: 'A', sector: 'it', employeeCount: 1, country: 'TH' })],
    ['POST', '/auth/login', () => ({ email: owner.email, password: PASSWORD })],
    ['POST', '/auth/link/redeem', () => ({ token: 'x' })],
    ['POST', '/offsets', () => ({ assessmentId, type: 'partial', tonnes: 1 })],
    ['POST', '/ai/suggest', () => ({ sector: 'it', employeeCount: 1 })],
    ['POST', '/ai/ocr', () => ({ documentId: randomUUID(), factorId: 'electricity' })],
  ];
  const awkward = [
    undefined,
    null,
    true,
    -1,
    2 ** 31,
    2 ** 53,
    1.5,
    '',
    '\0',
    '\ud800',
    '__proto__',
    '9999-99-99',
    { toString: 1 },
  ];
  const values = fc.oneof(fc.constantFrom(...awkward), fc.jsonValue({ maxDepth: 2 }));
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...calls), fc.nat(), values, async ([method, url, bodyOf], index, value) => {
      const body = bodyOf();
      const fields = Object.keys(body);
      const reply = await owner.send(method, url, { ...body, [fields[index % fields.length]]: value });
      expect(reply.status).toBeLessThan(500);
    }),
    { seed: 2026, numRuns: 400 },
  );
  expect((await owner.send('GET', path)).status).toBe(200);
});
