import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

const NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];
const USUAL_PLACES = [
  '/usr/bin/chromium',
  '/snap/bin/chromium',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium(): string {
  const {CHROMIUM_PATH, PATH = ''} = process.env;
  const onPath = NAMES.flatMap(name =>
    PATH.split(delimiter).map(folder => join(folder, name)),
  );
  const found = (
    CHROMIUM_PATH ? [CHROMIUM_PATH] : [...onPath, ...USUAL_PLACES]
  ).find(existsSync);
  if (!found) {
    throw new Error(
      'Chromium was not found: install it, or set CHROMIUM_PATH to its program.',
    );
  }
  return found;
}
