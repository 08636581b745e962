import { upperCase } from '@ruya/core';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { colors, typography } from './tokens';

export type Tone = 'text' | 'muted' | 'faint' | 'gold' | 'goldLight' | 'onGold' | 'danger';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  center?: boolean;
}

const variants = StyleSheet.create(typography);
const HEADING_LEVELS: Partial<Record<keyof typeof typography, number>> = { display: 1, title: 1, heading: 2 };

/** `display`, `title` and `heading` are headings to a screen reader. */
export function Text({ variant = 'body', tone = 'text', center, style, ...props }: TextProps): ReactNode {
  const level = HEADING_LEVELS[variant];
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={level === 1 ? 1.5 : 2}
      style={[variants[variant], { color: colors[tone] }, center && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}

/** Small spaced capitals. `textTransform` would turn "i" into "I" on some phones. */
export function Label({ children, ...props }: TextProps & { children: string }): ReactNode {
  return (
    <Text variant="label" tone="gold" {...props}>
      {upperCase(children)}
    </Text>
  );
}
