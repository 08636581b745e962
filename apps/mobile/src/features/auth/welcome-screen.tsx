import { DISCLAIMER } from '@ruya/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ArchScene, Button, Column, Rise, Screen, Text } from '@/ui';

/** What the words and the button need; the picture takes the rest. */
const WORDS_HEIGHT = 370;

export function WelcomeScreen(): ReactNode {
  const { width, height } = useWindowDimensions();
  const artWidth = Math.max(130, Math.min(width - 80, (height - WORDS_HEIGHT) * 0.76, 330));
  return (
    <Screen>
      <Rise style={styles.middle}>
        <Column center gap="sm">
          <ArchScene width={artWidth} />
          <Text variant="display" tone="goldLight" center>
            Rüya Defteri
          </Text>
          <Text variant="quote" tone="muted" center>
            Gece ne fısıldadıysa sabah burada çözülsün.
          </Text>
        </Column>
      </Rise>
      <Column>
        <Button label="Başla" onPress={() => router.push('/sign-in')} />
        <Text variant="caption" tone="faint" center>
          {DISCLAIMER}
        </Text>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ middle: { flexGrow: 1, justifyContent: 'center' } });
