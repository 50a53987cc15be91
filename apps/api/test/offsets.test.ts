import { certificateSchema, orderSchema } from '@footprint/core/contract/offsets';
import { setTimeout as sleep } from 'node:timers/promises';
import { beforeAll, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { localGateway } from '../src/providers/payment';
import { startServer } from '../src/server';
import { electricity, newDraft, newFinalized, newOrder, newOwner, outcomeOf, PAID } from './client';
import { withDatabase } from './server';
import { PAST, tally, times, useApi } from './support';

// The round of upkeep at the turn of each minute would race these tests. The one at start-up still runs.
vi.mock('node-cron', () => ({ schedule: () => ({ destroy: () => {} }) }));

// The renderer has tests of its own. This one writes down what it was asked to print.
const renderCertificate = vi.fn(async (kind, locale, { order, number, test, inventory }) =>
  Buffer.from([kind, locale, number, test, order.tonnes, order.amountThb, inventory.footprint.totalKg].join()),
);
const charge = vi.fn(async (request) => sleep(30).then(() => localGateway.charge(request)));
const providers = { renderCertificate, payments: { ...localGateway, charge } };

const api = useApi({ PRICE_THB_PER_TONNE: '250' }, providers);
let owner;
beforeAll(async () => void (owner = await newOwner(api.url)));
beforeEach(() => void vi.clearAllMocks());

const statusOf = async (path: string) => (await owner.ok('GET', path)).status;
const changeOrder = (id: string, fields: object) =>
  withDatabase(api.env, (db) => db.updateTable('orders').set(fields).where('id', '=', id).execute());
const expectLoggedFailures = () => {
  const logged = vi.spyOn(console, 'error').mockImplementation(() => {});
  onTestFinished(() => {
    expect(logged).toHaveBeenCalled();
    logged.mockRestore();
  });
};
/** Another server starts on the same storage, does its first round of upkeep, and stops. */
const restart = async () => (await startServer(api.settings, { providers })).stop();

it('sets the Neutral tonnes and the price itself: 12,300 kg is 13 t', async () => {
  const { path, order } = await newOrder(owner, { tonnes: 1, priceThbPerTonne: 1, amountThb: 1 });
  expect(orderSchema.parse(order)).toEqual(order);
  expect(order).toMatchObject({ tonnes: 13, priceThbPerTonne: 250, amountThb: 3250, status: 'pending' });
  expect(await owner.ok('GET', `${path}/offset`)).toEqual({ priceThbPerTonne: 250, testPayments: true, order });
  expect(await statusOf(path)).toBe('offset_pending');
});

it('refuses an order for a draft, for 0 kg, or for tonnes out of range', async () => {
  const order = async ({ id }, fields = {}) =>
    outcomeOf(await owner.send('POST', '/offsets', { assessmentId: id, type: 'partial', tonnes: 1, ...fields }));
  expect(await order(await newDraft(owner, [electricity('1')]))).toBe('409 not_finalized');
  expect(await order(await newFinalized(owner, [electricity('0')]))).toBe('422 nothing_to_offset');
  const finalized = await newFinalized(owner);
  for (const tonnes of [0, -1, 14, null]) expect(await order(finalized, { tonnes })).toBe('422 tonnes_out_of_range');
  expect(await statusOf(finalized.path)).toBe('finalized');
  expect(await order(finalized, { tonnes: 13 })).toBe('200');
  expect(await order(finalized, { tonnes: 12 })).toBe('409 order_pending');
});

it('keeps an amount exact beyond 32 bits', async () => {
  const { id } = await newFinalized(owner, [electricity('1000000000000')]);
  const order = await owner.ok('POST', '/offsets', { assessmentId: id, type: 'neutral' });
  expect(await owner.ok('GET', `/offsets/${order.id}`)).toMatchObject({
    tonnes: 500_000_000,
    amountThb: 125_000_000_000,
  });
});

it('returns to finalized with no certificate on a declined card, and the failed order never changes', async () => {
  const { id, path, order, orderPath } = await newOrder(owner);
  expect(outcomeOf(await owner.send('POST', `${orderPath}/pay`, { paymentToken: 'other' }))).toBe(
    '422 payment_token_unknown',
  );
  expect((await owner.ok('POST', `${orderPath}/pay`, { paymentToken: 'test_declined' })).status).toBe('failed');
  expect((await owner.ok('POST', `${orderPath}/pay`, PAID)).status).toBe('failed');
  expect(await statusOf(path)).toBe('finalized');
  expect((await owner.send('GET', `${path}/certificate`)).status).toBe(404);
  expect((await owner.ok('POST', '/offsets', { assessmentId: id, type: 'neutral' })).id).not.toBe(order.id);
});

it('ends twenty simultaneous orders and payments in one charge and one certificate, whose documents agree', async () => {
  const { id, path } = await newFinalized(owner);
  const orders = await times(20, () => owner.ok('POST', '/offsets', { assessmentId: id, type: 'neutral' }));
  const payments = await times(20, (n) => owner.ok('POST', `/offsets/${orders[n].id}/pay`, PAID));
  expect(tally(payments.map((paid) => `${paid.id} ${paid.status}`))).toEqual({ [`${orders[0].id} paid`]: 20 });
  expect(charge.mock.calls).toEqual([[{ reference: orders[0].paymentRef, amountThb: 3250, ...PAID }]]);
  expect(renderCertificate).toHaveBeenCalledTimes(6);

  const certificate = certificateSchema.parse(await owner.ok('GET', `${path}/certificate`));
  expect(certificate.number).toMatch(/^TEST-/);
  for (const kind of ['declaration', 'receipt', 'summary']) {
    for (const locale of ['th', 'en']) {
      const file = await owner.ok('GET', `/certificates/${certificate.id}/files/${kind}?locale=${locale}`);
      expect(String(file)).toBe(`${kind},${locale},${certificate.number},true,13,3250,12300`);
    }
  }
});

it('blocks reopening and deleting while an order is pending, and for good once it is paid', async () => {
  const { id, path, orderPath } = await newOrder(owner);
  const attempts = async () => [
    outcomeOf(await owner.send('POST', `${path}/reopen`)),
    outcomeOf(await owner.send('DELETE', path)),
  ];
  expect(await attempts()).toEqual(['409 order_pending', '409 order_pending']);
  await owner.ok('POST', `${orderPath}/pay`, PAID);
  expect(await attempts()).toEqual(['409 order_paid', '409 order_paid']);
  expect(outcomeOf(await owner.send('POST', `${orderPath}/cancel`))).toBe('409 order_paid');
  expect(outcomeOf(await owner.send('POST', '/offsets', { assessmentId: id, type: 'neutral' }))).toBe('409 order_paid');
});

it('gives a Partial order a receipt and a summary, and no declaration', async () => {
  const { path, orderPath } = await newOrder(owner, { type: 'partial', tonnes: 2 });
  await owner.ok('POST', `${orderPath}/pay`, PAID);
  const files = `/certificates/${(await owner.ok('GET', `${path}/certificate`)).id}/files`;
  expect(String(await owner.ok('GET', `${files}/receipt`))).toMatch(/^receipt,th,.*,2,500,12300$/);
  expect((await owner.send('GET', `${files}/declaration`)).status).toBe(404);
});

it('fails an order that is cancelled, or left unpaid for 30 minutes', async () => {
  const [cancelled, waiting, forgotten] = [await newOrder(owner), await newOrder(owner), await newOrder(owner)];
  await owner.ok('POST', `${cancelled.orderPath}/cancel`);
  await changeOrder(waiting.order.id, { createdAt: new Date(Date.now() - 28 * 60_000).toISOString() });
  await changeOrder(forgotten.order.id, { createdAt: new Date(Date.now() - 30 * 60_000).toISOString() });
  expect((await owner.ok('POST', `${forgotten.orderPath}/pay`, PAID)).status).toBe('failed');
  expect(charge).not.toHaveBeenCalled();
  expect(await Promise.all([cancelled, waiting, forgotten].map(({ path }) => statusOf(path)))).toEqual([
    'finalized',
    'offset_pending',
    'finalized',
  ]);
});

it('makes a failed PDF again, and nobody pays again', async () => {
  expectLoggedFailures();
  const { path, orderPath } = await newOrder(owner);
  renderCertificate.mockRejectedValueOnce(new Error('Disk full')).mockRejectedValueOnce(new Error('Disk full'));
  expect((await owner.ok('POST', `${orderPath}/pay`, PAID)).status).toBe('paid');
  const file = `/certificates/${(await owner.ok('GET', `${path}/certificate`)).id}/files/declaration`;
  expect(outcomeOf(await owner.send('GET', file))).toBe('503 certificate_not_ready');
  await restart();
  expect(renderCertificate).toHaveBeenCalledTimes(2 + 6);
  expect((await owner.send('GET', file)).status).toBe(200);
  expect(charge).toHaveBeenCalledOnce();
});

it('neither cancels nor expires a charge whose outcome is unknown, and repeats that same charge after a restart', async () => {
  expectLoggedFailures();
  const { path, order, orderPath } = await newOrder(owner);
  charge.mockRejectedValueOnce(new Error('Gateway timed out'));
  expect(outcomeOf(await owner.send('POST', `${orderPath}/pay`, PAID))).toBe('503 payment_unsettled');
  await changeOrder(order.id, { createdAt: PAST });
  expect(outcomeOf(await owner.send('POST', `${orderPath}/cancel`))).toBe('409 order_pending');
  await restart();
  expect(await statusOf(path)).toBe('offset');
  expect(charge.mock.calls).toEqual([charge.mock.calls[0], charge.mock.calls[0]]);
});
