import type { HoroscopeParts } from '@ruya/core';

export type Topic = 'general' | 'love' | 'work' | 'wellbeing';

/** `body` is the reading, which a language model may write instead. The sentences around it state the sky. */
export interface Passage {
  before: string[];
  body: string;
  after: string[];
}

export type Draft = Pick<HoroscopeParts, 'title' | 'turningDays'> & Record<Topic, Passage>;

export function partsOf(draft: Draft, bodies?: Record<Topic, string>): HoroscopeParts {
  const text = (topic: Topic): string => {
    const { before, body, after } = draft[topic];
    return [...before, bodies?.[topic] ?? body, ...after].join(' ');
  };
  return {
    ...draft,
    general: text('general'),
    love: text('love'),
    work: text('work'),
    wellbeing: text('wellbeing'),
  };
}
