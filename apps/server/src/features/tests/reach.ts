import { added, type Points } from './scoring';

/** How many scores the search for one outcome may work out. The question is NP-hard, so it needs a bound. */
const EFFORT = 1_000_000;

export type Reach = 'reachable' | 'unreachable' | 'not found';

/** Whether some answers make `outcome` win. 'not found': the search gave up with no such answers. */
export function reachOf(points: Points, outcome: number): Reach {
  // What each option adds to the outcome's lead over each rival.
  const gains = points.map((options) =>
    options.map((given) =>
      given.map((rival) => (given[outcome] ?? 0) - rival).filter((_, at) => at !== outcome),
    ),
  );
  const bestGains = gains.map((options) =>
    options.reduce((best, gain) => best.map((value, at) => Math.max(value, gain[at] ?? 0))),
  );
  // What each option gives up, against each rival, of the best that its question offers.
  const losses = gains.map((options, question) =>
    options.map((gain) => gain.map((value, at) => value - (bestGains[question]?.[at] ?? 0))),
  );
  const deadEnds = new Set<string>();
  let effort = EFFORT;

  /** `room` is the lead over each rival if all the remaining questions were answered at their best against it. */
  function canWin(question: number, room: number[]): boolean {
    const options = losses[question];
    if (!options) return true;
    const state = `${question}:${room.join()}`;
    if (effort < 0 || deadEnds.has(state)) return false;
    effort -= options.length * room.length;
    const wins = options
      .map((loss) => added(room, loss))
      .filter(isAhead)
      .map((next) => ({ next, strain: strainOf(next) }))
      .sort((a, b) => a.strain - b.strain)
      .some(({ next }) => canWin(question + 1, next));
    if (!wins) deadEnds.add(state);
    return wins;
  }

  // A rival that is listed earlier takes a tie, so it must be beaten by a point.
  const room = bestGains.reduce(added).map((lead, rival) => (rival < outcome ? lead - 1 : lead));
  if (isAhead(room) && canWin(0, room)) return 'reachable';
  return effort < 0 ? 'not found' : 'unreachable';
}

const isAhead = (room: number[]): boolean => room.every((lead) => lead >= 0);

/** Rises as the room against any rival runs out, so the search tries the safest option first. */
const strainOf = (room: number[]): number => room.reduce((sum, lead) => sum + 1 / (lead + 1), 0);
