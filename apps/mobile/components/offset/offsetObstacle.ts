import type { Role } from '@footprint/core/contract/accounts';
import type { Assessment } from '@footprint/core/contract/assessments';
import { errorTexts } from '@footprint/core/i18n/errors';
import type { Text } from '@footprint/core/i18n/text';

/** Why this user cannot buy credits for this assessment, or null. */
export const offsetObstacle = ({ status, totalKg }: Assessment, role: Role | null): Text | null => {
  if (role !== 'owner') return errorTexts.owner_only;
  if (status === 'draft') return errorTexts.not_finalized;
  return totalKg === '0' ? errorTexts.nothing_to_offset : null;
};
