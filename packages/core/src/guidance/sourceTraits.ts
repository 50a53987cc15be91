import type { Source } from '../catalog/types';

/** Electricity that someone is billed for, unlike the use of sold products. */
export const isBilledElectricity = ({ id }: Source): boolean =>
  ['electricity', 'leased_space_electricity', 'tenant_electricity', 'franchise_electricity'].includes(id);

export const isFuel = ({ categories }: Source): boolean => ['s1_stationary', 's1_mobile'].includes(categories[0]);

export const isRefrigerant = ({ id }: Source): boolean => id.startsWith('refrigerant_');

/** Weighed or poured, so that it can come in packs of one size. */
export const isMaterial = ({ baseUnit }: Source): boolean => ['kg', 't', 'L'].includes(baseUnit);
