import type { Sign } from '@ruya/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ICON_PATHS } from './icon-paths';
import { SIGN_PATHS } from './sign-paths';
import type { Tone } from './text';
import { colors } from './tokens';

export type IconName = keyof typeof ICON_PATHS;

interface GlyphProps {
  size?: number;
  tone?: Tone;
  filled?: boolean;
}

/** Any line drawing on the 24-point grid. The line stays fine as the drawing grows. */
export function Glyph({ path, size = 22, tone = 'gold', filled }: GlyphProps & { path: string }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={path}
          fill={filled ? colors[tone] : 'none'}
          stroke={colors[tone]}
          strokeWidth={1.5 * Math.sqrt(24 / size)}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

export function Icon({ name, ...props }: GlyphProps & { name: IconName }): ReactNode {
  return <Glyph path={ICON_PATHS[name]} {...props} />;
}

export function SignGlyph({ sign, ...props }: GlyphProps & { sign: Sign }): ReactNode {
  return <Glyph path={SIGN_PATHS[sign]} {...props} />;
}
