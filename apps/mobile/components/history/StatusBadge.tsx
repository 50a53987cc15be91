import type { Status } from '@footprint/core/contract/status';
import { statusTexts } from '@footprint/core/i18n/terms';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { useTranslate } from '@/store/language';
import type { Wash } from '@/theme';

type Props = { status: Status };

const TONES: Record<Status, Wash> = {
  draft: 'muted',
  finalized: 'accent',
  offset_pending: 'warning',
  offset: 'accent',
};

export const StatusBadge = ({ status }: Props): ReactElement => {
  const t = useTranslate();
  return <Badge label={t(statusTexts[status])} tone={TONES[status]} />;
};
