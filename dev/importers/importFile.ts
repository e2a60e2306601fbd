import {exportReader} from './apple/exportReader';
import {fileNameOf} from './apple/routes';
import type {FileReader} from './fileReader';
import {gpxReader} from './gpx/gpxReader';
import {FileFault, type Imported} from './imported';
import {ForeignFile, readXml, type ByteFeed} from './xml';

async function filesIn(file: Blob): Promise<[string, ByteFeed][]> {
  if ((await file.slice(0, 4).text()) !== 'PK\u0003\u0004') {
    return [['export.xml', sink => file.stream().pipeTo(sink)]];
  }
  const {openArchive} = await import('./archive');
  return openArchive(file);
}

function readerFor(root: string, zone: string): FileReader | undefined {
  if (root === 'gpx') {
    return gpxReader();
  }
  return root === 'HealthData' ? exportReader(zone) : undefined;
}

async function read(file: Blob, zone: string): Promise<Imported> {
  if (file.size === 0) {
    throw new FileFault('is empty.');
  }
  const files = await filesIn(file);
  const routeFiles = new Map(
    files
      .filter(([path]) => /\.gpx$/i.test(path))
      .map(([path, feed]) => [fileNameOf(path), feed]),
  );
  // An export's name is translated, so only its root element tells it from its neighbours.
  for (const [, feed] of files.filter(([path]) => /\.xml$/i.test(path))) {
    try {
      const reader = await readXml(feed, root => readerFor(root, zone));
      return await reader.finish(routeFiles);
    } catch (error) {
      if (!(error instanceof ForeignFile)) {
        throw error;
      }
    }
  }
  throw new ForeignFile();
}

/**
 * Reads an Apple Health export (zip or xml) or a GPX file, or rejects with one
 * line. `zone` places the daily rings, which carry only a date.
 */
export async function importFile(
  file: Blob & {name: string},
  {zone = Intl.DateTimeFormat().resolvedOptions().timeZone} = {},
): Promise<Imported> {
  try {
    return await read(file, zone);
  } catch (error) {
    throw error instanceof FileFault
      ? new FileFault(`${file.name} ${error.message}`, {cause: error})
      : error;
  }
}
