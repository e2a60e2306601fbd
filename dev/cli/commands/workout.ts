import {
  buildWorkoutExport,
  loadExportContext,
} from '../../../src/data/workouts/export';
import {loadWorkoutHistory} from '../../../src/data/workouts/history';
import {
  DEFAULT_TRIM_M,
  MAX_TRIM_M,
  MEMORY_LAYOUTS,
  WORKOUT_FORMATS,
} from '../../../src/models/workoutExport';
import {renderFile} from '../../node/renderFile';
import {choice, type Command} from '../command';

function parseTrimM(text: string): number {
  const trimM = Number(/^\s*(\d+(?:\.\d{1,2})?)\s*m?\s*$/i.exec(text)?.[1]);
  if (Number.isNaN(trimM) || trimM > MAX_TRIM_M) {
    throw new Error(
      `--trim must be a number of metres from 0 to ${MAX_TRIM_M}, not "${text}".`,
    );
  }
  return trimM;
}

export const command: Command = {
  usage: `workout [--id ID] --format ${WORKOUT_FORMATS.join('|')} [--trim M] [--layout ${MEMORY_LAYOUTS.join('|')}] [--no-map]`,
  options: {
    id: {type: 'string'},
    format: {type: 'string'},
    trim: {type: 'string', default: String(DEFAULT_TRIM_M)},
    layout: {type: 'string', default: 'square'},
    'no-map': {type: 'boolean'},
  },
  async run({flags, openApp}) {
    const chosenOptions = {
      format: choice('format', flags.format, WORKOUT_FORMATS),
      layout: choice('layout', flags.layout, MEMORY_LAYOUTS),
      trimM: parseTrimM(String(flags.trim)),
      includesMap: !flags['no-map'],
    };
    if (chosenOptions.format === 'gpx' && !chosenOptions.includesMap) {
      throw new Error(
        '--no-map cannot be used with --format gpx, which consists of the route.',
      );
    }
    const core = await openApp();
    const {workouts} = await loadWorkoutHistory(core);
    const workout = workouts
      .reverse()
      .find(({id}) => flags.id === undefined || id === flags.id);
    const result =
      workout &&
      (await loadExportContext(core, {
        id: workout.id,
        date: core.calendar.dateOf(workout.start),
      }));
    if (result?.status !== 'ready') {
      throw new Error(
        flags.id === undefined
          ? 'The store holds no workout.'
          : `No workout has the id "${String(flags.id)}". The workouts command lists the ids.`,
      );
    }
    const context = result.value;
    const options = {...context.initialOptions, ...chosenOptions};
    return renderFile(
      (await buildWorkoutExport(core, {context, options})).content,
    );
  },
};
