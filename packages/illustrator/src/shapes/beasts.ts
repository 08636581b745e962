import { mix } from '../paint/color';
import { flat, form, type Art, type Color } from './art';
import { curveThrough, lerp, points, series, toward, type Point } from './geometry';
import { INK } from './inks';
import { circle, ellipse, leaf, limb, ribbon, type Shape } from './paths';

/** Beasts face +x and stand on y = 0. Each piece is a `limb`: "x,y,radius …". */
interface Anatomy {
  farLegs: string[];
  body: string[];
  /** Ears, tufts and whatever else has the coat's colour. */
  extras?: Shape[];
  eye: Point;
}

const darker = (coat: Color): Color => mix(coat, INK.black, 0.35);

function beast({ farLegs, body, extras = [], eye }: Anatomy, coat: Color): Art {
  return [
    form(farLegs.map(limb), darker(coat)),
    form([...body.map(limb), ...extras], coat),
    flat(ellipse(eye, 4, 2.6, 20), INK.black),
  ];
}

/** Wavy locks that root along a line. */
function locks(
  roots: string,
  count: number,
  angle: [number, number],
  length: number,
  girth: number,
): Shape[] {
  const root = curveThrough(points(roots));
  return series(count, (t, index) => {
    const heading = lerp(angle[0], angle[1], t);
    const reach = length * (0.8 + (index % 3) * 0.12);
    return ribbon(
      (s) =>
        toward(
          toward(root(t), heading + s * 22, reach * s),
          heading + 90,
          Math.sin(s * 7 + t * 3) * length * 0.05 * s,
        ),
      [girth * 0.7, girth, girth * 0.7, 0],
      16,
    );
  });
}

export const horse = (coat: Color): Art => [
  form(locks('-150,-246 -156,-236', 8, [-92, -48], 160, 10), darker(coat)),
  ...beast(
    {
      farLegs: [
        '74,-196,30 76,-140,17 76,-96,10.5 74,-56,6.5 74,-26,8.5 82,-9,10',
        '-100,-205,44 -66,-156,28 -76,-116,14 -86,-94,10.5 -70,-54,7 -58,-26,8.5 -47,-9,10',
      ],
      body: [
        '-112,-214,50 -60,-206,48 10,-200,52 66,-208,57 92,-216,47',
        '78,-230,50 114,-290,36 142,-336,25 166,-354,19',
        '166,-353,21 186,-332,23 206,-300,14 216,-283,13',
        '88,-200,30 124,-170,17 164,-152,10.5 162,-116,7 146,-88,8.5 132,-76,9.5',
        '-114,-212,49 -100,-162,33 -124,-120,16 -142,-96,11 -146,-58,7 -148,-28,8.5 -141,-9,10',
      ],
      extras: [leaf([160, -366], 188, 36, 11), leaf([170, -366], 168, 33, 10)],
      eye: [190, -340],
    },
    coat,
  ),
  form(locks('160,-370 126,-346 92,-300 56,-262', 13, [-100, -74], 76, 8), darker(coat)),
];

const CANINE_LEGS = {
  far: [
    '58,-120,20 66,-76,12 70,-34,8 72,-10,8 84,-7,7',
    '-70,-134,28 -48,-92,18 -64,-52,9 -58,-12,7.5 -46,-7,7',
  ],
  near: [
    '46,-130,28 40,-82,14 42,-36,9 42,-11,8.5 55,-7,7.5',
    '-82,-138,33 -76,-96,23 -104,-56,10 -108,-13,8 -95,-7,7.5',
  ],
};

export const dog = (coat: Color): Art => [
  ...beast(
    {
      farLegs: CANINE_LEGS.far,
      body: [
        '-82,-142,31 -36,-142,28 16,-134,39 56,-138,40',
        '58,-150,35 80,-190,26 94,-218,24',
        '96,-224,27 118,-225,19 138,-224,13 152,-225,11',
        '-104,-156,10 -140,-168,12 -166,-196,10 -170,-232,1',
        ...CANINE_LEGS.near,
      ],
      eye: [114, -234],
    },
    coat,
  ),
  form(limb('88,-240,9 78,-220,14 78,-196,8'), darker(coat)),
  flat(circle([159, -230], 6), INK.black),
  flat(limb('58,-196,4 80,-182,4 102,-180,4'), INK.red),
];

export const wolf = (coat: Color): Art =>
  beast(
    {
      farLegs: CANINE_LEGS.far,
      body: [
        '-82,-142,32 -36,-142,31 16,-138,42 52,-142,43',
        '54,-156,42 76,-200,34 88,-232,27',
        '90,-238,26 106,-262,17 120,-286,10 126,-298,7',
        '104,-236,12 128,-262,7 140,-278,3.5',
        '-104,-152,11 -138,-126,19 -156,-84,18 -178,-50,1',
        ...CANINE_LEGS.near,
      ],
      extras: [
        leaf([74, -246], -104, 46, 19),
        ...series(5, (t) => leaf([104 - t * 16, -212 + t * 80], 22, 40, 13)),
        ...series(5, (t) => leaf([62 - t * 44, -222 + t * 50], -70, 36, 12)),
      ],
      eye: [97, -260],
    },
    coat,
  );

export const cat = (coat: Color): Art => [
  ...beast(
    {
      farLegs: ['34,-110,14 40,-56,10 40,-12,9 50,-8,8'],
      body: [
        '-28,-50,50 -6,-96,42 18,-140,34 26,-176,23',
        '20,-120,20 22,-60,12 21,-12,10 31,-8,8',
        '-40,-12,12 0,-9,9',
        '-66,-18,9 -110,-22,8.5 -128,-62,8 -108,-104,7.5 -118,-134,6',
      ],
      extras: [ellipse([34, -196], 35, 30), leaf([17, -204], 196, 50, 25), leaf([50, -204], 166, 50, 25)],
      eye: [26, -198],
    },
    coat,
  ),
  flat([leaf([18, -199], 82, 17, 8), leaf([60, -199], -82, 17, 8)], INK.lime),
  flat(circle([40, -186], 3), INK.pink),
];

export const lion = (coat: Color): Art => [
  ...beast(
    {
      farLegs: [
        '76,-130,28 96,-80,18 110,-36,13 114,-13,13 128,-10,10',
        '-96,-146,36 -66,-98,23 -78,-54,13 -66,-13,12 -52,-10,10',
      ],
      body: [
        '-108,-156,39 -50,-150,37 16,-146,49 66,-152,52',
        '56,-140,36 46,-86,21 44,-38,15 44,-13,14 60,-10,10',
        '-110,-152,41 -108,-102,28 -138,-58,14 -142,-14,12.5 -127,-10,10',
        '-140,-176,7 -186,-150,5 -222,-160,4.5 -226,-204,4',
      ],
      eye: [0, -150],
    },
    coat,
  ),
  form(
    [
      circle([96, -196], 62),
      ...locks('128,-252 76,-252 46,-204 70,-150 120,-150', 20, [-128, 4], 62, 15),
      leaf([-226, -198], 190, 40, 17),
    ],
    mix(coat, INK.bark, 0.55),
  ),
  form(
    [limb('126,-212,33 152,-206,25 174,-200,18'), limb('134,-190,16 168,-180,9'), circle([108, -242], 11)],
    coat,
  ),
  flat([ellipse([150, -220], 5, 2.6, 15), ellipse([187, -208], 6, 5)], INK.black),
];

const HOOFED_LEGS = {
  far: [
    '56,-120,20 88,-96,12 112,-84,8 104,-54,6 94,-38,7',
    '-66,-126,26 -46,-86,16 -58,-54,8 -46,-22,6 -41,-7,7',
  ],
  near: [
    '46,-122,24 46,-80,13 46,-52,8 45,-22,6 48,-7,7.5',
    '-76,-130,31 -72,-90,19 -98,-56,9 -102,-22,6 -99,-7,7.5',
  ],
};

export const ram = (coat: Color): Art => [
  ...beast(
    {
      farLegs: HOOFED_LEGS.far,
      body: [
        '-72,-140,42 -10,-134,46 48,-140,46',
        '54,-154,38 82,-198,26',
        '92,-210,23 116,-196,17 136,-180,11',
        ...HOOFED_LEGS.near,
      ],
      extras: series(14, (t) => circle([-14 + Math.cos(t * 5.9) * 92, -138 + Math.sin(t * 5.9) * 38], 17)),
      eye: [112, -205],
    },
    coat,
  ),
  form(
    ribbon((t) => toward([70, -206], 128 + t * 410, lerp(42, 13, t)), [10, 13, 10, 7, 1], 50),
    mix(coat, INK.brown, 0.6),
  ),
];

export const goat = (coat: Color): Art => [
  form(
    [limb('96,-240,8 84,-282,8 46,-304,6 6,-284,0.5'), limb('104,-240,7 102,-284,7 72,-314,5 34,-310,0.5')],
    mix(coat, INK.brown, 0.6),
  ),
  ...beast(
    {
      farLegs: HOOFED_LEGS.far,
      body: [
        '-74,-138,33 -14,-132,35 46,-138,37',
        '52,-150,30 76,-192,20 92,-224,17',
        '96,-228,18 118,-214,13 136,-200,9',
        ...HOOFED_LEGS.near,
      ],
      extras: [
        leaf([122, -200], -6, 38, 12),
        leaf([86, -230], -84, 38, 12),
        leaf([-100, -154], -140, 36, 12),
      ],
      eye: [108, -226],
    },
    coat,
  ),
];

export const bull = (coat: Color): Art => [
  ...beast(
    {
      farLegs: [
        '66,-120,28 100,-92,16 124,-78,11 116,-48,9 104,-34,10',
        '-84,-126,34 -62,-84,21 -72,-50,11 -62,-22,9 -56,-9,10',
      ],
      body: [
        '-94,-146,47 -30,-138,50 40,-150,66 70,-150,58',
        '76,-164,50 128,-176,33',
        '140,-180,29 160,-152,22 170,-130,17',
        '48,-120,32 46,-76,18 46,-48,12 45,-22,9 48,-9,11',
        '-98,-140,42 -96,-92,25 -122,-54,12 -124,-22,9 -121,-9,11',
        '-134,-172,6 -168,-168,4 -182,-124,3.5 -196,-96,8 -204,-76,0.5',
      ],
      extras: [leaf([126, -190], -104, 40, 15)],
      eye: [158, -172],
    },
    coat,
  ),
  form(
    [
      limb('138,-200,8 166,-214,7 190,-232,4.5 194,-260,0.5'),
      limb('130,-202,8 118,-226,6.5 122,-250,4 138,-268,0.5'),
    ],
    INK.cream,
  ),
];
