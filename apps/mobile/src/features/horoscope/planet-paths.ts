import type { Planet } from '@ruya/core';
import { circle } from '@/ui';

/** The planets' glyphs, on the 24-point grid. */
export const PLANET_PATHS: Record<Planet, string> = {
  sun: circle(12, 12, 8) + circle(12, 12, 1),
  mercury: `${circle(12, 11, 4.5)}M7.5 2a4.5 4.5 0 0 0 9 0M12 15.5V23M8.5 19.5h7`,
  venus: `${circle(12, 8.5, 5.5)}M12 14v8M8.5 18.5h7`,
  mars: `${circle(10, 14, 6)}M14.3 9.7 20 4M14.5 4H20v5.5`,
  jupiter: 'M5 8c0-5 7-5 7-.5 0 3-3 6-7 8.5h15M16 4v17',
  saturn: 'M9 2v15M5.5 6H13M9 12c3-4 9-2.5 7.5 2-.8 2.4-3 4-2 6.2.5 1 1.8 1 2.7.2',
};
