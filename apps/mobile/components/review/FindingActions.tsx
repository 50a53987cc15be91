import type { Finding } from '@footprint/core/contract/responses';
import { mustBeFixed } from '@footprint/core/guidance/checks/findings';
import type { Fix } from '@footprint/core/guidance/checks/fixes';
import { errorTexts } from '@footprint/core/i18n/errors';
import { checkTexts } from '@footprint/core/i18n/stepReview';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import type { IconName } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { TextLink } from '@/components/ui/TextLink';
import { errorCodeOf } from '@/lib/requestError';
import { saveDecision } from '@/store/edits';
import { notify } from '@/store/feedback';
import { getInventory } from '@/store/inventory';
import { useLocale, useTranslate } from '@/store/language';
import { applyFix } from './applyFix';
import { LinkRow } from './LinkRow';
import { ReasonForm } from './ReasonForm';

type Props = {
  assessmentId: string;
  finding: Finding;
  fixes: readonly Fix[];
  /** Links in place of rows, for a card. */
  compact?: boolean;
  /** Called before a fix goes to another step. */
  onLeave?: () => void;
  /** Whether a reason is half typed. */
  onDirty?: (dirty: boolean) => void;
};

const ICONS: Record<Fix['kind'], IconName> = {
  open: 'edit',
  change: 'suggest',
  remove: 'delete',
  removeSource: 'delete',
  add: 'add',
  question: 'help',
  period: 'calendar',
};

const iconOf = (fix: Fix): IconName => (fix.kind === 'open' && fix.tool ? 'calculator' : ICONS[fix.kind]);

/** A finding's fixes, and the way to confirm it with a reason. */
export const FindingActions = ({ assessmentId, finding, fixes, compact, onLeave, onDirty }: Props): ReactElement => {
  const t = useTranslate();
  const locale = useLocale();
  const [confirming, setConfirming] = useState(false);
  const run = (fix: Fix): void => {
    const inventory = getInventory(assessmentId);
    if (!inventory) return;
    applyFix(fix, inventory, locale, onLeave).catch((error: unknown) =>
      notify(t(errorTexts[errorCodeOf(error)]), { tone: 'danger' }),
    );
  };
  if (confirming) {
    return (
      <ReasonForm
        onConfirm={(reason) => saveDecision(assessmentId, finding.key, { value: 'confirmed', reason })}
        onCancel={() => setConfirming(false)}
        onDirty={onDirty}
      />
    );
  }
  const itIsRight = { label: t(checkTexts.itIsRight), onPress: () => setConfirming(true) };
  return compact ? (
    <LinkRow>
      {fixes.slice(0, 2).map((fix, index) => (
        <TextLink key={index} icon={iconOf(fix)} label={fix.label} onPress={() => run(fix)} />
      ))}
      {!mustBeFixed(finding) && <TextLink tone="muted" icon="check" {...itIsRight} />}
    </LinkRow>
  ) : (
    <Column gap="sm">
      <Column>
        {fixes.map((fix, index) => (
          <ListRow key={index} tone="accent" icon={iconOf(fix)} label={fix.label} onPress={() => run(fix)} />
        ))}
      </Column>
      {!mustBeFixed(finding) && <Button variant="secondary" icon="check" {...itIsRight} />}
    </Column>
  );
};
