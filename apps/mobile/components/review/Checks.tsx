import type { Inventory } from '@footprint/core/contract/assessments';
import { explainFinding } from '@footprint/core/guidance/checks/explain';
import { findingsOf, isConfirmed } from '@footprint/core/guidance/checks/findings';
import { checkTexts } from '@footprint/core/i18n/stepReview';
import { Fragment, useState, type ReactElement } from 'react';
import { Sheet } from '@/components/sheets/Sheet';
import { Divider } from '@/components/ui/Divider';
import { Notice } from '@/components/ui/Notice';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { useLocale, useTranslate } from '@/store/language';
import { FindingDetails } from './FindingDetails';
import { ShortList } from './ShortList';

type Props = { inventory: Inventory; editable: boolean };

/** How many things look wrong, and the sheet that lists them. */
export const Checks = ({ inventory, editable }: Props): ReactElement => {
  const t = useTranslate();
  const locale = useLocale();
  const [listed, setListed] = useState(false);
  const [dirty, setDirty] = useState(false);
  const findings = findingsOf(inventory);
  const open = findings.filter((finding) => !isConfirmed(finding, inventory));
  const first = open[0] && explainFinding(open[0], inventory, locale);
  const openWording = inventory.final ? checkTexts.leftOpenCount : checkTexts.toCheck;
  const close = (): void => {
    setListed(false);
    setDirty(false);
  };
  return (
    <>
      {findings.length > 0 && (
        <Tappable onPress={() => setListed(true)}>
          <Notice
            tone={first ? 'warning' : 'muted'}
            icon="finding"
            title={
              first ? t(openWording, { count: open.length }) : t(checkTexts.confirmedCount, { count: findings.length })
            }
            message={first && (open[0]?.cardKey ? `${first.subject}: ${first.title}` : first.title)}
            trailing={
              <Txt variant="label" tone="accent">
                {t(first && editable ? checkTexts.fix : checkTexts.see)}
              </Txt>
            }
          />
        </Tappable>
      )}
      {listed && (
        <Sheet title={t(checkTexts.checks)} dirty={dirty} onClose={close}>
          {findings.length === 0 && <Notice tone="accent" icon="done" message={t(checkTexts.allClear)} />}
          <ShortList items={findings} first={10}>
            {(finding, index) => (
              <Fragment key={finding.key}>
                {index > 0 && <Divider />}
                <FindingDetails {...{ inventory, finding, editable }} onLeave={close} onDirty={setDirty} />
              </Fragment>
            )}
          </ShortList>
        </Sheet>
      )}
    </>
  );
};
