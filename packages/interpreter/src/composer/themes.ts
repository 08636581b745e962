import type { RankedSymbol } from '../finder/ranking';
import type { Theme, Tone } from '../lexicon/symbol';
import { toneOf, type DreamFeeling } from './feeling';

const SECOND_THEME = 0.45;
/** A scene's themes come before its symbol's own, which still count. */
const BEHIND_SCENE = 0.4;
/** Fear or joy goes with many themes, but shame or jealousy says what the dream is about. */
const FROM_FEELING = { broad: 14, pointed: 48 };
const POINTED: DreamFeeling['name'][] = ['shame', 'jealousy', 'guilt', 'loneliness', 'longing'];
/** Enough to outweigh a pleasant symbol, but not a dark one that tells of the trouble itself. */
const FROM_MISHAP = 24;
/** A symbol that feels like the dream says more about it than one that goes against it. */
const IN_TUNE = 1.4;
const OUT_OF_TUNE = 0.4;
/** People are in most dreams, and would make every one of them about family. */
const CAST = { groups: ['family', 'people'], themes: ['belonging', 'care', 'protection'], share: 0.5 };
/** The dream is about its first symbol more than the scores alone say. */
const LEAD = 1.7;

/** Their sentences would ring false in a dream of the opposite tone. */
const UNFIT: Record<Tone, Theme[]> = {
  dark: ['joy', 'peace', 'abundance', 'freedom'],
  bright: [
    'threat',
    'pursuit',
    'confinement',
    'conflict',
    'burden',
    'loss',
    'trust',
    'exposure',
    'control',
    'trial',
  ],
  neutral: [],
};

/** Their sentences speak to someone who was afraid. */
const FEARFUL: Theme[] = ['threat', 'pursuit', 'confinement'];

/** They fit a dream in which something is amiss only if little else does. */
const MILD = { themes: [...UNFIT.dark, 'belonging', 'protection', 'beginning'], share: 0.35 };

/** What the dream is about, the strongest theme first. `felt` holds the themes of the feeling that she names. */
export function themesOf(
  symbols: RankedSymbol[],
  { name, tone, denied }: DreamFeeling,
  felt: readonly Theme[],
  { mishap, goesWrong }: { mishap: Theme | undefined; goesWrong: boolean },
): Theme[] {
  const scores = new Map<Theme, number>();
  const add = (themes: readonly Theme[], weight: number): void =>
    themes.forEach((theme, at) =>
      scores.set(theme, (scores.get(theme) ?? 0) + weight * (at === 0 ? 1 : SECOND_THEME)),
    );
  const mood = mishap ? 'dark' : tone;
  for (const ranked of symbols) {
    const { symbol, scene, score } = ranked;
    const own = toneOf(ranked);
    const tune = own === 'neutral' || mood === 'neutral' ? 1 : own === mood ? IN_TUNE : OUT_OF_TUNE;
    const themes = scene?.themes ?? symbol.themes;
    const isCast = CAST.groups.includes(symbol.group) && CAST.themes.includes(themes[0] ?? '');
    const role = isCast ? CAST.share : ranked === symbols[0] ? LEAD : 1;
    add(themes, score ** 2 * tune * role);
    if (scene?.themes) add(symbol.themes, score ** 2 * tune * role * BEHIND_SCENE);
  }
  add(felt, POINTED.includes(name) ? FROM_FEELING.pointed : FROM_FEELING.broad);
  if (mishap) add([mishap], FROM_MISHAP);
  const isAmiss =
    tone === 'dark' || (tone === 'neutral' && (goesWrong || symbols.some((each) => toneOf(each) === 'dark')));
  const weightOf = ([theme, score]: [Theme, number]): number =>
    isAmiss && MILD.themes.includes(theme) ? score * MILD.share : score;
  const unfit = denied.includes('fear') ? [...UNFIT[tone], ...FEARFUL] : UNFIT[tone];
  return [...scores]
    .filter(([theme]) => !unfit.includes(theme))
    .sort((a, b) => weightOf(b) - weightOf(a))
    .map(([theme]) => theme);
}
