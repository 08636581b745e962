import { createCanvas } from '@napi-rs/canvas';
import { GENDERS, seededRandom, SIGNS } from '@ruya/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { dreamerLayers } from '../dream/actors';
import { ELEMENTS } from '../elements';
import { POSES } from '../figures/poses';
import { skeletonOf } from '../figures/skeleton';
import { fill } from '../paint/brush';
import { SETTINGS } from '../settings';
import { plus } from '../shapes/geometry';
import { boxAround, contains, overlaps } from './boxes';
import { loadPictureContent } from './content';
import { planScene, type DreamBrief } from './plan-scene';
import { CAPTION_AREA, HEIGHT, SAFE_AREA, WIDTH, type Scene } from './scene';

const content = loadPictureContent();
const idsWith = (key) => [...content.symbols].filter(([, picture]) => picture[key]).map(([id]) => id);

const briefs = fc.record({
  symbols: fc.array(
    fc.oneof(
      ...['setting', 'pose', 'time', 'element', 'element', 'emblem'].map((key) =>
        fc.constantFrom(...idsWith(key)),
      ),
    ),
    { maxLength: 12 },
  ),
  tone: fc.constantFrom('bright', 'neutral', 'dark'),
  sign: fc.constantFrom(...SIGNS),
  gender: fc.constantFrom(...GENDERS),
  date: fc.constant('2027-01-06'),
  seed: fc.string(),
  variant: fc.nat(5),
});

const plan = (symbols: string[], more: Partial<DreamBrief> = {}) =>
  planScene(content, {
    symbols,
    tone: 'neutral',
    sign: 'pisces',
    gender: 'female',
    date: '2027-01-06',
    seed: 'a',
    variant: 0,
    ...more,
  });

const boxesOf = (scene: Scene) => [
  scene.constellation,
  ...[...scene.elements, ...scene.emblems].map(({ box }) => box),
];

describe('the layout', () => {
  it('keeps symbols, constellation and caption apart, and clear of a Story’s bars', () => {
    fc.assert(
      fc.property(briefs, (brief) => {
        const scene = planScene(content, brief);
        const boxes = [CAPTION_AREA, ...boxesOf(scene)];
        const { head, palm } = skeletonOf(POSES[scene.figure.pose]);
        for (const part of [head, palm]) {
          expect(contains(SAFE_AREA, boxAround(plus(scene.figure.at, part, scene.figure.scale), 60))).toBe(
            true,
          );
        }
        boxes.forEach((box, index) => {
          expect(contains(SAFE_AREA, box)).toBe(true);
          expect(boxes.slice(0, index).filter((other) => overlaps(box, other))).toEqual([]);
        });
      }),
      { numRuns: 300 },
    );
  });

  it('leaves the figure, as it is really drawn, clear of them all', () => {
    fc.assert(
      fc.property(briefs, (brief) => {
        const scene = planScene(content, brief);
        const context = createCanvas(WIDTH, HEIGHT).getContext('2d');
        const { art } = dreamerLayers(scene, '#000000', seededRandom(brief.seed)).at(-1)!;
        for (const part of art.filter(({ alpha }) => !alpha)) fill(context, part, '#000000');
        for (const { x, y, width, height } of [CAPTION_AREA, ...boxesOf(scene)]) {
          const { data } = context.getImageData(x, y, width, height);
          const covered = data.reduce((sum, value) => sum + value, 0) / 255;
          // A stray hair may cross the corner of a box.
          expect(covered / (width * height)).toBeLessThan(0.005);
        }
      }),
      { numRuns: 60 },
    );
  });

  it('stands things on the ground and floats boats on the water', () => {
    fc.assert(
      fc.property(briefs, (brief) => {
        const { elements, setting, horizon, shore } = planScene(content, brief);
        for (const { name, box } of elements) {
          const [foot, { habitat }, wet] = [
            box.y + box.height,
            ELEMENTS[name],
            SETTINGS[setting].middle === 'water',
          ];
          if (habitat === 'sky') expect(foot).toBeLessThan(horizon);
          if (habitat === 'far' || habitat === 'ground')
            expect(foot).toBeGreaterThan(wet && habitat === 'ground' ? shore : horizon);
          if (wet && habitat === 'afloat') expect(foot > horizon && foot < shore).toBe(true);
        }
      }),
    );
  });

  it('always shows the first symbol that has an emblem to fall back on', () => {
    fc.assert(
      fc.property(briefs, fc.constantFrom(...idsWith('emblem')), (brief, id) => {
        const { element, emblem } = content.symbols.get(id)!;
        const { elements, emblems } = planScene(content, { ...brief, symbols: [id, ...brief.symbols] });
        expect(elements[0]?.name === element || emblems[0]?.icon === emblem).toBe(true);
        expect(elements.length + emblems.length).toBeGreaterThan(0);
      }),
      { numRuns: 200 },
    );
  });
});

describe('planScene', () => {
  it('gives the same plain JSON every time', () => {
    fc.assert(
      fc.property(briefs, (brief) => {
        expect(JSON.parse(JSON.stringify(planScene(content, brief)))).toStrictEqual(
          planScene(content, brief),
        );
      }),
    );
  });

  it('gives three pictures of a dream their own viewpoints, and changes sides between them', () => {
    fc.assert(
      fc.property(briefs, (brief) => {
        const scenes = [0, 1, 2].map((variant) => planScene(content, { ...brief, variant }));
        expect(new Set(scenes.map(({ viewpoint }) => viewpoint)).size).toBe(3);
        expect(new Set(scenes.map(({ figure }) => figure.pose)).size).toBeGreaterThan(1);
        expect(scenes[1]!.mirrored).toBe(!scenes[0]!.mirrored);
        expect(new Set(scenes.map(({ setting }) => setting)).size).toBe(1);
      }),
      { numRuns: 200 },
    );
  });

  it('follows the dream', () => {
    expect(plan(['yilan', 'kacmak', 'orman', 'gece', 'yagmur', 'kirmizi'])).toMatchObject({
      setting: 'forest',
      time: 'night',
      weather: 'rain',
      figure: { pose: 'running', color: 'red' },
      elements: [{ name: 'snake' }],
      caption: { title: 'Ormandaki Yılan', subtitle: 'BALIK · 6 OCAK' },
    });
  });

  it('captions a symbol with a place only where the dream put it there', () => {
    expect(plan(['kedi', 'sokak']).caption.title).toBe('Sokaktaki Kedi');
    expect(plan(['kedi']).caption.title).toBe('Rüyamdaki Kedi');
    expect(plan(['ev', 'oda']).caption.title).toBe('Rüyamdaki Ev');
    expect(plan(['eski-sevgili', 'deniz', 'gece']).caption.title).toBe('Ay Işığında Deniz');
  });

  it('puts a pursuer behind a runner', () => {
    const { figure, elements } = plan(['kopek', 'kacmak', 'orman']);
    expect(elements[0]!.box.x + elements[0]!.box.width).toBeLessThan(figure.at[0]);
  });

  it('prefers a place that is named to one that a symbol suggests', () => {
    expect(plan(['deve']).setting).toBe('desert');
    expect(plan(['deve', 'sokak']).setting).toBe('city');
  });

  it('draws a dream with no known symbol, and keeps nothing of the ids or seed it was given', () => {
    const scene = plan(['constructor', 'gizli-bir-sey'], { seed: 'gizli bir tohum' });
    expect(scene.elements).toEqual([]);
    expect(JSON.stringify(scene)).not.toContain('gizli');
  });

  it('asks a diffusion model for nothing sexual or gory', () => {
    const symbols = [
      'ciplaklik',
      'sevismek',
      'cinsel-organ',
      'ceset',
      'cinayet',
      'taciz',
      'bicak',
      'silah',
      'uzuv-kaybi',
      'kedi',
    ];
    expect(plan(symbols).english.symbols).toEqual(['a cat']);
  });
});

describe('tact and sense', () => {
  const names = (scene: Scene) => scene.elements.map(({ name }) => name);

  it('carries no golden figure to worship', () => {
    const parts = (scene: Scene) =>
      dreamerLayers(scene, '#7452b8', seededRandom('a')).flatMap(({ art }) => art).length;
    const [aries, taurus] = (['aries', 'taurus'] as const).map((sign) => plan(['namaz'], { sign }));
    expect(aries.figure.devout).toBe(true);
    expect(parts(aries)).toBe(parts(taurus));
    expect(taurus.english.motif).not.toContain('bull');
  });

  it('draws a late relative as herself, and a figure in white only where nobody is named', () => {
    expect(names(plan(['olu', 'babaanne']))).toEqual(['grandmother']);
    expect(names(plan(['olu']))).toEqual(['someone']);
  });

  it('puts no wave on the sea floor, and no emblem in a place', () => {
    expect(names(plan(['bogulmak', 'dalga']))).toEqual([]);
    expect(plan(['cay', 'dag']).caption.title).toBe('Rüyamdaki Çay');
  });
});
