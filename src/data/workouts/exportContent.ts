import {textOf} from '../../i18n';
import {fullYearsBetween} from '../../lib/calendar/dates';
import {daysEnding, oneDay} from '../../lib/calendar/ranges';
import {writeCsv} from '../../lib/workouts/export/csv';
import {
  layoutDoctorSummary,
  RECENT_WEEK_COUNT,
} from '../../lib/workouts/export/doctorSummary';
import {writeGpx} from '../../lib/workouts/export/gpx';
import {
  drawMemoryImage,
  getFeatureSize,
  getMemoryTheme,
} from '../../lib/workouts/export/memoryImage';
import {layoutMemoryBoxes} from '../../lib/workouts/export/memoryLayout';
import type {ExportSource} from '../../lib/workouts/export/source';
import type {TextChunk} from '../../lib/workouts/export/text';
import {
  getReportMapSize,
  layoutTrainingReport,
} from '../../lib/workouts/export/trainingReport';
import {buildHeartRateHistogram} from '../../lib/workouts/heartRate';
import {formatWorkoutTime, getWorkoutTitle} from '../../lib/workouts/names';
import {summariseWorkout} from '../../lib/workouts/summary';
import {getMaxHeartRate} from '../../lib/workouts/zones';
import type {PersonDetails} from '../../models/document';
import type {DataContent, ImageContent, PdfContent} from '../../models/export';
import type {MemoryLayout} from '../../models/workoutExport';
import type {Core} from '../core';
import {ExportError} from '../export/exportJob';
import {loadSymptomDays} from '../symptoms/symptoms';
import {breathe, type TaskOptions} from '../tasks';
import {loadRecoveryHours} from './detail';
import {loadMapSnapshot} from './mapSnapshot';
import {loadWorkoutSummaries} from './summaries';

const MAX_PHOTO_SIZE_PX = 2400;
/** A 4:3 photo must be this much longer than a square tile to cover it. */
const PHOTO_CROP_FACTOR = 4 / 3;

const t = textOf('workouts');

async function joinChunks(
  chunks: Iterable<TextChunk>,
  {signal, onProgress}: TaskOptions,
): Promise<string> {
  const texts: string[] = [];
  for (const {text, progress} of chunks) {
    texts.push(text);
    onProgress?.(progress);
    await breathe(signal);
  }
  return texts.join('');
}

export async function buildGpx(
  core: Core,
  {analysis: {workout}, route, sensors}: ExportSource,
  task: TaskOptions,
): Promise<DataContent> {
  if (route.segments.length === 0) {
    throw new ExportError(t('export.noRoute'));
  }
  const name = getWorkoutTitle(workout, core.calendar);
  const chunks = writeGpx({name, sport: workout.sport, route, sensors});
  return {format: 'gpx', data: await joinChunks(chunks, task)};
}

export async function buildCsv(
  source: ExportSource,
  task: TaskOptions,
): Promise<DataContent> {
  return {format: 'csv', data: await joinChunks(writeCsv(source), task)};
}

export async function buildTrainingReport(
  core: Core,
  source: ExportSource,
  task: TaskOptions,
): Promise<PdfContent> {
  const [recoveryHours, snapshotUri] = await Promise.all([
    loadRecoveryHours(core, source.analysis.workout, task),
    loadMapSnapshot(core, source.route, getReportMapSize(core.format), 'light'),
  ]);
  return layoutTrainingReport(
    source,
    {recoveryHours, snapshotUri},
    core.format,
  );
}

/** Health Connect holds no birth date, so the one typed for the document can supply the maximum heart rate. */
function addZonesFromBirthDate(
  core: Core,
  {analysis, sensors}: ExportSource,
  {birthDate}: PersonDetails,
): ExportSource['analysis'] {
  if (analysis.maxHeartRate || !birthDate) {
    return analysis;
  }
  const {workout} = analysis;
  const maxHeartRate = getMaxHeartRate(
    undefined,
    fullYearsBetween(birthDate, core.today()),
  );
  const {zones} = summariseWorkout(workout, workout.date, {
    histogram: buildHeartRateHistogram(sensors.heartRate, workout),
    maxBpm: maxHeartRate?.bpm,
  });
  return {...analysis, maxHeartRate, workout: {...workout, zones}};
}

export async function buildDoctorSummary(
  core: Core,
  source: ExportSource,
  person: PersonDetails,
  task: TaskOptions,
): Promise<PdfContent> {
  const {date} = source.analysis.workout;
  const [recent, symptomDays] = await Promise.all([
    loadWorkoutSummaries(core, daysEnding(date, 7 * RECENT_WEEK_COUNT), task),
    loadSymptomDays(core, oneDay(date)),
  ]);
  const symptoms = symptomDays.get(date) ?? [];
  const analysis = addZonesFromBirthDate(core, source, person);
  return layoutDoctorSummary(
    {...source, analysis},
    {person, recent, symptoms},
    core.format,
  );
}

/** `resolution` scales the size at which photos are read; a preview needs less than 1. */
export async function buildMemoryImage(
  core: Core,
  source: ExportSource,
  {layout, resolution}: {layout: MemoryLayout; resolution: number},
  {signal, onProgress}: TaskOptions,
): Promise<ImageContent> {
  const {analysis, route, media} = source;
  const {photos, feature} = layoutMemoryBoxes(
    layout,
    media.length,
    route.segments.length > 0,
  );
  const photoUris: string[] = [];
  for (const [index, item] of media.entries()) {
    await breathe(signal);
    const tileSizePx = Math.max(photos[index].width, photos[index].height);
    const sizePx = Math.round(
      resolution * Math.min(MAX_PHOTO_SIZE_PX, tileSizePx * PHOTO_CROP_FACTOR),
    );
    try {
      photoUris.push(await core.services.photoLibrary.readImage(item, sizePx));
    } catch {
      const time = formatWorkoutTime(
        analysis.workout,
        item.takenAt,
        core.format,
      );
      throw new ExportError(t('export.photoUnreadable', {time}));
    }
    onProgress?.((index + 1) / (media.length + 1));
  }
  const snapshotUri =
    feature &&
    (await loadMapSnapshot(
      core,
      route,
      getFeatureSize(feature),
      getMemoryTheme(layout).scheme,
    ));
  return drawMemoryImage(source, {layout, photoUris, snapshotUri}, core.format);
}
