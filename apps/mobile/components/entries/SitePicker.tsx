import { LIMITS } from '@footprint/core/contract/limits';
import { siteKey } from '@footprint/core/guidance/coverage';
import { billTexts, entryTexts, monthTexts } from '@footprint/core/i18n/stepEntry';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Sheet } from '@/components/sheets/Sheet';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { SelectField } from '@/components/ui/SelectField';
import { TextField } from '@/components/ui/TextField';
import { TextLink } from '@/components/ui/TextLink';
import { useTranslate } from '@/store/language';
import { textWidth } from '@/theme';

type Props = {
  /** The card's site names, one a line. */
  known: string;
  value: string | null;
  onChange: (site: string | null) => void;
};

export const SitePicker = memo(({ known, value, onChange }: Props): ReactElement => {
  const t = useTranslate();
  const [naming, setNaming] = useState<string | null>(null);
  const names = new Map([value ?? '', ...known.split('\n')].map((name) => [siteKey(name), name]));
  const options = [...names].filter(([key]) => key).map(([key, label]) => ({ value: key, label }));
  const add = (): void => {
    if (naming?.trim()) onChange(naming.trim());
    setNaming(null);
  };
  return (
    <Row spread wrap>
      {options.length > 0 && (
        <Column style={styles.select}>
          <SelectField
            hideLabel
            label={t(billTexts.site)}
            options={[{ value: '', label: t(entryTexts.noSite) }, ...options]}
            value={siteKey(value)}
            onChange={(key) => onChange(names.get(key) || null)}
          />
        </Column>
      )}
      <TextLink icon="site" label={t(monthTexts.anotherSite)} onPress={() => setNaming('')} />
      {naming !== null && (
        <Sheet
          title={t(monthTexts.anotherSite)}
          onClose={() => setNaming(null)}
          footer={<Button label={t(monthTexts.addSite)} disabled={!naming.trim()} onPress={add} />}
        >
          <TextField
            label={t(monthTexts.siteName)}
            maxLength={LIMITS.labelCharacters}
            value={naming}
            onChangeText={setNaming}
            onSubmitEditing={add}
          />
        </Sheet>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({ select: { flexGrow: 1, flexBasis: textWidth(120) } });
