// Arithmetic on BigInt fractions, sharing nothing with decimal.js, to check it against.

export const fraction = (decimal) => {
  const [whole, decimals = ''] = decimal.split('.');
  return { n: BigInt(whole + decimals), d: 10n ** BigInt(decimals.length) };
};

export const times = (...decimals) =>
  decimals
    .map((item) => (item.n === undefined ? fraction(item) : item))
    .reduce((a, b) => ({ n: a.n * b.n, d: a.d * b.d }));

// Every denominator is a power of ten, so the larger is a multiple of the smaller.
export const plus = (a, b) => (a.d >= b.d ? { n: a.n + b.n * (a.d / b.d), d: a.d } : plus(b, a));

export const plain = ({ n, d }) => {
  const decimals = String(d + (n % d))
    .slice(1)
    .replace(/0+$/, '');
  return decimals ? `${n / d}.${decimals}` : String(n / d);
};
