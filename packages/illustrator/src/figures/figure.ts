import type { Gender, Random, Sign } from '@ruya/core';
import { flat, form, moved, placed, type Art, type Color } from '../shapes/art';
import { plus, points, turned } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { blob, ribbon } from '../shapes/paths';
import { cloakAndBoots } from './cloak';
import { gown } from './gown';
import { hairArt, type Hairstyle } from './hair';
import { ear, face, headShape, type Profile } from './head';
import { headscarf, longSleeve } from './headscarf';
import { GIRTH, handShape, limbShape } from './limbs';
import { MOTIFS } from './motifs';
import type { Pose } from './poses';
import { skeletonOf, type Limb } from './skeleton';
import { tunicAndScarf } from './tunic';
import { wing } from './wings';

export interface Figure {
  gender: Gender;
  pose: Pose;
  /** The colour of the clothes. */
  color: Color;
  hair?: Color;
  hairstyle?: Hairstyle;
  /** Adds the sign's motif: worn, held or keeping company. */
  sign?: Sign;
  winged?: boolean;
  /** In a headscarf and long sleeves. */
  covered?: boolean;
  /** 1 for an adult. A child's head is larger. */
  headSize?: number;
}

const BUILDS = {
  female: { girth: 1, neck: 12.5, profile: 'soft', hairstyle: 'long', tailor: gown },
  male: { girth: 1.2, neck: 17.5, profile: 'strong', hairstyle: 'short', tailor: cloakAndBoots },
  unspecified: { girth: 1.08, neck: 14, profile: 'soft', hairstyle: 'bob', tailor: tunicAndScarf },
} satisfies Record<Gender, { profile: Profile; hairstyle: Hairstyle } & Record<string, unknown>>;

const SHOULDERS = '-13,-254 -24,-235 -42,-222 -38,-170 36,-170 36,-202 29,-226 14,-240 10,-256';

/** A whole person, facing +x with the hips at the origin. */
export function figureArt(figure: Figure, random: Random): Art {
  const build = BUILDS[figure.gender];
  const { pose, hair = INK.hair, hairstyle = build.hairstyle } = figure;
  const skeleton = skeletonOf(pose);
  const { onTorso, head, farArm, nearArm, palm } = skeleton;
  const onHead = { at: head, turn: pose.lean[2], scale: figure.headSize ?? 1 };
  const outfit = build.tailor(skeleton, figure.color, random);
  const sleeve = (arm: Limb): Art => (figure.covered ? longSleeve(arm, figure.color) : outfit.sleeve(arm));
  const motif = figure.sign ? MOTIFS[figure.sign] : {};
  const neck = ribbon(
    [onTorso([-2, -228]), onTorso([-1, -258]), plus(head, turned([-3, 12], pose.lean[2]))],
    [build.neck + 4, build.neck, build.neck + 2],
  );
  const wings = [34, 0].flatMap((turn) =>
    figure.winged
      ? placed(wing(INK.white), {
          at: onTorso([-34, -185]),
          turn: pose.lean[1] - 34 + turn,
          scale: 1 - turn / 300,
        })
      : [],
  );
  const body = [
    ...outfit.behind,
    ...wings,
    ...placed(motif.halo?.() ?? [], onHead),

    form(
      [limbShape(farArm, GIRTH.arm, build.girth), handShape(farArm, 'open', build.girth ** 0.7)],
      INK.skin,
    ),
    ...sleeve(farArm),
    form([neck, blob(points(SHOULDERS).map(onTorso)), moved(headShape(build.profile), onHead)], INK.skin),
    ...outfit.clothes,
    ...placed(face(build.profile, hair, figure.gender === 'female'), onHead),
    ...(figure.covered
      ? headscarf(skeleton, onHead, figure.color, random)
      : hairArt(skeleton, onHead, hairstyle, hair, random)),
    ...placed(hairstyle === 'short' ? ear(INK.skin) : [], onHead),
    form(
      [limbShape(nearArm, GIRTH.arm, build.girth), handShape(nearArm, 'resting', build.girth ** 0.7)],
      INK.skin,
    ),
    ...sleeve(nearArm),
  ];
  const twin = motif.twin
    ? placed(
        [
          flat(
            body.filter((part) => part.finish === 'form').map((part) => part.shape),
            INK.starlight,
            { alpha: 0.34 },
          ),
        ],
        { at: [-78, -22] },
      )
    : [];
  return [
    ...twin,
    ...body,
    ...placed(motif.worn?.() ?? [], onHead),
    ...placed(motif.held?.() ?? [], { at: palm }),
  ];
}
