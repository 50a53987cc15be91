import type { Sector } from '@footprint/core/contract/accounts';

/** The factor ids that such an organization probably needs. */
export type Suggester = (sector: Sector, employeeCount: number) => Promise<string[]>;

export const tableSuggester: Suggester = async () => ['electricity'];

/** The stand-in for tests. */
export const fixedSuggester: Suggester = async () => ['electricity', 'diesel_b7_road', 'water_mwa'];
