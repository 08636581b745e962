import { execSync } from 'node:child_process';

/** The first of these programs on the PATH. Playwright downloads no browser. */
const found = (...names: string[]): string =>
  execSync(names.map((name) => `command -v ${name}`).join(' || '), { encoding: 'utf8' }).trim();

/** The browser as people have it. */
export const CHROMIUM = found('chromium', 'chromium-browser');
/** Without its windows, where that is installed: the same tests take a third less CPU. */
export const LIGHT_CHROMIUM = found('chromium-headless-shell', CHROMIUM);
