import { daysIn, overlapOf, rangeOf, type DateRange, type Period } from '../../calculation/dates';
import { product, quotient, type DecimalString } from '../../calculation/decimal';
import type { Entry } from '../../contract/entries';
import { datesOf } from '../coverage';
import { bill } from './bills';
import type { Amount } from './types';

/**
 * A bill as it counts: itself when it lies inside the period, its share by days when it straddles an end, and null
 * when it lies outside. The share is added to whatever working the bill already has.
 */
export const shareInPeriod = (amount: Amount, period: Period): Amount | null => {
  const dates = datesOf(amount);
  if (!dates) return amount;
  const inside = overlapOf(dates, rangeOf(period));
  if (!inside) return null;
  const [daysInside, billDays] = [String(daysIn(inside)), String(daysIn(dates))];
  if (daysInside === billDays) return amount;
  const share = (whole: DecimalString): DecimalString => quotient(product(whole, daysInside), billDays).toFixed();
  const { quantity, unit, paidThb } = amount;
  const working = amount.working ?? { calculator: bill.id, inputs: { quantity, unit }, estimated: false };
  const whole = {
    billQuantity: quantity,
    billFrom: dates.from,
    billTo: dates.to,
    ...(paidThb && { billThb: paidThb }),
  };
  return {
    ...amount,
    ...inside,
    quantity: share(quantity),
    paidThb: paidThb && share(paidThb),
    working: { ...working, inputs: { ...working.inputs, ...whole, daysInside, billDays } },
  };
};

/** The dates and the baht on the paper, which for a share are not the entry's own. */
export const paperOf = (entry: Entry): { dates: DateRange | null; paidThb: DecimalString | null } => {
  const { billFrom, billTo, billThb } = entry.working?.inputs ?? {};
  return billFrom && billTo
    ? { dates: { from: billFrom, to: billTo }, paidThb: billThb ?? null }
    : { dates: datesOf(entry), paidThb: entry.paidThb };
};
