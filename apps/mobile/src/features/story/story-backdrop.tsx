import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { arch, Canvas, colors, crescent, rays, sparkle, starField, Wash } from '@/ui';

/** The Story in points. Each is 2.5 pixels of the picture. */
export const STORY = { width: 432, height: 768 };

const BOX: [number, number] = [STORY.width, STORY.height];
const MIDDLE = STORY.width / 2;
const FAR_STARS = starField('story-far', 170, 0.6, BOX);
const NEAR_STARS = starField('story-near', 30, 1.1, BOX);
const SPARKLES =
  sparkle(52, 70, 11) + sparkle(96, 34, 5) + sparkle(378, 84, 8) + sparkle(344, 40, 5) + sparkle(24, 128, 4);
const FAR_HILLS = 'M-2 706q70-34 150-6t150 0 136-4V770H-2Z';
const NEAR_HILLS = 'M-2 738q90-26 190-4t246-10V770H-2Z';

/** A gilded arch under the night sky, with a crescent at its point. */
export function StoryBackdrop(): ReactNode {
  return (
    <>
      <Wash from={colors.raised} to={colors.night} />
      <Canvas box={BOX}>
        {({ foil, glow }) => (
          <>
            <Ellipse cx={MIDDLE} cy={60} rx={300} ry={200} fill={glow} />
            <Path d={FAR_STARS} fill={colors.muted} opacity={0.6} />
            <Path d={NEAR_STARS + SPARKLES} fill={colors.goldLight} opacity={0.8} />
            <Path d={rays(MIDDLE, 40, 24, [22, 8, 14, 8], 56)} stroke={colors.gold} strokeWidth={0.5} />
            <Path d={arch(16, 44, 400, 724)} fill={colors.well} stroke={foil} strokeWidth={1.4} />
            <Path d={arch(23, 55, 386, 713)} fill="none" stroke={colors.line} />
            <G opacity={0.7}>
              <Ellipse cx={MIDDLE} cy={330} rx={195} ry={240} fill={glow} />
            </G>
            <Circle cx={MIDDLE} cy={40} r={20} fill={colors.well} stroke={foil} />
            <Path d={crescent(MIDDLE, 40, 12)} fill={foil} />
            <Path d={FAR_HILLS} fill={colors.dusk} stroke={colors.line} />
            <Path d={NEAR_HILLS} fill={colors.night} stroke={colors.line} />
          </>
        )}
      </Canvas>
    </>
  );
}
