import { meSchema } from '@footprint/core/contract/accounts';
import { expect, test } from 'vitest';
import { noSignal, Phone } from './devices';
import rows from './fixtures/store-v1.json' with { type: 'json' };

test('what a device stored in format 1 opens whole, with no server', async () => {
  const [, me] = Object.entries(rows).find(([key]) => key.endsWith('/me'))!;
  const phone = Object.assign(new Phone({ url: '', token: '' }, meSchema.parse(JSON.parse(me))), { link: noSignal });
  phone.storage.rows = new Map(Object.entries(rows));
  await phone.restart();

  const { assessments, unsentCount, notKept } = phone.snapshot;
  expect(assessments.map(({ id }) => phone.inventory(id))).toMatchObject([
    {
      assessment: { title: 'Draft', totalKg: '175' },
      entries: [{ quantity: '100', note: 'บิลมกราคม 🧾', site: 'สาขา 1', from: '2026-01-01' }, { quantity: '250' }],
      answers: [{ value: 'yes' }, { value: 'no' }],
      decisions: [{ value: 'confirmed', reason: 'Checked' }, { value: 'left_open' }],
      documents: [{ name: 'bill.png' }],
      previous: { title: 'Finalized', totalKg: '500' },
    },
    { assessment: { title: 'Finalized', status: 'finalized' }, final: { footprint: { totalKg: '500' } } },
    { assessment: { title: 'Unsent' }, entries: [{ quantity: '0' }] },
  ]);
  expect(unsentCount).toBe(6);
  expect(notKept).toMatchObject([{ edit: { body: { quantity: '1205' } }, notKept: { reason: 'not_draft' } }]);
});
