import type { Inventory } from '@footprint/core/contract/assessments';
import { catalogUpgrade } from '@footprint/core/guidance/catalogUpgrade';
import { stepPeriodTexts as texts } from '@footprint/core/i18n/stepPeriod';
import type { ReactElement } from 'react';
import { Term } from '@/components/sheets/GlossarySheet';
import { CountryField } from '@/components/ui/CountryField';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { NumberField } from '@/components/ui/NumberField';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { useTranslate } from '@/store/language';
import type { PeriodForm } from './usePeriodForm';

type Props = { form: PeriodForm; inventory: Inventory; readOnly: boolean };

/** What an assessment fixed when it was created, for the owner to correct. */
export const DraftDetails = ({ form: { values, errors, change }, inventory, readOnly }: Props): ReactElement => {
  const t = useTranslate();
  const version = inventory.assessment.factorVersion;
  const upgrade = readOnly ? null : catalogUpgrade(inventory);
  const upgrading = values.factorVersion !== version;
  return (
    <>
      <Txt variant="heading" role="heading" aria-level={2}>
        {t(texts.details)}
      </Txt>
      <NumberField
        label={t(texts.employees)}
        inputMode="numeric"
        value={values.employeeCount === null ? null : String(values.employeeCount)}
        error={errors.employeeCount}
        readOnly={readOnly}
        onChange={(count) => change({ employeeCount: count === null ? null : Number(count) })}
      />
      <CountryField
        label={t(texts.country)}
        hint={t(texts.countryHint)}
        value={values.country}
        disabled={readOnly}
        onChange={(country) => change({ country })}
      />
      <Row>
        <Txt variant="caption" tone="muted" grow>
          {t(texts.catalog, { version })}
        </Txt>
        <Term id="factor" iconOnly />
      </Row>
      {upgrade?.unfit.length === 0 && (
        <ListRow
          role="checkbox"
          label={t(texts.newerCatalog, { version: upgrade.version })}
          detail={t(texts.newerCatalogEffect)}
          selected={upgrading}
          onPress={() => change({ factorVersion: upgrading ? version : upgrade.version })}
        />
      )}
      {!!upgrade?.unfit.length && (
        <Notice
          icon="info"
          message={t(texts.newerCatalogLacks, { sources: upgrade.unfit.map(({ name }) => t(name)).join(', ') })}
        />
      )}
    </>
  );
};
