import { scopesOf } from '@footprint/core/calculation/footprint';
import { formatTonnes } from '@footprint/core/calculation/format';
import { scopeKg } from '@footprint/core/calculation/totals';
import type { Assessment } from '@footprint/core/contract/assessments';
import { scopeTileTexts } from '@footprint/core/i18n/home';
import { scopeTexts, terms } from '@footprint/core/i18n/terms';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/ui/Column';
import { IconChip } from '@/components/ui/IconChip';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { SCOPE_ICONS } from '@/components/ui/sourceIcons';
import { Txt } from '@/components/ui/Txt';
import { useTranslate } from '@/store/language';
import { radius, space } from '@/theme';

type Props = { assessment: Assessment };

export const ScopeTiles = ({ assessment }: Props): ReactElement => {
  const t = useTranslate();
  const assessed = scopesOf(assessment.scopeMode);
  return (
    <Row wrap style={styles.tiles}>
      {scopesOf('123').map((scope) => (
        <Panel key={scope} accessible gap="sm" style={styles.tile}>
          <IconChip icon={SCOPE_ICONS[scope]} tint={assessed.includes(scope) ? scope : 'neutral'} size={34} />
          <Column>
            <Txt variant="tiny" tone="muted">
              {t(scopeTexts[scope])}
            </Txt>
            <Txt variant="caption">{t(scopeTileTexts[scope])}</Txt>
            {assessed.includes(scope) ? (
              <Txt variant="heading">
                {formatTonnes(scopeKg(assessment, scope))}
                <Txt variant="caption"> {t(terms.tonnes)}</Txt>
              </Txt>
            ) : (
              <Txt variant="tiny" tone="muted" style={styles.absent}>
                {t(terms.notAssessed)}
              </Txt>
            )}
          </Column>
        </Panel>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  // The narrow right side lets three Thai figures share a row on a small phone.
  tile: { flexGrow: 1, minWidth: '30%', padding: space.md, paddingRight: space.xs, borderRadius: radius.lg },
  absent: { marginTop: space.xs },
});
