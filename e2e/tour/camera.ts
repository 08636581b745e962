import { join } from 'node:path';
import type { Page } from '@playwright/test';

const PHONE = { width: 390, height: 844 };
const SMALL = { width: 320, height: 568 };
const WIDE = { width: 1280, height: 800 };
const TALLEST = 4200;

/** How much of the top screen or sheet lies below the fold. */
function hiddenHeight(): number {
  const top = document.querySelector('[role=dialog]') ?? document;
  const scrollers = [...top.querySelectorAll('div')].filter(
    (box) => /auto|scroll/.test(getComputedStyle(box).overflowY) && !box.closest('[aria-hidden=true]'),
  );
  return Math.max(0, ...scrollers.map((box) => box.scrollHeight - box.clientHeight));
}

interface Fiber {
  memoizedProps?: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number };
  return?: Fiber;
}

/** A browser has no text size of the phone's kind. This doubles all text, within the cap that its React element sets. */
function enlargeText(): void {
  const texts = [
    ...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span, input, textarea'),
  ].map((text) => {
    const { fontSize, lineHeight } = getComputedStyle(text);
    return { text, size: parseFloat(fontSize), line: parseFloat(lineHeight) };
  });
  for (const { text, size, line } of texts) {
    let fiber: Fiber | undefined = Object.entries(text).find(([key]) => key.startsWith('__reactFiber'))?.[1];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    const { allowFontScaling = true, maxFontSizeMultiplier = 2 } = fiber?.memoizedProps ?? {};
    const scale = allowFontScaling ? maxFontSizeMultiplier : 1;
    Object.assign(text.style, { fontSize: `${size * scale}px`, lineHeight: `${line * scale}px` });
  }
}

/** Saves the page under each size's folder: as it opens, and where it scrolls, at its whole length. */
export async function shoot(page: Page, folder: string, name: string): Promise<void> {
  const save = async (kind: string, size: typeof PHONE, whole = false): Promise<void> => {
    await page.setViewportSize(size);
    await page.waitForTimeout(150);
    if (whole) {
      const height = Math.min(TALLEST, size.height + (await page.evaluate(hiddenHeight)));
      await page.setViewportSize({ ...size, height });
    }
    await page.screenshot({ path: join(folder, kind, `${name}.jpg`), quality: 90 });
  };
  await page.waitForTimeout(600);
  await save('phone', PHONE);
  await save('whole', PHONE, true);
  await save('small', SMALL);
  await save('wide', WIDE);
  await page.setViewportSize(PHONE);
  await page.waitForTimeout(150);
  await page.evaluate(enlargeText);
  await save('large-text', PHONE, true);
  await page.setViewportSize(PHONE);
}
