import type { Source } from '../catalog/types';
import { provenanceTexts, terms } from '../i18n/terms';
import type { Translate } from '../i18n/text';
import { singularOf, unitTexts, type UnitId } from '../i18n/units';
import type { Figure } from './decimal';
import { formatExact } from './format';
import type { Line } from './line';

export const formatQuantity = (quantity: Figure, unit: UnitId, t: Translate): string => {
  const figure = formatExact(quantity);
  return `${figure} ${t(figure === '1' ? singularOf(unit) : unitTexts[unit].symbol)}`;
};

export const formatFactor = (factor: Figure, source: Source, t: Translate): string =>
  `${formatExact(factor)} ${t(terms.kg)}/${t(singularOf(source.baseUnit))}`;

/** "1.5 MWh × 1,000 kWh/MWh × 0.4750 kg/kWh = 712.5 kg", with every digit, so that a calculator agrees. */
export const formatArithmetic = (line: Line, source: Source, t: Translate): string => {
  const conversion = `${formatQuantity(line.toBase, source.baseUnit, t)}/${t(singularOf(line.unit))}`;
  const steps = [
    formatQuantity(line.quantity, line.unit, t),
    ...(line.unit === source.baseUnit ? [] : [conversion]),
    formatFactor(line.factor, source, t),
  ];
  return `${steps.join(' × ')} = ${formatQuantity(line.kg, 'kg', t)}`;
};

/** Who gave the factor, and whether it is a stand-in or derived. */
export const formatCitation = (line: Pick<Line, 'ownFactorSource'> | null, source: Source, t: Translate): string => {
  if (line?.ownFactorSource) return t(terms.ownFactor, { source: line.ownFactorSource });
  const { publisher, publication, provenance } = source.citation;
  if (!publisher) return t(provenanceTexts[provenance]);
  return `${publisher}, ${publication}${provenance === 'published' ? '' : ` (${t(provenanceTexts[provenance])})`}`;
};
