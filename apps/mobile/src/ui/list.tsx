import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, GUTTER, space } from './tokens';

/** In a browser FlashList 2.0 measures a row after its removal, and throws. So a list that shrinks starts anew. */
function useListKey(length: number): number {
  const [seen, setSeen] = useState({ length, key: 0 });
  if (length === seen.length) return seen.key;
  const key = seen.key + (length < seen.length && Platform.OS === 'web' ? 1 : 0);
  setSeen({ length, key });
  return key;
}

/** A FlashList in the app's column, for a `Screen` with `scroll={false}`. */
export function List<T>(props: FlashListProps<T>): ReactNode {
  const insets = useSafeAreaInsets();
  const key = useListKey(props.data?.length ?? 0);
  return (
    <View style={styles.column}>
      <FlashList
        key={key}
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
  // A mouse can't swipe, so a wide browser keeps the bar.
  const isWide = useWindowDimensions().width > COLUMN;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={isWide}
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
