import { sourcesFor } from '../src/catalog/catalog';
import { calculateFootprint } from '../src/calculation/footprint';

const STAMP = '2027-01-05T03:00:00.000Z';
const AUTHOR = { editedBy: 'user-1', editedByName: 'Bookkeeper', updatedAt: STAMP };

export const idOf = (index) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

const ASSESSMENT = {
  id: idOf(0),
  orgId: 'org-1',
  title: 'Carbon footprint 2026',
  periodStart: '2026-01-01',
  periodEnd: '2026-12-31',
  scopeMode: '123',
  boundary: 'operational',
  boundaryNote: '',
  country: 'TH',
  employeeCount: 25,
  factorVersion: '2026.1',
  status: 'draft',
  revision: 1,
  finalizedAt: null,
  ...AUTHOR,
};

/** A whole entry from its telling fields. The unit defaults to the source's base unit, or baht. */
export const entryOf = (fields, index = 1) => {
  const baseUnit = sourcesFor(ASSESSMENT).get(fields.factorId)?.baseUnit;
  return {
    id: idOf(index),
    assessmentId: ASSESSMENT.id,
    category: null,
    quantity: null,
    unit: baseUnit === 'USD2022' ? 'THB' : baseUnit,
    note: '',
    suggested: false,
    documentIds: [],
    from: null,
    to: null,
    site: null,
    ownFactor: null,
    working: null,
    paidThb: null,
    ...AUTHOR,
    ...fields,
  };
};

/**
 * A draft Inventory from a few lines of data: `inventoryOf([{ factorId: 'electricity', quantity: '100' }])`.
 * The second argument takes any Assessment field, and `name`, `sector`, `answers`, `decisions`, `documents`,
 * `previous` and `baseYear`.
 */
export const inventoryOf = (entryFields, options = {}) => {
  const {
    name = 'Sample Co., Ltd.',
    sector = 'office',
    answers = [],
    decisions = [],
    documents = [],
    previous = null,
    baseYear = null,
    ...fields
  } = options;
  const basis = { ...ASSESSMENT, ...fields };
  const entries = entryFields.map((entry, index) => entryOf(entry, index + 1));
  const footprint = calculateFootprint(basis, entries);
  const { cards, estimatedKg, marketBasedScope2Kg, ...totals } = footprint;
  return {
    assessment: { ...basis, ...totals },
    organization: { name, sector },
    entries,
    answers: answers.map((answer) => ({ choices: [], reason: '', ...AUTHOR, ...answer })),
    decisions: decisions.map((decision) => ({ reason: '', ...AUTHOR, ...decision })),
    documents,
    footprint,
    previous,
    baseYear,
    final: null,
  };
};
