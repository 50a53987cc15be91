import type { Sector } from '@footprint/core/contract/accounts';
import { suggestFactorIds } from '@footprint/core/guidance/suggest';

/** The factor ids that such an organization probably needs. */
export type Suggester = (sector: Sector, employeeCount: number) => Promise<string[]>;

export const tableSuggester: Suggester = async (sector, employeeCount) => suggestFactorIds(sector, employeeCount);

/** The stand-in for tests. */
export const fixedSuggester: Suggester = async () => ['electricity', 'diesel_b7_road', 'water_mwa'];
