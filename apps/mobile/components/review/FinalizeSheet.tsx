import { formatTonnes } from '@footprint/core/calculation/format';
import type { Inventory } from '@footprint/core/contract/assessments';
import { finalizeBlocker } from '@footprint/core/contract/status';
import { decisionOn, findingsOf, isConfirmed, mustBeFixed } from '@footprint/core/guidance/checks/findings';
import { errorTexts, type ErrorCode } from '@footprint/core/i18n/errors';
import { checkTexts, finalizeTexts, reviewTexts } from '@footprint/core/i18n/stepReview';
import { useState, type ReactElement } from 'react';
import { coverageOf } from '@/components/history/periodName';
import { Sheet } from '@/components/sheets/Sheet';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Txt } from '@/components/ui/Txt';
import { errorCodeOf } from '@/lib/requestError';
import { useOnline } from '@/store/connection';
import { finalize, saveDecision } from '@/store/edits';
import { useLocale, useTranslate } from '@/store/language';
import { EmptySources } from './EmptySources';
import { FindingDetails } from './FindingDetails';
import { goToStep } from './steps';

type Props = { inventory: Inventory; onClose: () => void };

const Outcome = ({ inventory }: Pick<Props, 'inventory'>): ReactElement => {
  const t = useTranslate();
  const findings = findingsOf(inventory);
  const confirmed = findings.filter((finding) => isConfirmed(finding, inventory)).length;
  const counts = [
    confirmed > 0 && t(checkTexts.confirmedCount, { count: confirmed }),
    findings.length > confirmed && t(checkTexts.leftOpenCount, { count: findings.length - confirmed }),
  ];
  return (
    <>
      <Panel variant="hero" gap="xs">
        <Txt variant="caption" tone="muted">
          {coverageOf(inventory.assessment, useLocale())}
        </Txt>
        <Txt variant="title">{formatTonnes(inventory.footprint.totalKg)} tCO₂e</Txt>
        <Txt variant="caption">{counts.filter(Boolean).join(' · ') || t(checkTexts.allClear)}</Txt>
      </Panel>
      <Txt tone="muted">{t(finalizeTexts.locks)}</Txt>
    </>
  );
};

/** What stops finalizing; then each undecided finding in turn; then the total to lock. Each follows the live draft. */
export const FinalizeSheet = ({ inventory, onClose }: Props): ReactElement => {
  const t = useTranslate();
  const online = useOnline();
  const { id } = inventory.assessment;
  const blocker = finalizeBlocker(inventory)?.code;
  const pending = findingsOf(inventory).filter((finding) => mustBeFixed(finding) || !decisionOn(finding, inventory));
  const [atFirst] = useState(pending.length);
  const [dirty, setDirty] = useState(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<ErrorCode | null>(null);

  if (blocker === 'no_sources' || blocker === 'empty_sources') {
    const choose = (): void => {
      onClose();
      goToStep(id, { step: 'sources' });
    };
    return (
      <Sheet title={t(finalizeTexts.blocked)} onClose={onClose}>
        {blocker === 'empty_sources' ? (
          <EmptySources inventory={inventory} onLeave={onClose} />
        ) : (
          <>
            <Notice tone="danger" message={t(errorTexts.no_sources)} />
            <Button label={t(reviewTexts.chooseSources)} onPress={choose} />
          </>
        )}
      </Sheet>
    );
  }

  const [finding] = pending;
  if (finding) {
    const total = Math.max(atFirst, pending.length);
    const leaveOpen = (): void => {
      setDirty(false);
      saveDecision(id, finding.key, { value: 'left_open' });
    };
    return (
      <Sheet
        title={t(finalizeTexts.checkOf, { number: total - pending.length + 1, total })}
        dirty={dirty}
        onClose={onClose}
      >
        <FindingDetails key={finding.key} editable {...{ inventory, finding }} onLeave={onClose} onDirty={setDirty} />
        {!mustBeFixed(finding) && (
          <>
            <Button variant="secondary" icon="pending" label={t(checkTexts.leaveOpen)} onPress={leaveOpen} />
            <Txt variant="caption" tone="muted" align="center">
              {t(checkTexts.leaveOpenHint)}
            </Txt>
          </>
        )}
      </Sheet>
    );
  }

  const lock = (): void => {
    setBusy(true);
    setFailure(null);
    finalize(inventory)
      .then(onClose, (error: unknown) => setFailure(errorCodeOf(error)))
      .finally(() => setBusy(false));
  };
  const button = (
    <Button icon="lock" label={t(finalizeTexts.finalizeNow)} busy={busy} disabled={!online} onPress={lock} />
  );
  return (
    <Sheet title={t(finalizeTexts.ready)} footer={button} onClose={onClose}>
      {failure && <Notice tone="danger" icon="error" message={t(errorTexts[failure])} />}
      {!online && <Notice icon="offline" message={t(finalizeTexts.needsNetwork)} />}
      <Outcome inventory={inventory} />
    </Sheet>
  );
};
