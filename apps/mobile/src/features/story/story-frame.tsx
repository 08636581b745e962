import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space, Text, type TextProps } from '@/ui';
import { STORY, StoryBackdrop } from './story-backdrop';

/** A Story's own bars cover about 250 pixels at the top and at the bottom. */
const BAR = 100;
const STAGE = { top: 176, width: 340, height: 440 };

/** Text for a Story: centred, and the same size whatever her phone's setting. */
export function StoryText(props: TextProps): ReactNode {
  return <Text center allowFontScaling={false} {...props} />;
}

/** The branded page. Children that are taller than its stage are scaled down to fit. */
export function StoryFrame({ ref, children }: { ref: Ref<View>; children: ReactNode }): ReactNode {
  const [height, setHeight] = useState(0);
  const fit = { top: STAGE.top + (STAGE.height - height) / 2, scale: Math.min(1, STAGE.height / height) };
  return (
    <View ref={ref} collapsable={false} style={styles.frame}>
      <StoryBackdrop />
      <StoryText variant="quote" tone="gold" style={styles.brand}>
        Rüya Defteri
      </StoryText>
      <View
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
        style={[styles.stage, { top: fit.top, transform: [{ scale: fit.scale }] }]}
      >
        {children}
      </View>
      <StoryText variant="caption" tone="faint" style={styles.disclaimer}>
        {'Eğlence ve sembolik rehberlik içindir;\ngeleceği bildirmez.'}
      </StoryText>
    </View>
  );
}

const across = { position: 'absolute', left: 0, right: 0 } as const;

const styles = StyleSheet.create({
  frame: { ...STORY, overflow: 'hidden', backgroundColor: colors.night },
  brand: { ...across, top: BAR + space.xl },
  stage: { position: 'absolute', left: (STORY.width - STAGE.width) / 2, width: STAGE.width, gap: space.md },
  disclaimer: { ...across, bottom: BAR, fontSize: 12, lineHeight: 16 },
});
