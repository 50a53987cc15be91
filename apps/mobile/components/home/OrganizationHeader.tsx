import { formatExact } from '@footprint/core/calculation/format';
import { homeTexts } from '@footprint/core/i18n/home';
import { sectorTexts } from '@footprint/core/i18n/terms';
import type { ReactElement } from 'react';
import { Column } from '@/components/ui/Column';
import { IconChip } from '@/components/ui/IconChip';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { useTranslate } from '@/store/language';
import { useSession } from '@/store/session';

export const OrganizationHeader = (): ReactElement | null => {
  const t = useTranslate();
  const organization = useSession((session) => session.organization);
  if (!organization) return null;
  const { name, sector, employeeCount: count } = organization;
  return (
    <Row gap="md">
      <IconChip icon="leaf" round />
      <Column grow>
        <Txt variant="caption" tone="muted">
          {t(homeTexts.people, { sector: t(sectorTexts[sector]), people: formatExact(String(count)), count })}
        </Txt>
        <Txt variant="strong" role="heading">
          {name}
        </Txt>
      </Column>
    </Row>
  );
};
