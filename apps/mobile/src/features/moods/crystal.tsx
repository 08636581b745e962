import type { CrystalLook } from '@ruya/core';
import type { ReactNode } from 'react';
import { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';
import { Canvas, circle, colors, rays, sparkle } from '@/ui';
import { CUTS } from './crystal-cuts';

const HALO = rays(100, 108, 74, [14, 5, 8, 5], 72);
const GLINTS = sparkle(146, 62, 8) + sparkle(52, 74, 5) + sparkle(156, 140, 4) + circle(46, 140, 1.4);

export function Crystal({ look: { shape, color }, size }: { look: CrystalLook; size: number }): ReactNode {
  return (
    <Canvas box={[200, 200]} width={size}>
      {({ id }) => (
        <>
          <Defs>
            <RadialGradient id={`${id}aura`}>
              <Stop offset="0" stopColor={color} stopOpacity={0.6} />
              <Stop offset="1" stopColor={color} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle cx={100} cy={108} r={92} fill={`url(#${id}aura)`} />
          <Path d={HALO} stroke={colors.gold} strokeWidth={0.6} opacity={0.5} />
          {CUTS[shape].map(({ path, light, soft }) => (
            <G key={path}>
              {!soft && <Path d={path} fill={color} />}
              <Path
                d={path}
                fill={light > 0 ? colors.text : colors.night}
                fillOpacity={Math.abs(light)}
                stroke={soft ? 'none' : colors.goldLight}
                strokeWidth={0.8}
                strokeLinejoin="round"
              />
            </G>
          ))}
          <Path d={GLINTS} fill={colors.goldLight} />
        </>
      )}
    </Canvas>
  );
}
