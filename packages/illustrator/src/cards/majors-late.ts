// From Justice to the World.
import { ELEMENTS } from '../elements';
import { blossoms, circlet, mane } from '../figures/headdresses';
import { POSES } from '../figures/poses';
import { gold, light, moved } from '../shapes/art';
import { tower } from '../shapes/buildings';
import { butterfly, crab, flyingBird } from '../shapes/creatures';
import { goat } from '../shapes/herd-beasts';
import { INK } from '../shapes/inks';
import { limb, sparkle, svg } from '../shapes/paths';
import { dog, wolf } from '../shapes/pawed-beasts';
import { blossom } from '../shapes/plants';
import { cup, sword } from './emblems';
import { person, rider } from './person';
import { chain, crown, emblem, horn, pillar, stream } from './props';
import {
  cloud,
  crags,
  halo,
  hill,
  hills,
  moon,
  mountains,
  rain,
  sea,
  stars,
  sun,
  tiles,
  vine,
} from './scenery';
import { mirrored, put, stand, VIOLET, type Composition } from './stage';

const justice: Composition = (random) => [
  halo([-10, 340], 116),
  tiles(790),
  mirrored(pillar(214, 640, 850, VIOLET.royal)),
  person(
    {
      gender: 'female',
      hairstyle: 'bun',
      at: [-20, 560],
      scale: 0.68,
      pose: { lean: [1, -3, 0], farArm: [50, 116, 100], nearArm: [-34, -110, -120] },
      wears: crown(),
      holds: emblem('scales', [0, 84], 180),
      carries: put(sword(), [0, -150]),
    },
    random,
  ),
];

const hangedMan: Composition = (random) => [
  halo([0, 726], 70, 60),
  hill(866),
  mirrored(vine('206,880 220,560 170,260', 10, 50)),
  [gold(limb('-230,236,11 -80,226,10 80,234,9 230,224,7')), gold(limb('0,230,3 0,290,3'))],
  put(
    person(
      {
        gender: 'male',
        color: INK.yellow,
        at: [0, 0],
        scale: 0.62,
        pose: {
          lean: [0, 0, 0],
          frontLeg: [52, -72, -10],
          backLeg: [1, 1, 14],
          farArm: [40, -30, -30],
          nearArm: [-40, 20, 30],
          breeze: [-100, -250],
          airborne: true,
        },
      },
      random,
    ),
    [0, 536],
    1,
    { turn: 180 },
  ),
];

const death: Composition = (random) => [
  halo([56, 340], 112),
  sun([130, 764], 44),
  hills(816),
  butterfly([56, 340], 150, 14, INK.yellow),
  butterfly([186, 520], 40, 24, INK.white),
  butterfly([-120, 300], 34, -20, INK.white),
  person(
    {
      gender: 'female',
      at: [-84, 650],
      scale: 0.48,
      color: INK.white,
      pose: { ...POSES.reaching, farArm: [104, 126, 120] },
    },
    random,
  ),
  vine('206,890 216,810 200,740', 4, 40),
  blossom([198, 724], 30, INK.white),
];

const temperance: Composition = (random) => [
  halo([30, 330], 90),
  mountains(780),
  sea(770),
  person(
    {
      gender: 'female',
      hairstyle: 'bun',
      at: [24, 590],
      scale: 0.6,
      winged: true,
      color: INK.white,
      pose: { lean: [2, 0, 10], farArm: [76, 130, 110], nearArm: [24, 74, 86] },
      wears: circlet(),
      holds: [...stream('56,0,5 44,80,7 -10,170,4 -60,220,4'), ...put(cup(), [14, -14], 0.5, { turn: 112 })],
      carries: put(cup(), [6, -14], 0.5),
    },
    random,
  ),
  stand(ELEMENTS.tulips.draw(random), [196, 892], 130),
];

const devil: Composition = (random) => [
  halo([0, 440], 150, 30),
  moon([0, 190], 34),
  chain([0, 440], 214, 208, 15),
  chain([0, 440], 214, 26, 15),
  stand(ELEMENTS.fire.draw(random), [-186, 880], 170),
  stand(ELEMENTS.fire.draw(random), [186, 880], 170, true),
  crags('-170,890 -120,740 -96,636 90,630 126,750 176,890'),
  stand(goat(INK.yellow), [0, 636], 330),
  emblem('own:key', [0, 764], 110),
];

const fallingTower: Composition = (random) => [
  halo([0, 380], 150, 110),
  cloud([-170, 420], 220, random),
  cloud([190, 540], 200, random),
  sea(810),
  crags('-200,890 -130,800 -70,780 80,780 140,820 200,890'),
  stand(tower(INK.cream), [0, 790], 520),
  [light(svg('M150 190L78 262L112 268L30 346L150 256L118 248L184 206Z'), INK.starlight)],
  [gold([flyingBird([-150, 540], 96, 1), flyingBird([160, 650], 70, 0.4), flyingBird([-176, 670], 56, 0.2)])],
  rain('-110,240 130,380 -200,450 200,330'),
];

const star: Composition = (random) => [
  halo([30, 270], 64, 110),
  [light([sparkle([30, 270], 116), moved(sparkle([0, 0], 62), { at: [30, 270], turn: 45 })], INK.lamp)],
  stars('-130,270 -80,190 160,330 200,430 -190,380 130,200 150,520', 19),
  sea(730),
  crags('-258,800 -100,824 10,846 60,890'),
  person(
    {
      gender: 'female',
      at: [-74, 600],
      scale: 0.58,
      color: INK.white,
      pose: { ...POSES.standing, lean: [3, 2, 12], farArm: [40, 84, 84] },
      wears: circlet(),
      holds: [
        ...stream('66,16,6 100,110,7 110,260,4 112,420,7'),
        ...put(cup(), [20, 0], 0.56, { turn: 116 }),
      ],
    },
    random,
  ),
];

const moonlight: Composition = () => [
  halo([0, 320], 120),
  moon([0, 320], 104),
  rain('-70,500 0,530 70,500 -36,570 36,570'),
  mirrored(stand(tower(INK.sand), [200, 690], 230)),
  hills(730),
  sea(780),
  stand(wolf(INK.yellow), [-110, 756], 160),
  stand(dog(INK.cream), [116, 756], 150, true),
  stand(crab(INK.yellow), [0, 872], 90),
];

const sunlight: Composition = (random) => [
  halo([0, 290], 84, 200),
  sun([0, 290], 84),
  hills(820),
  mirrored([...vine('214,890 220,780 210,690', 4), ...emblem('sunflower', [208, 664], 84)]),
  rider(
    {
      gender: 'unspecified',
      at: [4, 866],
      scale: 0.86,
      headSize: 1.15,
      color: INK.orange,
      wears: blossoms(),
      pose: { farArm: [110, 140, 140] },
    },
    INK.white,
    0,
    random,
  ),
];

const judgement: Composition = (random) => [
  halo([0, 360], 150, 200),
  mountains(850),
  person(
    {
      gender: 'female',
      at: [-46, 470],
      scale: 0.44,
      winged: true,
      color: INK.white,
      pose: { ...POSES.flying, lean: [40, 22, 16], farArm: [60, 130, 120] },
      wears: put(horn(), [44, 26], 1.4, { turn: 8 }),
    },
    random,
  ),
  cloud([-190, 640], 220, random),
  hill(872),
  person({ gender: 'female', at: [-60, 764], scale: 0.26, pose: POSES.reaching }, random),
  person({ gender: 'male', at: [120, 760], scale: 0.27, flip: true, pose: POSES.reaching }, random),
];

const world: Composition = (random) => [
  halo([0, 490], 170, 160),
  mirrored(vine('0,812 140,740 204,500 140,260 10,184', 17, 62)),
  blossom([0, 812], 30, INK.white),
  person(
    { gender: 'female', at: [26, 510], scale: 0.52, color: INK.white, pose: POSES.dancing, wears: mane() },
    random,
  ),
  stars('-204,826', 26),
  stars('204,826', 26),
];

export const LATE_MAJORS = [
  justice,
  hangedMan,
  death,
  temperance,
  devil,
  fallingTower,
  star,
  moonlight,
  sunlight,
  judgement,
  world,
];
