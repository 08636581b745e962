import { ANIMALS } from './animals';
import { LANDMARKS } from './landmarks';
import { PEOPLE } from './people';
import { THINGS } from './things';
import { VEHICLES } from './vehicles';

export const ELEMENTS = { ...ANIMALS, ...PEOPLE, ...LANDMARKS, ...VEHICLES, ...THINGS };

export type ElementName = keyof typeof ELEMENTS;
export const ELEMENT_NAMES = Object.keys(ELEMENTS) as ElementName[];
