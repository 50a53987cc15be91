import { ELECTRICITY } from '../../catalog/catalog';
import { hasSource } from '../../contract/status';
import { unsureQuestions } from '../exclusions';
import { waste } from '../questions/purchases';
import { kindOf } from '../sourceKinds';
import type { InventoryCheck } from './acrossSources';
import { raise } from './raise';

/** What such an organization nearly always has. Nothing is expected until a first source is chosen. */
export const expectedSources: InventoryCheck = ({ assessment, organization, footprint, answers }) => {
  if (!hasSource(footprint)) return [];
  const kinds = new Set(footprint.cards.map(kindOf));
  const has = (key: string): boolean => footprint.cards.some((card) => card.key === key);
  const leased = has('leased_space_electricity');
  // Under financial control, a rented place's power does belong in Scope 3.
  const powered = has(ELECTRICITY) || has('reported_scope2') || (leased && assessment.boundary === 'financial');
  const moves = kinds.has('vehicles') || kinds.has('machinery') || kinds.has('freight');
  // A "No" is printed as an exclusion, and a "Not sure" has a finding of its own.
  const wasteAsked = answers.some(({ id, value }) => id === waste.id && (value === 'no' || value === 'unsure'));
  return [
    powered ? [] : raise(leased ? 'leasedElectricity' : 'noElectricity', { factorId: ELECTRICITY }),
    organization.sector === 'logistics' && !moves ? raise('noFleet', { factorId: 'diesel_b7_road' }) : [],
    assessment.scopeMode === '123' && !kinds.has('waste') && !wasteAsked
      ? raise('noWaste', { factorId: 'waste_landfill' })
      : [],
  ].flat();
};

export const unsureAnswers: InventoryCheck = (inventory) =>
  unsureQuestions(inventory).map(({ id }) => raise('notSure', { figures: { questionId: id } }));
