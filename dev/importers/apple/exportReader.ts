import {zoneNamed} from '../../../src/lib/calendar/zone';
import {mapValues} from '../../../src/lib/collections';
import {extent, sum} from '../../../src/lib/stats';
import type {Workout} from '../../../src/models/workout';
import {memorySource} from '../../store/memorySource';
import type {FileReader, RouteFiles} from '../fileReader';
import {
  addTo,
  describeSkipped,
  FileFault,
  unlessFaulty,
  type Imported,
} from '../imported';
import {sampleTable} from '../sampleTable';
import {addElement, emptyRows, type ExportRows} from './exportRows';
import {addRings} from './rings';
import {joinRoute, unpack, type PackedRoute} from './routes';

async function readRoutes(
  {workouts, skipped, unused}: ExportRows,
  files: RouteFiles,
): Promise<Map<string, PackedRoute>> {
  const routes = new Map<string, PackedRoute>();
  for (const {workout, route} of workouts) {
    const packed = await joinRoute(route, files, skipped);
    if (packed.length > 0) {
      routes.set(workout.id, packed);
    }
  }
  const named = new Set(workouts.flatMap(({route}) => route.fileNames));
  [...files.keys()]
    .filter(name => !named.has(name))
    .forEach(() => addTo(unused, 'RouteWithoutWorkout'));
  return routes;
}

async function finish(rows: ExportRows, files: RouteFiles): Promise<Imported> {
  const {byMetric} = rows.records;
  const routes = await readRoutes(rows, files);
  const workouts = rows.workouts.map(({workout}): Workout =>
    routes.has(workout.id) ? {...workout, route: 'present'} : workout,
  );
  const tables = mapValues(byMetric, (columns, id) => sampleTable(id, columns));
  const samples = sum([...tables.values()].map(table => table.size));
  const read = sum([...byMetric.values()].map(({start}) => start.length));
  const ends = [
    ...[...tables.values()].map(table => table.lastAt),
    ...workouts.map(workout => workout.end),
  ];
  if (ends.length === 0 && rows.skipped.size > 0) {
    throw new FileFault(`has no readable rows. ${describeSkipped(rows)}`);
  }
  const listed = memorySource({person: rows.person, workouts});
  return {
    source: {
      ...listed,
      samples: (metric, span) => tables.get(metric)?.touching(span) ?? [],
      route: id => unpack(routes.get(id)),
      firstStart: kind =>
        kind === 'workouts'
          ? listed.firstStart(kind)
          : tables.get(kind)?.firstStart,
    },
    lastSampleAt: extent(ends)?.max ?? rows.exportedAt ?? Date.now(),
    loaded: {samples, workouts: workouts.length, routes: routes.size},
    repeats: read - samples,
    skipped: rows.skipped,
    unused: rows.unused,
  };
}

export function exportReader(zone: string): FileReader {
  const rows = emptyRows();
  return {
    take(element, depth) {
      if (depth === 1) {
        unlessFaulty(rows.skipped, () => addElement(rows, element));
      }
      return depth === 1;
    },
    finish(files) {
      const {records, rings, offsetMs} = rows;
      addRings(records.byMetric, rings, zoneNamed(zone), offsetMs);
      return finish(rows, files);
    },
  };
}
