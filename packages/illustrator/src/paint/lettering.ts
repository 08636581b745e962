import { createRequire } from 'node:module';
import { GlobalFonts } from '@napi-rs/canvas';
import type { Point } from '../shapes/geometry';
import { using, type Context, type Paint } from './brush';
import { once } from './once';

const FONT_FILES = {
  script: '@expo-google-fonts/cormorant-garamond/500Medium_Italic/CormorantGaramond_500Medium_Italic.ttf',
  capitals: '@expo-google-fonts/cinzel/600SemiBold/Cinzel_600SemiBold.ttf',
};

export interface Lettering {
  face: keyof typeof FONT_FILES;
  size: number;
  spacing?: number;
  /** The text shrinks to stay within this. */
  maxWidth: number;
}

const registerFonts = once(() => {
  const { resolve } = createRequire(import.meta.url);
  for (const [face, file] of Object.entries(FONT_FILES))
    GlobalFonts.registerFromPath(resolve(file), `ruya-${face}`);
});

/** Writes one line, centred on its baseline at `at`. */
export function letter(
  context: Context,
  text: string,
  at: Point,
  { face, size, spacing = 0, maxWidth }: Lettering,
  paint: Paint,
): void {
  registerFonts();
  using(context, { font: `${size}px ruya-${face}`, letterSpacing: `${spacing}px`, fillStyle: paint }, () => {
    const { width } = context.measureText(text);
    const scale = Math.min(1, maxWidth / width);
    context.translate(...at);
    context.scale(scale, scale);
    context.fillText(text, -width / 2, 0);
  });
}
