import { commonTexts } from '@footprint/core/i18n/common';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { TextField } from '@/components/ui/TextField';
import { Txt } from '@/components/ui/Txt';
import { useTranslate } from '@/store/language';
import { Sheet } from './Sheet';

/** `keywords` are searched but not shown, such as the name in the other language. */
export type Option<T> = { value: T; label: string; detail?: string; keywords?: string };

type Props<T> = {
  title: string;
  options: readonly Option<T>[];
  value?: T | null;
  onChange: (value: T) => void;
  onClose: () => void;
};

const SEARCH_ABOVE = 16;

export const SelectSheet = <T extends string>({ title, options, value, onChange, onClose }: Props<T>): ReactElement => {
  const t = useTranslate();
  const [query, setQuery] = useState('');
  const searchable = options.length > SEARCH_ABOVE;
  const sought = query.trim().toLowerCase();
  const shown = options.filter(({ label, detail, keywords }) =>
    [label, detail, keywords].join(' ').toLowerCase().includes(sought),
  );
  return (
    <Sheet title={title} tall={searchable} onClose={onClose}>
      {searchable && (
        <TextField
          hideLabel
          icon="search"
          label={t(commonTexts.search)}
          placeholder={t(commonTexts.search)}
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {shown.length === 0 && <Txt tone="muted">{t(commonTexts.noMatch)}</Txt>}
      <View role="radiogroup" aria-label={title}>
        {shown.map((option) => (
          <ListRow
            key={option.value}
            role="radio"
            label={option.label}
            detail={option.detail}
            selected={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
};
