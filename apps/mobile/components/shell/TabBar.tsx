import { tabTexts } from '@footprint/core/i18n/account';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { useTranslate } from '@/store/language';
import { colors, column, fonts, space } from '@/theme';

const TABS = { index: 'home', history: 'history', team: 'team', settings: 'settings' } as const;

/** The stock bar has a fixed height, which clips Thai labels and large text. */
export const TabBar = ({ state, navigation, insets }: BottomTabBarProps): ReactElement => {
  const t = useTranslate();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {Object.entries(TABS).map(([route, tab]) => {
          const selected = state.routes[state.index]?.name === route;
          const tone = selected ? 'accent' : 'muted';
          return (
            <Tappable
              key={route}
              role="tab"
              aria-selected={selected}
              style={styles.tab}
              onPress={() => navigation.navigate(route)}
            >
              <Icon name={tab} size={24} tone={tone} />
              <Txt variant="tiny" tone={tone} align="center" style={selected && styles.selected}>
                {t(tabTexts[tab])}
              </Txt>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.bar },
  tabs: { ...column, flexDirection: 'row', paddingHorizontal: space.xs },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingTop: space.md, paddingBottom: space.sm },
  selected: { fontFamily: fonts.semibold },
});
