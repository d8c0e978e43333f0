import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { announce, canInstallDebianPackages, installDebianPackage, run } from './run.js';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The browser named by CHROMIUM_PATH or found on PATH. Without one, Playwright uses its own. */
export const findChromium = () =>
  process.env.CHROMIUM_PATH ||
  NAMES.flatMap((name) => process.env.PATH.split(delimiter).map((folder) => join(folder, name))).find(
    existsSync,
  );

export function installChromium() {
  if (findChromium()) return;
  if (canInstallDebianPackages()) return installDebianPackage('chromium');
  announce("Installing Playwright's Chromium");
  run('npx', ['playwright', 'install', 'chromium']);
}
