import { LIMITS } from '@footprint/core/contract/limits';
import { bahtPrice } from '@footprint/core/guidance/calculators/bills';
import { hasContent, takesOwnFactor } from '@footprint/core/guidance/cardEntries';
import { bySite, siteKey } from '@footprint/core/guidance/coverage';
import { billTexts, entryTexts, ownFactorTexts } from '@footprint/core/i18n/stepEntry';
import { terms } from '@footprint/core/i18n/terms';
import { useState, type ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { NumberField } from '@/components/ui/NumberField';
import { Row } from '@/components/ui/Row';
import { SelectField } from '@/components/ui/SelectField';
import { TextField } from '@/components/ui/TextField';
import { TextLink } from '@/components/ui/TextLink';
import { getInventory } from '@/store/inventory';
import { useTranslate } from '@/store/language';
import type { CardView } from './cardView';
import { OwnFactorSheet } from './OwnFactorSheet';
import type { EntryForm } from './useEntryForm';

type Props = { view: CardView; form: EntryForm };

const MOST_CHIPS = 8;

/** What any entry may have besides its quantity and dates. */
export const DetailFields = ({ view: { at, card, entries, frame }, form: { draft, change } }: Props): ReactElement => {
  const t = useTranslate();
  const { source, category } = card;
  const { calculator, site, ownFactor } = draft;
  const [choosingFactor, setChoosingFactor] = useState(false);
  const [knownSites] = useState(() =>
    bySite(getInventory(at.assessmentId)?.entries ?? []).flatMap((each) => each.site ?? []),
  );

  if (calculator.findsDates) {
    const sites = bySite(entries.filter(hasContent)).map((each) => ({
      value: each.site ?? '',
      label: each.site ?? t(entryTexts.noSite),
    }));
    return (
      <>
        {sites.length > 1 && (
          <SelectField
            label={t(billTexts.site)}
            options={sites}
            value={site}
            onChange={(chosen) => change({ site: chosen })}
          />
        )}
      </>
    );
  }
  const offered = knownSites
    .filter((name) => name !== site && siteKey(name).includes(siteKey(site)))
    .slice(0, MOST_CHIPS);
  return (
    <>
      <TextField
        label={t(billTexts.siteOptional)}
        maxLength={LIMITS.labelCharacters}
        value={site}
        onChangeText={(typed) => change({ site: typed })}
      />
      {offered.length > 0 && (
        <Row wrap>
          {offered.map((name) => (
            <Chip key={name} icon="site" label={name} onPress={() => change({ site: name })} />
          ))}
        </Row>
      )}
      {calculator !== bahtPrice && !calculator.estimated && bahtPrice.fits(source, category) && (
        <NumberField
          label={t(billTexts.paid)}
          hint={t(billTexts.paidHint)}
          value={draft.paidThb}
          onChange={(paidThb, state) => change({ paidThb }, 'paidThb', state)}
        />
      )}
      <TextField
        label={t(entryTexts.note)}
        maxLength={LIMITS.noteCharacters}
        value={draft.note}
        onChangeText={(note) => change({ note })}
      />
      {takesOwnFactor(source) && (
        <TextLink
          icon="edit"
          label={ownFactor ? t(terms.ownFactor, ownFactor) : t(ownFactorTexts.title)}
          onPress={() => setChoosingFactor(true)}
        />
      )}
      {choosingFactor && (
        <OwnFactorSheet
          source={source}
          frame={frame}
          appliesTo={t(ownFactorTexts.forEntry)}
          value={ownFactor}
          onSave={(chosen) => {
            change({ ownFactor: chosen });
            setChoosingFactor(false);
          }}
          onClose={() => setChoosingFactor(false)}
        />
      )}
    </>
  );
};
