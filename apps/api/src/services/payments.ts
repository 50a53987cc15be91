import type { OffsetOrder } from '@footprint/core/contract/offsets';
import { setTimeout as sleep } from 'node:timers/promises';
import { instantIn, now } from '../clock';
import type { OrderRow } from '../db/tables';
import { logFailure } from '../log';
import { Refusal } from '../refusal';
import type { Backend } from './backend';
import { issueCertificate, makeMissingFiles } from './certificates';
import { findOrder, orderOf, orderRow, settle, whilePending } from './orders';
import type { Actor } from './sessions';

/** A process that has not settled its charge by then is taken for dead, and another repeats the charge. */
const CHARGE_TURN_MS = 20_000;
const WAIT_LIMIT_MS = 10_000;
const WAIT_STEP_MS = 50;

/**
 * Takes the turn to charge, unless another call holds it, and then settles the order as the gateway says. The gateway
 * is called outside any transaction, so a slow one holds no lock. The first token stays: a repeat is the same charge.
 */
const chargeOnce = async ({ db, payments }: Backend, order: OrderRow, offeredToken: string): Promise<OrderRow> => {
  let paymentToken: string | undefined;
  const standing = await whilePending(db, order, async (tx, pending) => {
    if (pending.chargingUntil !== null && pending.chargingUntil > now()) return;
    paymentToken = pending.paymentToken ?? offeredToken;
    await tx
      .updateTable('orders')
      .set({ paymentToken, chargingUntil: instantIn(CHARGE_TURN_MS) })
      .where('id', '=', order.id)
      .execute();
  });
  if (paymentToken === undefined) return standing;

  const outcome = await payments
    .charge({ reference: order.paymentRef, amountThb: orderOf(order).amountThb, paymentToken })
    .catch(async (error: unknown) => {
      logFailure('A charge', error);
      await db.updateTable('orders').set({ chargingUntil: null }).where('id', '=', order.id).execute();
      throw new Refusal('payment_unsettled');
    });
  return whilePending(db, order, async (tx, _pending, assessment) => {
    await settle(tx, order.id, assessment, outcome === 'paid' ? 'paid' : 'failed');
    if (outcome === 'paid') await issueCertificate(tx, order, payments.test);
  });
};

/** Answers once the order has settled, by this call or by another one. */
export const payOrder = async (
  backend: Backend,
  actor: Actor,
  id: string,
  paymentToken: string,
): Promise<OffsetOrder> => {
  let order = await findOrder(backend.db, actor, id, 'owner');
  if (!backend.payments.accepts(paymentToken)) throw new Refusal('payment_token_unknown', { field: 'paymentToken' });
  order = await chargeOnce(backend, order, paymentToken);
  for (let waitedMs = 0; order.status === 'pending'; waitedMs += WAIT_STEP_MS) {
    if (waitedMs >= WAIT_LIMIT_MS) throw new Refusal('payment_unsettled');
    await sleep(WAIT_STEP_MS);
    order = await orderRow(backend.db, id);
  }
  if (order.status === 'paid') await makeMissingFiles(backend, order.assessmentId);
  return orderOf(order);
};

/** Finishes the charges that a crash or a silent gateway left open. */
export const resumeCharges = async (backend: Backend): Promise<void> => {
  const open = await backend.db.selectFrom('orders').selectAll().where('paymentToken', 'is not', null).execute();
  await Promise.allSettled(open.map((order) => order.paymentToken && chargeOnce(backend, order, order.paymentToken)));
};
