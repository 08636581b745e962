import type { Gender, ImageStyle } from '@ruya/core';
import type { Scene } from '@ruya/illustrator';

const STYLES: Record<ImageStyle, string> = {
  realistic: 'A realistic cinematic photograph with natural light and soft haze',
  mystical: 'A mystical painting in deep violet and gold leaf, with nebulae and a soft glow',
  watercolor: 'A loose watercolor painting with bleeding pigment on textured white paper',
  soft_pastel: 'A soft pastel chalk drawing in gentle pink, lilac and mint',
  dark_fantasy: 'A dark fantasy painting with teal fog and dramatic shadows',
};

const FIGURES: Record<Gender, string> = {
  female: 'an adult woman in a long flowing gown',
  male: 'an adult man in a long tunic and trousers',
  unspecified: 'an androgynous adult figure in a long hooded cloak',
};

const TIMES: Record<Scene['time'], string> = {
  dawn: 'at dawn',
  day: 'in daylight',
  dusk: 'at dusk',
  night: 'at night',
};

const WEATHERS: Record<Scene['weather'], string> = {
  clear: 'calm',
  cloudy: 'overcast',
  rain: 'rainy',
  storm: 'stormy',
  snow: 'snowy',
  fog: 'misty',
};

/** Models that run without guidance ignore this, so the prompt itself asks for a clothed adult. */
export const NEGATIVE_PROMPT = 'nudity, sexual content, blood, gore, wounds, text, letters, watermark';

export function promptOf({ english, figure, time, weather }: Scene, style: ImageStyle): string {
  const { setting, pose, motif, symbols } = english;
  const scarf = figure.devout && figure.gender === 'female' ? ' and in a headscarf' : '';
  return [
    `${STYLES[style]}: ${FIGURES[figure.gender]}, fully clothed${scarf}, ${pose}, ${setting}, ${TIMES[time]}, with ${motif}.`,
    ...(symbols.length > 0 ? [`The scene shows ${symbols.join(', ')}.`] : []),
    `Dreamlike and ${WEATHERS[weather]}. A tall composition with open space at the top and bottom.`,
  ].join(' ');
}
