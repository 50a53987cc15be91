import type { Role } from '@footprint/core/contract/accounts';
import type { OffsetOrder, OffsetQuote, OrderInput } from '@footprint/core/contract/offsets';
import { priceOrder } from '@footprint/core/contract/pricing';
import { randomUUID } from 'node:crypto';
import { instantIn, MINUTE_MS, now } from '../clock';
import type { AssessmentRow, Db, OrderRow } from '../db/tables';
import { inTransaction } from '../db/transactions';
import { orNotFound, Refusal } from '../refusal';
import { findAssessment, lockAssessment, permitted } from './access';
import type { Backend } from './backend';
import { finalTotalsOf } from './inventory';
import { newCode } from './secrets';
import type { Actor } from './sessions';
import { changeStatus } from './writeRules';

const UNPAID_LIFE_MS = 30 * MINUTE_MS;

export const orderOf = ({ paymentToken, chargingUntil, ...row }: OrderRow): OffsetOrder => ({
  ...row,
  tonnes: Number(row.tonnes),
  amountThb: Number(row.amountThb),
});

export const orderRow = async (db: Db, id: string): Promise<OrderRow> =>
  orNotFound(await db.selectFrom('orders').selectAll().where('id', '=', id).executeTakeFirst());

/** The one that is pending or paid. A unique index allows no second. */
const liveOrder = (db: Db, assessmentId: string): Promise<OrderRow | undefined> =>
  db
    .selectFrom('orders')
    .selectAll()
    .where('assessmentId', '=', assessmentId)
    .where('status', '<>', 'failed')
    .executeTakeFirst();

export const findOrder = async (db: Db, actor: Actor, id: string, needed: Role): Promise<OrderRow> => {
  const order = await orderRow(db, id);
  await findAssessment(db, actor, order.assessmentId, needed);
  return order;
};

/** Runs `change` on the order as it stands under its assessment's lock, unless it has settled: then it never changes. */
export const whilePending = (
  db: Db,
  { id, assessmentId }: Pick<OrderRow, 'id' | 'assessmentId'>,
  change: (tx: Db, order: OrderRow, assessment: AssessmentRow) => Promise<unknown>,
): Promise<OrderRow> =>
  inTransaction(db, async (tx) => {
    const assessment = orNotFound(await lockAssessment(tx, assessmentId));
    const order = await orderRow(tx, id);
    if (order.status === 'pending') await change(tx, order, assessment);
    return orderRow(tx, id);
  });

export const settle = async (
  tx: Db,
  orderId: string,
  assessment: AssessmentRow,
  status: 'paid' | 'failed',
): Promise<void> => {
  await tx
    .updateTable('orders')
    .set({ status, paymentToken: null, chargingUntil: null })
    .where('id', '=', orderId)
    .execute();
  await changeStatus(tx, assessment, status === 'paid' ? 'pay' : 'fail');
};

/** Once a charge has begun, money may have moved, and only the gateway's answer settles the order. */
const failUnlessCharging = (db: Db, order: Pick<OrderRow, 'id' | 'assessmentId'>): Promise<OrderRow> =>
  whilePending(db, order, async (tx, { id, paymentToken }, assessment) => {
    if (paymentToken === null) await settle(tx, id, assessment, 'failed');
  });

/** Repeating it returns the pending order. Asking for something else meanwhile is refused, never swapped. */
export const placeOrder = ({ db, settings }: Backend, actor: Actor, input: OrderInput): Promise<OffsetOrder> =>
  inTransaction(db, async (tx) => {
    const { assessmentId, type } = input;
    const assessment = permitted(actor, await lockAssessment(tx, assessmentId), 'owner');
    const live = await liveOrder(tx, assessmentId);
    const repeats = live?.type === type && (type === 'neutral' || live.tonnes === String(input.tonnes));
    if (live?.status === 'pending' && repeats) return orderOf(live);
    await changeStatus(tx, assessment, 'order');
    const priceThbPerTonne = settings.PRICE_THB_PER_TONNE;
    const priced = priceOrder(input, (await finalTotalsOf(tx, assessmentId)).totalKg, priceThbPerTonne);
    if ('refused' in priced) throw new Refusal(priced.refused, { field: 'tonnes' });
    const order = await tx
      .insertInto('orders')
      .values({
        ...{ id: randomUUID(), assessmentId, type, priceThbPerTonne, paymentRef: `PAY-${newCode(12)}` },
        ...{ tonnes: String(priced.tonnes), amountThb: String(priced.amountThb), status: 'pending', createdAt: now() },
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    return orderOf(order);
  });

export const readOrder = async ({ db }: Backend, actor: Actor, id: string): Promise<OffsetOrder> =>
  orderOf(await findOrder(db, actor, id, 'member'));

export const readQuote = async (
  { db, settings, payments }: Backend,
  actor: Actor,
  assessmentId: string,
): Promise<OffsetQuote> => {
  await findAssessment(db, actor, assessmentId, 'member');
  const order = await liveOrder(db, assessmentId);
  return {
    priceThbPerTonne: settings.PRICE_THB_PER_TONNE,
    testPayments: payments.test,
    order: order ? orderOf(order) : null,
  };
};

export const cancelOrder = async ({ db }: Backend, actor: Actor, id: string): Promise<OffsetOrder> => {
  const order = await failUnlessCharging(db, await findOrder(db, actor, id, 'owner'));
  if (order.status !== 'failed') throw new Refusal(order.status === 'paid' ? 'order_paid' : 'order_pending');
  return orderOf(order);
};

/** Fails the orders that were left unpaid for 30 minutes: one organization's, or everyone's. */
export const expireOrders = async ({ db }: Backend, orgId?: string): Promise<void> => {
  const overdue = db
    .selectFrom('orders')
    .innerJoin('assessments', 'assessments.id', 'assessmentId')
    .select(['orders.id', 'assessmentId'])
    .where('orders.status', '=', 'pending')
    .where('paymentToken', 'is', null)
    .where('createdAt', '<=', instantIn(-UNPAID_LIFE_MS));
  for (const order of await (orgId ? overdue.where('orgId', '=', orgId) : overdue).execute()) {
    await failUnlessCharging(db, order);
  }
};
