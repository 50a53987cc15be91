import type { Source } from '@footprint/core/catalog/types';
import { guideFor } from '@footprint/core/guidance/guides/guides';
import { sampleDocuments } from '@footprint/core/guidance/guides/sampleDocuments';
import { guideSheetTexts as texts } from '@footprint/core/i18n/guideSheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SamplePaper } from '@/components/data/SamplePaper';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { IconChip } from '@/components/ui/IconChip';
import { Row } from '@/components/ui/Row';
import { iconForSource } from '@/components/ui/sourceIcons';
import { Txt } from '@/components/ui/Txt';
import { useTranslate } from '@/store/language';
import { fonts } from '@/theme';
import { Sheet } from './Sheet';

type Props = { source: Source; onClose: () => void; children?: ReactNode };

const POINTS = [
  { part: 'include', icon: 'done', tone: 'accent' },
  { part: 'leaveOut', icon: 'wrong', tone: 'danger' },
  { part: 'mistake', icon: 'warning', tone: 'warning' },
] as const;

/** A source's guide. Its children are the ways round a missing paper. */
export const GuideSheet = ({ source, onClose, children }: Props): ReactElement => {
  const t = useTranslate();
  const guide = guideFor(source);
  return (
    <Sheet
      title={t(texts.title)}
      onClose={onClose}
      leading={<IconChip icon={iconForSource(source)} tint={source.scope} />}
      footer={<Button label={t(texts.understood)} onPress={onClose} />}
    >
      <Txt tone="muted">
        <Txt style={styles.printed}>{t(source.name)}:</Txt> {t(guide.what)}
      </Txt>
      <Txt>
        {t(guide.where)
          .split('**')
          .map((run, index) => (
            <Txt key={index} style={index % 2 === 1 && styles.printed}>
              {run}
            </Txt>
          ))}
      </Txt>
      {guide.sample && <SamplePaper document={sampleDocuments[guide.sample]} />}
      {POINTS.map(({ part, icon, tone }) => (
        <Row key={part} top>
          <Icon name={icon} tone={tone} size={22} />
          <Column grow>
            <Txt variant="label" tone={tone}>
              {t(texts[part])}
            </Txt>
            <Txt>{t(guide[part])}</Txt>
          </Column>
        </Row>
      ))}
      {!!children && <Divider />}
      {children}
    </Sheet>
  );
};

const styles = StyleSheet.create({ printed: { fontFamily: fonts.bold } });
