import type { Random } from '@ruya/core';
import { ELEMENTS } from '../elements';
import { figureArt } from '../figures/figure';
import { POSES } from '../figures/poses';
import { skeletonOf } from '../figures/skeleton';
import { centreOf, footOf } from '../scene/boxes';
import type { Scene, SceneElement } from '../scene/scene';
import { SETTINGS } from '../settings';
import { layer } from '../settings/terrain';
import { fitted, flat, form, placed, type Color } from '../shapes/art';
import { puff } from '../shapes/clouds';
import { points, series, type Point } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { blob, ellipse } from '../shapes/paths';
import type { Layer } from '../styles/style';

const shadow = (foot: Point, width: number): Layer =>
  layer(
    'ground',
    0,
    ...[1, 0.8, 0.55].map((share) =>
      flat(ellipse(foot, width * 0.58 * share, (8 + width * 0.04) * share), INK.black, { alpha: 0.15 }),
    ),
  );

const ripples = (foot: Point, width: number): Layer =>
  layer(
    'cloud',
    0.1,
    ...series(3, (t) =>
      flat(ellipse(foot, width * (0.4 + t * 0.22), 7 + t * 15), INK.white, {
        line: 2.4,
        alpha: 0.7 - t * 0.45,
      }),
    ),
  );

const islet = ([x, y]: Point, width: number): Layer =>
  layer(
    'rock',
    0.4,
    form(
      blob(
        points('-0.66,22 -0.52,-4 0,-12 0.52,-5 0.68,22 0,30').map(([across, down]) => [
          x + across * width,
          y + down,
        ]),
      ),
      INK.slate,
    ),
  );

/** What a thing stands on, where the setting itself offers nothing. */
function footing(scene: Scene, { name, box }: SceneElement, random: Random): Layer[] {
  const { habitat, spans } = ELEMENTS[name];
  const { middle } = SETTINGS[scene.setting];
  const foot = footOf(box);
  const wet = habitat === 'afloat' || habitat === 'swims';
  if (spans && middle !== 'air') return middle === 'water' ? [ripples(foot, box.width)] : [];
  if (habitat === 'sky' || (habitat === 'swims' && middle !== 'water') || (wet && middle === 'deep'))
    return [];
  if (middle === 'air')
    return [
      layer(
        'cloud',
        0.2,
        form(puff([foot[0], foot[1] + box.width * 0.16], box.width * 1.3, random), INK.white),
      ),
    ];
  if (middle === 'water' && habitat === 'far')
    return [ripples([foot[0], foot[1] + 22], box.width * 1.4), islet(foot, box.width)];
  if (wet)
    return [
      ...(middle === 'land'
        ? [layer('ground', 0.2, form(ellipse(foot, box.width * 0.72, 36), INK.blue))]
        : []),
      ripples(foot, box.width),
    ];
  return [shadow(foot, box.width)];
}

/** The symbols behind the near ground, or those on it; each turned towards the dreamer. */
export function elementLayers(scene: Scene, plane: 'beyond' | 'near', random: Random): Layer[] {
  const beyond = SETTINGS[scene.setting].enclosed ? ['far', 'sky'] : ['sky'];
  const isBeyond = ({ name }: SceneElement): boolean => beyond.includes(ELEMENTS[name].habitat);
  return scene.elements
    .filter((element) => isBeyond(element) === (plane === 'beyond'))
    .sort((a, b) => footOf(a.box)[1] - footOf(b.box)[1])
    .flatMap((element) => {
      const { draw, habitat } = ELEMENTS[element.name];
      const flip = centreOf(element.box)[0] > scene.figure.at[0];
      const art = fitted(draw(random, element.color && INK[element.color]), element.box, {
        flip,
        standing: habitat !== 'sky',
      });
      return [...footing(scene, element, random), layer('subject', habitat === 'far' ? 0.5 : 0.1, ...art)];
    });
}

export function dreamerLayers({ figure }: Scene, color: Color, random: Random): Layer[] {
  const { at, scale, gender, sign, winged, devout } = figure;
  const attire = devout ? { covered: gender === 'female' } : { sign };
  const pose = POSES[figure.pose];
  const dreamer = layer(
    'figure',
    0,
    ...placed(figureArt({ gender, pose, winged, color, ...attire }, random), { at, scale }),
  );
  const foot: Point = [
    at[0] + (figure.pose === 'sitting' ? 110 : -30) * scale,
    at[1] + (skeletonOf(pose).floor - 8) * scale,
  ];
  return pose.airborne ? [dreamer] : [shadow(foot, 400 * scale), dreamer];
}
