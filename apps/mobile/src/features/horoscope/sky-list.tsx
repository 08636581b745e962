import {
  capitalize,
  formatDay,
  type Horoscope,
  illuminationOf,
  PLANET_NAMES,
  SIGN_LOCATIVES,
} from '@ruya/core';
import type { ReactNode } from 'react';
import { Card, Column, Glyph, Icon, Label, Moon, Row, Section, Text } from '@/ui';
import { PLANET_PATHS } from './planet-paths';
import { moonLabel, weekdayName } from './wording';

function Line({ mark, title, note }: { mark: ReactNode; title: string; note?: string }): ReactNode {
  return (
    <Row>
      {mark}
      <Column grow style={{ gap: 0 }}>
        <Text variant="strong">{title}</Text>
        {note && (
          <Text variant="caption" tone="muted">
            {note}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const houseLabel = ({ house, area }: { house: number; area: string }): string =>
  `${house}. ev · ${capitalize(area)}`;

/** The facts that the text was written from. */
export function SkyList({ horoscope: { sky, period } }: { horoscope: Horoscope }): ReactNode {
  const daily = period === 'daily';
  return (
    <Section title={daily ? 'Bugün gökyüzü' : 'Bu hafta gökyüzü'} icon="compass">
      <Card>
        {sky.events.map(({ date, event }) => (
          <Line
            key={event}
            mark={<Icon name="sparkle" size={26} />}
            title={event}
            note={daily ? undefined : `${formatDay(date)} ${weekdayName(date)}`}
          />
        ))}
        {!daily && <Label>Perşembe günü</Label>}
        <Line
          mark={<Moon angle={sky.moon.angle} size={26} />}
          title={`${moonLabel(sky.moon)} · %${Math.round(illuminationOf(sky.moon.angle) * 100)}`}
          note={houseLabel(sky.moon)}
        />
        {sky.planets.map((place) => (
          <Line
            key={place.planet}
            mark={<Glyph path={PLANET_PATHS[place.planet]} size={26} />}
            title={`${PLANET_NAMES[place.planet]} ${SIGN_LOCATIVES[place.sign]}${place.retrograde ? ', geri harekette' : ''}`}
            note={houseLabel(place)}
          />
        ))}
      </Card>
    </Section>
  );
}
