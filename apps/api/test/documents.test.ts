import { documentSchema, scanSchema } from '@footprint/core/contract/documents';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { beforeAll, expect, it } from 'vitest';
import { electricity, newDraft, newFinalized, newOwner, outcomeOf, PNG, uploadOf } from './client';
import { everythingStored, filesUnder, times, useApi } from './support';

const api = useApi();
let owner;
beforeAll(async () => void (owner = await newOwner(api.url)));
const upload = (...form: Parameters<typeof uploadOf>) => owner.send('POST', '/documents', uploadOf(...form));
const padded = (size: number) => Buffer.concat([PNG], size);

it('gives a file back as what it really is, under its Thai name, and never as a page', async () => {
  const { id } = await newDraft(owner);
  const { body } = await upload(id, PNG, { name: 'ค่าไฟ ม.ค..html', type: 'text/html' });
  expect(documentSchema.parse(body)).toMatchObject({
    name: 'ค่าไฟ ม.ค..html.png',
    mime: 'image/png',
    ocrStatus: 'none',
  });
  const file = await owner.send('GET', `/documents/${body.id}`);
  expect(file.body).toEqual(PNG);
  expect(Object.fromEntries(file.headers)).toMatchObject({
    'content-type': 'image/png',
    'content-disposition': expect.stringMatching(new RegExp(`^attachment;.*${encodeURIComponent('ค่าไฟ')}`)),
    'content-security-policy': expect.stringContaining('sandbox'),
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
});

it('makes no second copy when an upload is retried, even at the same moment', async () => {
  const [draft, id] = [await newDraft(owner), randomUUID()];
  const replies = await times(4, () => upload(draft.id, PNG, { id }));
  for (const { body } of [...replies, await upload(draft.id, PNG, { id })])
    expect(body).toEqual({ ...replies[0].body, id });
  expect(await filesUnder(join(api.env.DATA_DIR, 'files', owner.orgId, draft.id))).toHaveLength(1);
  expect(outcomeOf(await upload(draft.id, padded(200), { id }))).toBe('409 document_id_taken');
});

it('refuses an empty, corrupt, mislabelled or oversized file, and stores nothing', async () => {
  const { id } = await newDraft(owner);
  const before = await everythingStored(api.env);
  expect(outcomeOf(await upload(id, Buffer.alloc(0)))).toBe('422 file_empty');
  expect(outcomeOf(await upload(id, Buffer.concat([Buffer.from('%PDF-1.7\n')], 500)))).toBe('422 file_corrupt');
  expect(outcomeOf(await upload(id, Buffer.from('<svg onload="alert(1)"/>')))).toBe('415 file_type');
  expect(outcomeOf(await upload(id, padded(10 * 1024 * 1024 + 1)))).toBe('413 file_too_large');
  expect(outcomeOf(await owner.send('POST', '/documents', { assessmentId: id }))).toMatch(/^422/);
  const twoFiles = uploadOf(id);
  twoFiles.append('file', new Blob([PNG]));
  expect(outcomeOf(await owner.send('POST', '/documents', twoFiles))).toBe('400 malformed_request');
  expect(await everythingStored(api.env)).toBe(before);
  expect(outcomeOf(await upload(id, padded(10 * 1024 * 1024)))).toBe('200');
});

it('never holds a quantity back for a document, which may still arrive after finalizing', async () => {
  const waiting = randomUUID();
  const { id } = await newFinalized(owner, [electricity('10', { documentIds: [waiting] })]);
  expect(outcomeOf(await upload(id, PNG, { id: waiting }))).toBe('200');
  expect(outcomeOf(await upload(id))).toBe('409 not_draft');
  expect(await filesUnder(join(api.env.DATA_DIR, 'files', owner.orgId, id))).toHaveLength(1);
});

it('lets nobody attach or overwrite another organization’s document', async () => {
  const other = await newOwner(api.url);
  const theirs = await other.ok('POST', '/documents', uploadOf((await newDraft(other)).id));
  const { id, path } = await newDraft(owner);
  const attached = await owner.send(
    'PUT',
    `${path}/entries/${randomUUID()}`,
    electricity('1', { documentIds: [theirs.id] }),
  );
  expect(attached.status).toBe(404);
  expect((await upload(id, PNG, { id: theirs.id })).status).toBe(404);
});

it('a scan only proposes, and leaves a unit blank that the source does not allow', async () => {
  const { id, path } = await newDraft(owner, [electricity(null)]);
  const documentId = (await upload(id)).body.id;
  const scan = (factorId: string) => owner.send('POST', '/ai/ocr', { documentId, factorId });
  expect(scanSchema.parse((await scan('electricity')).body)).toMatchObject({ quantity: '1250', unit: 'kWh' });
  expect((await scan('water_mwa')).body.unit).toBeNull();
  expect(outcomeOf(await scan('moonlight'))).toBe('422 unknown_factor');
  expect(await owner.ok('GET', path)).toMatchObject({
    totalKg: '0',
    revision: 2,
    entries: [{ quantity: null }],
    documents: [{ ocrStatus: 'done' }],
  });
});
