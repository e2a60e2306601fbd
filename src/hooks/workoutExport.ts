import {useEffect, useRef} from 'react';
import type {WorkoutKey, WorkoutResult} from '../data/workouts/detail';
import {
  buildWorkoutExport,
  buildWorkoutPreview,
  loadExportContext,
  type ExportContext,
  type WorkoutExportInput,
  type WorkoutExportRequest,
  type WorkoutPreview,
} from '../data/workouts/export';
import {saveWorkoutTrim} from '../data/workouts/privacy';
import {useExportJob, type ExportControl} from './exportJob';
import {useCoreAction, useCoreQuery, type Load} from './useCoreQuery';

export function useExportContext(
  key: WorkoutKey,
): Load<WorkoutResult<ExportContext>> {
  return useCoreQuery(
    ['workouts', 'exportContext', key.id, key.date],
    (core, task) => loadExportContext(core, key, task),
  );
}

export function useWorkoutPreview(
  request: WorkoutExportRequest,
): Load<WorkoutPreview> {
  return useCoreQuery(
    ['workouts', 'preview', request.context.revision, request.options],
    (core, task) => buildWorkoutPreview(core, request, task),
    {keepsPrevious: true},
  );
}

export function useWorkoutExportJob(): ExportControl<WorkoutExportInput> {
  return useExportJob<WorkoutExportInput>(buildWorkoutExport);
}

/** Stores the user's last choice on unmount. Storing each slider step would reload the workout each time. */
export function useSaveTrimOnUnmount(
  workoutId: string,
  chosenTrimM: number | undefined,
): void {
  const {mutate: saveTrim} = useCoreAction((core, trimM: number) =>
    saveWorkoutTrim(core, workoutId, trimM),
  );
  const latestTrimM = useRef(chosenTrimM);
  useEffect(() => {
    latestTrimM.current = chosenTrimM;
  }, [chosenTrimM]);
  useEffect(
    () => () => {
      if (latestTrimM.current !== undefined) {
        saveTrim(latestTrimM.current);
      }
    },
    [saveTrim],
  );
}
