import {
  MAX_MEMORY_PHOTOS,
  type WorkoutExportOptions,
} from '../../../models/workoutExport';
import type {Coordinate, WorkoutMedia} from '../../../models/workoutRecording';
import {removeGpsJumps} from '../gpsJumps';
import {trimRoute} from '../trimRoute';
import {
  createExportSource,
  type ExportSource,
  type WorkoutDetail,
} from './source';

export interface ExportSelection {
  /** Its `media` holds only the photos chosen for a memory image. */
  source: ExportSource;
  /** The photos outside the privacy zones. */
  availableMedia: WorkoutMedia[];
  /** True if the export should hold the route, but the trim leaves no point of it. */
  isRouteHidden: boolean;
}

export function includesRoute({
  format,
  includesMap,
}: Pick<WorkoutExportOptions, 'format' | 'includesMap'>): boolean {
  return format === 'gpx' || (includesMap && format !== 'doctor');
}

/** Applies the user's options to a workout. The preview and the exported file both start here. */
export function selectExportContent(
  detail: WorkoutDetail,
  zoneCenters: readonly Coordinate[],
  {
    format,
    trimM,
    includesMap,
    photoUris,
  }: Omit<WorkoutExportOptions, 'layout' | 'person'>,
): ExportSelection {
  const {points, workout} = detail.recording;
  const route = trimRoute(points, workout.pauses, {trimM, zoneCenters});
  const hasRoute = includesRoute({format, includesMap});
  const source = createExportSource(detail, route, hasRoute);
  const chosenMedia = source.media
    .filter(
      ({uri}) => format === 'memory' && (photoUris?.includes(uri) ?? true),
    )
    .slice(0, MAX_MEMORY_PHOTOS);
  // GPX and CSV keep every recorded point.
  const exportedRoute =
    format === 'gpx' || format === 'csv'
      ? source.route
      : removeGpsJumps(source.route, workout.sport);
  return {
    source: {...source, route: exportedRoute, media: chosenMedia},
    availableMedia: source.media,
    isRouteHidden: hasRoute && points.length > 0 && route.segments.length === 0,
  };
}
