import {textOf} from '../../i18n';
import {
  includesRoute,
  selectExportContent,
} from '../../lib/workouts/export/selection';
import type {WorkoutDetail} from '../../lib/workouts/export/source';
import {getWorkoutDate, getWorkoutTitle} from '../../lib/workouts/names';
import {EMPTY_PERSON_DETAILS} from '../../models/document';
import type {ExportFile, ExportInput, FileContent} from '../../models/export';
import type {WorkoutExportOptions} from '../../models/workoutExport';
import type {Coordinate} from '../../models/workoutRecording';
import type {Core} from '../core';
import {ExportError} from '../export/exportJob';
import type {TaskOptions} from '../tasks';
import {loadWorkout, type WorkoutKey, type WorkoutResult} from './detail';
import {
  buildCsv,
  buildDoctorSummary,
  buildGpx,
  buildMemoryImage,
  buildTrainingReport,
} from './exportContent';
import {loadInitialTrimM, loadZoneCenters, saveWorkoutTrim} from './privacy';

const PREVIEW_RESOLUTION = 0.5;

const t = textOf('workouts');

export interface ExportContext {
  /** Differs for each load, so that a preview is never reused across loads. */
  revision: string;
  detail: WorkoutDetail;
  zoneCenters: Coordinate[];
  initialOptions: WorkoutExportOptions;
}

export interface WorkoutExportRequest {
  context: ExportContext;
  options: WorkoutExportOptions;
}

export type WorkoutExportInput = WorkoutExportRequest & ExportInput;

export type WorkoutPreview = {content: FileContent} | {message: string};

export async function loadExportContext(
  core: Core,
  key: WorkoutKey,
  task?: TaskOptions,
): Promise<WorkoutResult<ExportContext>> {
  const result = await loadWorkout(core, key, task);
  if (result.status !== 'ready') {
    return result;
  }
  return {
    status: 'ready',
    value: {
      revision: core.newId(),
      detail: result.value,
      zoneCenters: await loadZoneCenters(core, result.value.recording.points),
      initialOptions: {
        format: 'pdf',
        trimM: await loadInitialTrimM(core, key.id),
        includesMap: true,
        layout: 'square',
        person: EMPTY_PERSON_DETAILS,
      },
    },
  };
}

async function buildContent(
  core: Core,
  {context, options}: WorkoutExportRequest,
  task: TaskOptions,
  resolution = 1,
): Promise<FileContent> {
  const {source, isRouteHidden} = selectExportContent(
    context.detail,
    context.zoneCenters,
    options,
  );
  if (isRouteHidden) {
    throw new ExportError(
      `${t('privacy.emptyTitle')}. ${t('privacy.emptyBody')}`,
    );
  }
  switch (options.format) {
    case 'gpx':
      return buildGpx(core, source, task);
    case 'csv':
      return buildCsv(source, task);
    case 'pdf':
      return buildTrainingReport(core, source, task);
    case 'doctor':
      return buildDoctorSummary(core, source, options.person, task);
    case 'memory':
      return buildMemoryImage(
        core,
        source,
        {layout: options.layout, resolution},
        task,
      );
  }
}

/** The content as it would be exported, or the user-facing reason why it cannot be. */
export async function buildWorkoutPreview(
  core: Core,
  request: WorkoutExportRequest,
  task: TaskOptions,
): Promise<WorkoutPreview> {
  try {
    return {
      content: await buildContent(core, request, task, PREVIEW_RESOLUTION),
    };
  } catch (error) {
    if (error instanceof ExportError) {
      return {message: error.message};
    }
    throw error;
  }
}

/** Also stores the trim of an export that holds the route. */
export async function buildWorkoutExport(
  core: Core,
  request: WorkoutExportRequest,
  task: TaskOptions = {},
): Promise<ExportFile> {
  const {workout, points} = request.context.detail.recording;
  const {format, trimM, includesMap} = request.options;
  const content = await buildContent(core, request, task);
  if (points.length > 0 && includesRoute({format, includesMap})) {
    await saveWorkoutTrim(core, workout.id, trimM);
  }
  const name = t(
    content.format === 'pdf' ? 'export.namedFileName' : 'export.fileName',
    {
      title: getWorkoutTitle(workout, core.calendar),
      date: getWorkoutDate(workout, core.calendar),
      format: t(`export.format.${format}`),
    },
  );
  return {name, content};
}
