import { Exact } from '@footprint/core/calculation/decimal';
import type { Figure } from './figures';
import { CERTAIN } from './rows';
import type { BillKind, Role } from './vocabulary';

const ROWS_APART = 6;
const MOST_NEIGHBOURS = 30;

const neighbours = (figure: Figure, figures: Figure[], roles: (Role | null)[]): Figure[] => {
  const distance = (other: Figure): number => Math.abs(other.row - figure.row);
  return figures
    .filter((other) => other !== figure && distance(other) <= ROWS_APART && roles.includes(other.role))
    .sort((a, b) => distance(a) - distance(b))
    .slice(0, MOST_NEIGHBOURS);
};

/** The figure as read, then as it would be had a comma been taken for a point, or a point for a comma. */
const readingsOf = ({ text, amount, confidence }: Figure): Exact[] => {
  if (confidence === CERTAIN) return [amount];
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(text)) return [amount, amount.times(1000)];
  return /^\d{1,3},\d{3}$/.test(text) ? [amount, amount.dividedBy(1000)] : [amount];
};

/** A pump prints thousandths and a utility thousands, so the other mark may be a thousandfold misreading. */
export const hasSuspectMark = (figure: Figure, kind: BillKind): boolean =>
  readingsOf(figure).length > 1 && figure.text.includes(kind === 'fuel' ? ',' : '.');

type MeterProof = { amount: Exact; multiplier: Exact };

/** Finds two meter readings whose difference, times a multiplier on the bill or in `implied`, is this figure. */
export const meterProof = (figure: Figure, figures: Figure[], implied: string[]): MeterProof | null => {
  const order = (other: Figure): number => figures.indexOf(other);
  // Later − earlier = used, but also later − used = earlier. Where no label decides, bills print the usage last.
  const readings = neighbours(figure, figures, ['reading', 'usage', 'other', null]).filter(
    (other) =>
      other.role === 'reading' ||
      (other.role !== 'usage' && figure.role === 'usage' && other.row !== figure.row) ||
      (other.row === figure.row && order(other) < order(figure)),
  );
  const multipliers = [
    ...implied.map((multiplier) => new Exact(multiplier)),
    ...figures
      .filter((other) => other.role === 'multiplier' || (other.role === null && readings.includes(other)))
      .flatMap(readingsOf),
  ].filter((multiplier) => multiplier.greaterThanOrEqualTo(1));
  const differences = readings.flatMap((later) =>
    readings
      .filter((earlier) => earlier !== later && (!earlier.amount.isZero() || earlier.role === 'reading'))
      .filter((earlier) => !figure.amount.isZero() || (earlier.role === 'reading' && later.role === 'reading'))
      .flatMap((earlier) => [
        ...readingsOf(later).map((amount) => amount.minus(earlier.amount)),
        ...readingsOf(earlier).map((amount) => later.amount.minus(amount)),
      ]),
  );
  const known = new Set(differences.map((difference) => difference.toFixed()));
  // Utilities bill thousands far more often than thousandths.
  const amount = Exact.max(...readingsOf(figure));
  const multiplier = multipliers.find((candidate) => known.has(amount.dividedBy(candidate).toFixed()));
  return multiplier ? { amount, multiplier } : null;
};

/** Faded print loses its decimal point: 4500 for 45.00. */
const withLostPoint = (figure: Figure): Exact[] =>
  /^\d{3,}$/.test(figure.text)
    ? [figure.amount, figure.amount.dividedBy(100), figure.amount.dividedBy(1000)]
    : readingsOf(figure);

/** Finds a price and a charge that this figure explains, and returns the figure as they confirm it. */
export const priceProof = (figure: Figure, figures: Figure[]): Exact | null => {
  const prices = neighbours(figure, figures, ['price', 'money', null]).filter(
    ({ text, role, amount }) => (role === 'price' || /\./.test(text)) && !amount.isZero() && !amount.equals(1),
  );
  const charges = neighbours(figure, figures, ['money', 'price', null]);
  const printedPlaces = /\.(\d+)$/.exec(figure.text)?.[1]?.length ?? 0;
  const explains = (amount: Exact, price: Figure, charge: Figure): boolean => {
    // A pump that is set to a round sum prints the litres rounded or cut short. A whole quantity is exact.
    const places = amount.equals(figure.amount) ? printedPlaces : amount.decimalPlaces();
    const step = places < 2 ? new Exact(0) : price.amount.times(`1e-${places}`);
    const excess = charge.amount.minus(amount.times(price.amount));
    return (
      excess.greaterThanOrEqualTo(step.dividedBy(-2).minus('0.005')) && excess.lessThanOrEqualTo(step.plus('0.005'))
    );
  };
  const confirmed = withLostPoint(figure).find((amount) =>
    prices.some((price) => charges.some((charge) => charge !== price && explains(amount, price, charge))),
  );
  return confirmed && !confirmed.isZero() && !confirmed.equals(1) ? confirmed : null;
};

/** Whether the bill prints all that a check needs, so that failing it means that something was misread. */
export const isCheckable = (figure: Figure, figures: Figure[], kind: BillKind): boolean => {
  // A utility's rate on another line may be one of several, and explain none of the sums.
  const prices = neighbours(figure, figures, ['price']).filter(({ row }) => kind === 'fuel' || row === figure.row);
  const priced = prices.length > 0 && neighbours(figure, figures, ['money']).length > 0;
  return priced || neighbours(figure, figures, ['reading']).length >= 2;
};
