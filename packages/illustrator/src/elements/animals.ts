import { mix } from '../paint/color';
import { flat, form, moved, type Art, type Color } from '../shapes/art';
import { butterfly, crab, flyingBird, snake, whale } from '../shapes/creatures';
import { koi } from '../shapes/fish';
import { nth, points } from '../shapes/geometry';
import { bull, cow, goat, ram } from '../shapes/herd-beasts';
import { deer, horse } from '../shapes/hoofed-beasts';
import { icon } from '../shapes/icons';
import { INK } from '../shapes/inks';
import { bear, cat, dog, lion, wolf } from '../shapes/pawed-beasts';
import { element, type Element, type Habitat } from './element';

const coated = (
  habitat: Habitat,
  width: number,
  height: number,
  draw: (coat: Color) => Art,
  usual: Color,
): Element => ({
  ...element(habitat, width, height, (_, coat = usual) => draw(coat)),
  coated: true,
});

/** An icon as a solid thing: a darker backing closes the gaps that it is cut with. */
export const cutOut =
  (name: string, facing: 'left' | 'right' = 'right') =>
  (coat: Color): Art => {
    const shape = moved(icon(name, [0, 0], 400), { flip: facing === 'left' });
    return [flat(shape, mix(coat, INK.black, 0.4), { line: 11 }), form(shape, coat)];
  };

const FLOCK = points('0,0 -150,70 130,-90 -90,-110 110,90');

const flock = (coat: Color): Art =>
  FLOCK.map((at, index) =>
    form(flyingBird(at, index ? 92 - index * 9 : 150, (index * 0.37 + 0.8) % 1), coat),
  );

const butterflies = (): Art =>
  FLOCK.flatMap((at, index) =>
    butterfly(
      at,
      index ? 86 - index * 9 : 150,
      ((index * 47) % 70) - 24,
      nth([INK.blue, INK.orange, INK.pink], index % 3),
    ),
  );

const shoal = (): Art =>
  points('0,0 -70,96 -110,-70').flatMap(([x, y], index) =>
    koi(
      (t) => [x - t * (170 - index * 30), y + Math.sin(t * 4 + index) * 18 + t * 30],
      27 - index * 5,
      nth([INK.orange, INK.red, INK.yellow], index),
    ),
  );

export const ANIMALS = {
  horse: coated('ground', 620, 500, horse, INK.brown),
  dog: coated('ground', 290, 220, dog, INK.sand),
  wolf: coated('ground', 300, 290, wolf, INK.slate),
  cat: coated('ground', 160, 195, cat, INK.orange),
  lion: coated('ground', 500, 330, lion, INK.sand),
  ram: coated('ground', 260, 250, ram, INK.white),
  goat: coated('ground', 230, 280, goat, INK.cream),
  bull: coated('ground', 540, 380, bull, INK.bark),
  snake: coated('ground', 290, 360, snake, INK.green),
  crab: coated('ground', 150, 140, crab, INK.coral),
  deer: coated('ground', 330, 480, deer, INK.brown),
  camel: coated('ground', 540, 540, cutOut('camel'), INK.sand),
  elephant: coated('ground', 640, 560, cutOut('elephant'), INK.stone),
  cow: coated('ground', 500, 370, cow, INK.cream),
  sheep: coated('ground', 250, 200, cutOut('sheep'), INK.white),
  bear: coated('ground', 480, 310, bear, INK.brown),
  fox: coated('ground', 170, 220, cutOut('fox'), INK.orange),
  rabbit: coated('ground', 150, 160, cutOut('rabbit'), INK.white),
  squirrel: coated('ground', 140, 140, cutOut('squirrel'), INK.tile),
  mouse: coated('ground', 120, 140, cutOut('rat'), INK.stone),

  frog: coated('ground', 140, 130, cutOut('frog'), INK.green),
  rooster: coated('ground', 180, 200, cutOut('rooster'), INK.tile),
  stork: coated('ground', 220, 320, cutOut('heron'), INK.white),
  swan: coated('afloat', 200, 170, cutOut('swan'), INK.white),
  dolphin: coated('swims', 290, 280, cutOut('dolphin'), INK.blue),
  whale: coated('swims', 680, 340, whale, INK.blue),
  fish: element('swims', 330, 250, shoal),
  birds: coated('sky', 400, 320, flock, INK.white),
  eagle: coated('sky', 280, 280, (coat) => [form(flyingBird([0, 0], 300, 0), coat)], INK.brown),
  butterflies: element('sky', 340, 280, butterflies),
} satisfies Record<string, Element>;
