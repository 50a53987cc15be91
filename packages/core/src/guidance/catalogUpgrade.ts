import { sourceOf } from '../calculation/footprint';
import { activityProblem } from '../calculation/line';
import { latestCatalog, sourcesFor } from '../catalog/catalog';
import type { Source } from '../catalog/types';
import type { Selection } from './selection';

/** The newer catalog that a draft could move to, and the selected sources that would stop it. Null if there is none. */
export const catalogUpgrade = ({ assessment, entries }: Selection): { version: string; unfit: Source[] } | null => {
  const { version } = latestCatalog();
  if (version === assessment.factorVersion) return null;
  const [present, newer] = [sourcesFor(assessment), sourcesFor({ ...assessment, factorVersion: version })];
  const unfit = entries.filter((entry) => {
    const problem = activityProblem(entry, newer, assessment.country);
    return problem !== null && problem.code !== 'factor_other_country';
  });
  return { version, unfit: [...new Set(unfit.map(({ factorId }) => sourceOf(present, factorId)))] };
};
