import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const onPath = () =>
  NAMES.flatMap(name => process.env.PATH.split(path.delimiter).map(folder => path.join(folder, name))).find(
    existsSync
  );

/** Playwright's launch options for the machine's own Chromium. CHROMIUM_PATH names one that is elsewhere. */
export const launchOptions = { executablePath: process.env.CHROMIUM_PATH ?? onPath() };
