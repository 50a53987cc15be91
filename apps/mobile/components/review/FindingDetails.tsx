import type { Inventory } from '@footprint/core/contract/assessments';
import type { Finding } from '@footprint/core/contract/responses';
import { explainFinding } from '@footprint/core/guidance/checks/explain';
import { decisionOn } from '@footprint/core/guidance/checks/findings';
import { checkTexts } from '@footprint/core/i18n/stepReview';
import { terms } from '@footprint/core/i18n/terms';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { TextLink } from '@/components/ui/TextLink';
import { Txt } from '@/components/ui/Txt';
import { saveDecision } from '@/store/edits';
import { useLocale, useTranslate } from '@/store/language';
import { FindingActions } from './FindingActions';

type Props = {
  inventory: Inventory;
  finding: Finding;
  editable: boolean;
  onLeave: () => void;
  onDirty: (dirty: boolean) => void;
};

export const FindingDetails = ({ inventory, finding, editable, ...events }: Props): ReactElement => {
  const t = useTranslate();
  const { subject, title, why, fixes } = explainFinding(finding, inventory, useLocale());
  const { id } = inventory.assessment;
  const decision = decisionOn(finding, inventory);
  const confirmed = decision?.value === 'confirmed';
  return (
    <Column gap="sm" testID="finding">
      <Column>
        <Row wrap spread>
          <Txt variant="label" tone={confirmed ? 'muted' : 'warning'}>
            {subject}
          </Txt>
          {decision && (
            <Badge
              label={t(confirmed ? checkTexts.confirmed : checkTexts.leftOpen)}
              tone={confirmed ? 'accent' : 'warning'}
            />
          )}
        </Row>
        <Txt variant="strong">{title}</Txt>
        <Txt tone="muted">
          {confirmed ? `“${decision.reason}” — ${decision.editedByName ?? t(terms.formerMember)}` : why}
        </Txt>
      </Column>
      {editable && !confirmed && <FindingActions assessmentId={id} finding={finding} fixes={fixes} {...events} />}
      {editable && confirmed && (
        <TextLink
          icon="undo"
          label={t(checkTexts.takeBack)}
          onPress={() => saveDecision(id, finding.key, { value: null })}
        />
      )}
    </Column>
  );
};
