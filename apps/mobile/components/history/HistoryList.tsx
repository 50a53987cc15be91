import { formatYear } from '@footprint/core/calculation/dateText';
import type { Assessment } from '@footprint/core/contract/assessments';
import { historyTexts } from '@footprint/core/i18n/home';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { contentStyle } from '@/components/shell/FormScroll';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { useLocale, useTranslate } from '@/store/language';
import { space } from '@/theme';
import { AssessmentRow } from './AssessmentRow';
import { filingYear } from './periodName';

type Props = { assessments: readonly Assessment[] };

export const HistoryList = ({ assessments }: Props): ReactElement => {
  const t = useTranslate();
  const locale = useLocale();
  const [chosen, setChosen] = useState<number | 'all'>('all');
  const years = [...new Set(assessments.map(filingYear))];
  // The chosen year's last assessment may have been deleted.
  const year = years.find((candidate) => candidate === chosen) ?? 'all';
  const options = [
    { value: 'all' as const, label: t(historyTexts.allYears) },
    ...years.map((value) => ({ value, label: formatYear(value, locale) })),
  ];
  return (
    <FlashList
      data={assessments.filter((assessment) => year === 'all' || filingYear(assessment) === year)}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <AssessmentRow assessment={item} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <View style={styles.filter}>
          <ChoiceChips label={t(historyTexts.year)} options={options} value={year} onChange={setChosen} />
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({ filter: { marginBottom: space.md } });
