import { signInTexts } from '@footprint/core/i18n/account';
import { commonTexts } from '@footprint/core/i18n/common';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '@/components/shell/Screen';
import { Column } from '@/components/ui/Column';
import { IconChip } from '@/components/ui/IconChip';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { TextLink } from '@/components/ui/TextLink';
import { Txt } from '@/components/ui/Txt';
import { useTranslate } from '@/store/language';
import { space } from '@/theme';
import { LanguageToggle } from './LanguageToggle';

type Props = { title: string; aside: { label: string; onPress: () => void }; children: ReactNode };

/** The frame of every screen before signing in. `aside` is the other way to go, kept in view on a small phone. */
export const WelcomeScreen = ({ title, aside, children }: Props): ReactElement => {
  const t = useTranslate();
  return (
    <Screen>
      <Row wrap spread>
        <IconChip icon="leaf" round />
        <LanguageToggle />
      </Row>
      <Column gap="md" style={styles.centre}>
        <Column>
          <Txt variant="title">{t(commonTexts.appName)}</Txt>
          <Txt tone="muted">{t(signInTexts.tagline)}</Txt>
        </Column>
        <Panel>
          <Row wrap spread style={styles.heading}>
            <Txt variant="heading" role="heading">
              {title}
            </Txt>
            <TextLink {...aside} />
          </Row>
          {children}
        </Panel>
      </Column>
    </Screen>
  );
};

const styles = StyleSheet.create({
  heading: { rowGap: 0 },
  centre: { flexGrow: 1, justifyContent: 'center', paddingBottom: space.lg },
});
