import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, GUTTER, space } from './tokens';

/** A FlashList in the app's column, for a `Screen` with `scroll={false}`. */
export function List<T>(props: FlashListProps<T>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.column}>
      <FlashList
        keyboardShouldPersistTaps="handled"

        // Otherwise a row added at the top would land out of sight.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: GUTTER,
          paddingTop: space.sm,
          paddingBottom: space.xl + insets.bottom,
        }}
        {...props}
      />
    </View>
  );
}

/** A row of chips that scrolls sideways, out to the edges of the screen. */
export function ChipRail({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.rail}
    >
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: COLUMN, alignSelf: 'center' },
  rail: { flexGrow: 0, marginHorizontal: -GUTTER },
  chips: { flexDirection: 'row', gap: space.sm, paddingHorizontal: GUTTER },
});
