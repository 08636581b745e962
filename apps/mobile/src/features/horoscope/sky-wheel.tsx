import { houseOf, type HoroscopeSky, type Sign, SIGNS } from '@ruya/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path } from 'react-native-svg';
import { Canvas, colors, Moon, pointOn, rays, SIGN_PATHS } from '@/ui';
import { PLANET_PATHS } from './planet-paths';

const MIDDLE = 130;
const CENTRE = { cx: MIDDLE, cy: MIDDLE };
const DEGREES = rays(MIDDLE, MIDDLE, 122, [6, 3, 3, 3, 3], 120);
const SPOKES = rays(MIDDLE, MIDDLE, 62, [60], 12);
const HALO = rays(MIDDLE, MIDDLE, 47, [12, 4, 8, 4], 72);
const PEN = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
/** Where the planets of one house stand, by how many they are: a radius, and a shift in houses. */
const SEATS: [radius: number, shift: number][][] = [
  [[78, 0]],
  [
    [80, -0.22],
    [80, 0.22],
  ],
  [
    [85, -0.24],
    [85, 0.24],
    [70, 0],
  ],
  [
    [86, -0.24],
    [86, 0.24],
    [70, -0.24],
    [70, 0.24],
  ],
  [
    [87, -0.32],
    [87, 0],
    [87, 0.32],
    [70, -0.24],
    [70, 0.24],
  ],
  [
    [87, -0.32],
    [87, 0],
    [87, 0.32],
    [70, -0.32],
    [70, 0],
    [70, 0.32],
  ],
];

/** Houses run anticlockwise, as in a birth chart; hers, the first, is at the top. */
const inHouse = (house: number, radius: number): [number, number] =>
  pointOn(MIDDLE, MIDDLE, radius, (1 - house) / 12);

function Mark({
  d,
  at,
  scale,
  stroke,
}: {
  d: string;
  at: [number, number];
  scale: number;
  stroke: string;
}): ReactNode {
  const transform = `translate(${at[0] - 12 * scale} ${at[1] - 12 * scale}) scale(${scale})`;
  return <Path d={d} transform={transform} stroke={stroke} strokeWidth={1.6} {...PEN} />;
}

/** The day's sky as seen from `sign`: the planets in their houses, around the Moon in its phase. */
export function SkyWheel({ sign, sky, size }: { sign: Sign; sky: HoroscopeSky; size: number }): ReactNode {
  const { house: moonHouse, angle } = sky.moon;
  const corner = (shift: number, radius: number): string => inHouse(moonHouse + shift, radius).join(' ');
  const moonSector = `M${corner(-0.5, 62)}L${corner(-0.5, 122)}A122 122 0 0 0 ${corner(0.5, 122)}L${corner(0.5, 62)}A62 62 0 0 1 ${corner(-0.5, 62)}Z`;
  const [x, y] = inHouse(1, 108);
  return (
    <View style={[styles.wheel, { width: size, height: size }]}>
      <Canvas box={[260, 260]}>
        {({ foil, glow }) => (
          <>
            <Circle {...CENTRE} r={122} fill={colors.well} stroke={foil} />
            <Circle {...CENTRE} r={110} fill={glow} />
            <Path d={moonSector} fill={colors.gold} opacity={0.2} />
            <Circle {...CENTRE} r={95} fill="none" stroke={foil} strokeWidth={0.7} />
            <Circle {...CENTRE} r={62} fill="none" stroke={colors.line} />
            <Path d={DEGREES + HALO} stroke={colors.gold} strokeWidth={0.55} opacity={0.6} />
            <Path d={SPOKES} stroke={colors.line} transform={`rotate(15 ${MIDDLE} ${MIDDLE})`} />
            <Circle cx={x} cy={y} r={12} fill={foil} />
            {SIGNS.map((each) => (
              <Mark
                key={each}
                d={SIGN_PATHS[each]}
                at={inHouse(houseOf(each, sign), 108)}
                scale={0.66}
                stroke={each === sign ? colors.onGold : colors.gold}
              />
            ))}
            {sky.planets.map((place) => {
              const company = sky.planets.filter(({ house }) => house === place.house);
              const [radius, shift] = SEATS[company.length - 1]?.[company.indexOf(place)] ?? [78, 0];
              return (
                <Mark
                  key={place.planet}
                  d={PLANET_PATHS[place.planet]}
                  at={inHouse(place.house + shift, radius)}
                  scale={0.62}
                  stroke={colors.text}
                />
              );
            })}
          </>
        )}
      </Canvas>
      <Moon angle={angle} size={size / 3} />
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: { alignItems: 'center', justifyContent: 'center', alignSelf: 'center' },
});
