import { localDate } from '@footprint/core/calculation/dates';
import { latestCatalog } from '@footprint/core/catalog/catalog';
import type { Organization } from '@footprint/core/contract/accounts';
import type { Inventory } from '@footprint/core/contract/assessments';
import { carryOver } from '@footprint/core/guidance/carryOver';
import { defaultTitle, periodPresets, yearAfter } from '@footprint/core/guidance/periodPresets';
import { recommendMode } from '@footprint/core/guidance/scopes';
import { stepPeriodTexts as texts } from '@footprint/core/i18n/stepPeriod';
import { useState, type ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { newId } from '@/lib/ids';
import { addEntries, saveAnswer, saveAssessment } from '@/store/edits';
import { notify } from '@/store/feedback';
import { getInventory, useAssessments, useOpenInventory } from '@/store/inventory';
import { useLocale, useTranslate } from '@/store/language';
import { PeriodStep } from './PeriodStep';
import { usePeriodForm, type StepOneValues } from './usePeriodForm';

type Props = { organization: Organization };

const copyInto = (id: string, lastYear: Inventory): void => {
  const { assessment } = getInventory(id) as Inventory;
  const { entries, answers } = carryOver(lastYear, assessment);
  addEntries(id, entries);
  for (const { id: questionId, ...answer } of answers) saveAnswer(id, questionId, answer);
};

export const NewAssessment = ({ organization: { sector, country, employeeCount } }: Props): ReactElement => {
  const t = useTranslate();
  const locale = useLocale();
  const [id] = useState(newId);
  const [copying, setCopying] = useState(false);
  const others = useAssessments().filter((other) => other.id !== id);
  // An abandoned draft is a poor model when a finished year exists.
  const latest = others.find(({ status }) => status !== 'draft') ?? others[0];
  const lastYear = useOpenInventory(latest?.id);

  const model = copying ? latest : undefined;
  const period = model ? yearAfter(model) : periodPresets(localDate(new Date())).calendar;
  const form = usePeriodForm({
    ...period,
    title: defaultTitle(period, locale),
    scopeMode: recommendMode(sector, latest?.scopeMode).mode,
    boundary: latest?.boundary ?? 'operational',
    boundaryNote: model?.boundaryNote ?? '',
    factorVersion: latestCatalog().version,
    country,
    employeeCount,
  });

  const save = (values: StepOneValues): string => {
    const fresh = !getInventory(id);
    saveAssessment(id, values);
    if (fresh && copying && lastYear) {
      copyInto(id, lastYear);
      notify(t(texts.carriedOver));
    }
    return id;
  };

  const offer = latest && (
    <Panel variant={copying ? 'selected' : 'plain'}>
      <ListRow
        role="checkbox"
        label={t(texts.lastYear)}
        detail={t(lastYear ? texts.lastYearCopies : texts.lastYearMissing, { title: latest.title })}
        selected={copying}
        disabled={!lastYear}
        onPress={() => setCopying(!copying)}
      />
    </Panel>
  );

  return <PeriodStep form={form} sector={sector} lastYear={latest} save={save} above={offer} />;
};
