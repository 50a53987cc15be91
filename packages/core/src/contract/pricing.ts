import { product, wholeTonnes, type DecimalString } from '../calculation/decimal';
import { formatExact, formatFixed } from '../calculation/format';
import { certificateTexts } from '../i18n/certificate';
import type { ErrorCode } from '../i18n/errors';
import type { Translate } from '../i18n/text';
import type { OffsetOrder, OrderInput } from './offsets';

type Priced = Pick<OffsetOrder, 'tonnes' | 'amountThb'> | { refused: ErrorCode };

/** Neutral buys the footprint rounded up, whatever is asked for. Partial buys from 1 tonne up to that. */
export const priceOrder = (
  { type, tonnes: asked }: Pick<OrderInput, 'type' | 'tonnes'>,
  totalKg: DecimalString,
  priceThbPerTonne: number,
): Priced => {
  const most = Number(wholeTonnes(totalKg));
  if (most === 0) return { refused: 'nothing_to_offset' };
  const tonnes = type === 'neutral' ? most : asked;
  if (!tonnes || !Number.isInteger(tonnes) || tonnes < 1 || tonnes > most) return { refused: 'tonnes_out_of_range' };
  const amountThb = product(String(tonnes), String(priceThbPerTonne));
  // Baht travel as a JSON integer, which is exact only up to here.
  if (amountThb.greaterThan(Number.MAX_SAFE_INTEGER)) return { refused: 'order_too_large' };
  return { tonnes, amountThb: amountThb.toNumber() };
};

export const formatBaht = (baht: number, t: Translate): string =>
  t(certificateTexts.baht, { baht: formatFixed(String(baht), 2) });

export const formatCredits = (tonnes: number, t: Translate): string =>
  t(certificateTexts.tonnes, { tonnes: formatExact(String(tonnes)) });
