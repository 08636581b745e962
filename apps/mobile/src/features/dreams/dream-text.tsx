import type { Dream } from '@ruya/core';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, colors, space, Text } from '@/ui';
import { passagesOf } from './passages';

/** A longer dream is folded, so that its reading isn't screens away. */
const FOLD = { over: 480, at: 320 };

/** What she wrote, with each symbol lit, and leading to its page. */
export function DreamText({ dream }: { dream: Dream }): ReactNode {
  const [unfolded, setUnfolded] = useState(false);
  const foldAt = dream.text.length > FOLD.over && !unfolded ? dream.text.indexOf(' ', FOLD.at) : -1;
  const folded = foldAt > 0;
  const passages = passagesOf(
    folded ? dream.text.slice(0, foldAt) : dream.text,
    dream.status === 'blocked' ? [] : dream.found,
  );
  return (
    <Card style={folded && styles.folded}>
      <Text variant="reading" selectable>
        {passages.map(({ text, mark: symbol }) =>
          symbol ? (
            <Text
              key={symbol.start}
              variant="reading"
              tone="gold"
              role="link"
              style={styles.symbol}
              onPress={() => router.push(`/symbols/${symbol.id}`)}
            >
              {text}
            </Text>
          ) : (
            text
          ),
        )}
        {folded && ' …'}
      </Text>
      {folded && (
        <Button variant="quiet" icon="down" label="Tamamını göster" onPress={() => setUnfolded(true)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  folded: { gap: 0, paddingBottom: space.xs },
  symbol: {
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
    textDecorationColor: colors.gold,
  },
});
