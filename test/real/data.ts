import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import {importPath} from '../../dev/importers/importPath';
import {localInstant, openPhone} from '../../dev/node/phone';

/** A path inside the folder given to `npm run test:real`. */
export const realPath = (path: string) => join(process.env.REAL_DATA, path);

/** The files of a subfolder, as `realPath` and `realPhone` take them. */
export function realFiles(folder: string, pattern: RegExp) {
  return readdirSync(realPath(folder))
    .filter(name => pattern.test(name))
    .map(name => `${folder}/${name}`);
}

/** A phone that holds a real file, by default just after its last sample. */
export async function realPhone(
  path: string,
  {zone = 'America/New_York', now = undefined, ...options} = {},
) {
  const imported = await importPath(realPath(path), {zone});
  const phone = await openPhone({
    ...options,
    source: imported.source,
    zone,
    now: now ? localInstant(now, zone) : imported.lastSampleAt + 1,
  });
  return Object.assign(phone, {imported});
}
