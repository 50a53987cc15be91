import { monthsIn } from '../src/calculation/dates';

const MONTHS = monthsIn({ from: '2026-01-01', to: '2026-12-31' });

export const OFFICE_KWH = [6900, 7400, 8800, 9900, 9600, 8900, 8430, 8430, 8700, 8500, 8000, 7600];
export const POWER = { factorId: 'electricity', quantity: '101160' };
export const WASTE = { factorId: 'waste_landfill', quantity: '1560' };

/** A bill for each month of 2026. Null leaves a month out. */
export const monthly = (factorId, figures, fields = {}) =>
  figures.flatMap((figure, month) => {
    const { from, to } = MONTHS[month];
    return figure === null ? [] : { factorId, quantity: String(figure), from, to, ...fields };
  });

export const withMonth = (figures, month, figure) => figures.map((each, index) => (index === month ? figure : each));
