import { execSync } from 'node:child_process';

/** The system's Chromium: Playwright downloads none. */
export const CHROMIUM = execSync('command -v chromium || command -v chromium-browser', {
  encoding: 'utf8',
}).trim();
