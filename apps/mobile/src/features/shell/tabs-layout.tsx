import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShortcuts } from '@/device/shortcuts';
import { colors, COLUMN, fonts, Icon, type IconName, radius, space, Text, Touchable } from '@/ui';
import { SHORTCUTS } from './shortcuts';

const TABS: { name: string; label: string; icon: IconName }[] = [
  { name: 'index', label: 'Ana Sayfa', icon: 'moon' },
  { name: 'dreams', label: 'Rüyalar', icon: 'journal' },
  { name: 'readings', label: 'Burç ve Kart', icon: 'cards' },
  { name: 'tests', label: 'Testler', icon: 'crystal' },
  { name: 'profile', label: 'Profil', icon: 'person' },
];

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const current = state.routes[state.index]?.name;
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, label, icon }) => {
          const tone = name === current ? 'goldLight' : 'faint';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={name === current}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.halo, name === current && styles.lit]}>
                <Icon name={icon} tone={tone} size={23} />
              </View>
              <Text tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.15} style={styles.label}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function TabsLayout(): ReactNode {
  useShortcuts(SHORTCUTS);
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.well },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: COLUMN, alignSelf: 'center' },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
  halo: { paddingHorizontal: 14, paddingVertical: 3, borderRadius: radius.round },
  lit: { backgroundColor: colors.goldWash },
  label: { fontFamily: fonts.bold, fontSize: 11.5, lineHeight: 16 },
});
