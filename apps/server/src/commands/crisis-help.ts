import { CRISIS_HELP } from '@ruya/core';

export const HELP = [
  CRISIS_HELP.message,
  ...CRISIS_HELP.lines.map(({ number, label }) => `${label}: ${number}`),
].join('\n');
