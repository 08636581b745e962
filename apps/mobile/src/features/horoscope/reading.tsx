import { formatDay, type Horoscope, HOROSCOPE_TOPICS, moonOn } from '@ruya/core';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Card, Column, Disclaimer, Label, Moon, Notice, Ornament, Row, Section, Text, useToday } from '@/ui';
import { isOutdated } from './queries';
import { SkyList } from './sky-list';
import { SkyWheel } from './sky-wheel';
import { periodLabel, weekdayName } from './wording';

const TOPIC_ICONS = [
  ['love', 'heart'],
  ['work', 'quill'],
  ['wellbeing', 'sun'],
] as const;

const OUTDATED_TITLES = { daily: 'Bugünün yorumu henüz gelmedi', weekly: 'Bu haftanın yorumu henüz gelmedi' };

function TurningDays({ days }: { days: Horoscope['parts']['turningDays'] }): ReactNode {
  return (
    <Section title="Haftanın dönüm günleri" icon="calendar">
      {days.map(({ date, event, note }) => (
        <Card key={date}>
          <Row>
            <Moon angle={moonOn(date).angle} size={40} />
            <Column gap="xs" grow>
              <Label>{`${formatDay(date)} · ${weekdayName(date)}`}</Label>
              <Text variant="subheading">{event}</Text>
            </Column>
          </Row>
          <Text>{note}</Text>
        </Card>
      ))}
    </Section>
  );
}

export function Reading({ horoscope }: { horoscope: Horoscope }): ReactNode {
  const { parts, period, sign, sky, writer } = horoscope;
  const { height } = useWindowDimensions();
  const outdated = isOutdated(horoscope, useToday());
  return (
    <>
      {outdated && (
        <Notice
          icon="calendar"
          title={OUTDATED_TITLES[period]}
          message={`Aşağıdaki yorumun tarihi: ${periodLabel(horoscope)}.`}
        />
      )}
      <SkyWheel sign={sign} sky={sky} size={Math.min(280, height / 3)} />
      <Column gap="xs" center>
        <Label center>{periodLabel(horoscope)}</Label>
        <Text variant="title" center>
          {parts.title}
        </Text>
      </Column>
      <Text variant="reading">{parts.general}</Text>
      {TOPIC_ICONS.map(([topic, icon]) => (
        <Section key={topic} title={HOROSCOPE_TOPICS[topic]} icon={icon}>
          <Text variant="reading">{parts[topic]}</Text>
        </Section>
      ))}
      {parts.turningDays.length > 0 && <TurningDays days={parts.turningDays} />}
      <Ornament />
      <SkyList horoscope={horoscope} />
      <Disclaimer
        writer={writer}
        subject={{ kind: 'horoscope', sign, period, periodStart: horoscope.periodStart }}
      />
    </>
  );
}
