import {chunk, compareText} from '../../lib/collections';
import {getLifeStageOn} from '../../lib/cycle/lifeStage';
import type {SymptomOccurrence} from '../../lib/reports/sections/symptoms';
import {SLEEP_DAYS} from '../../lib/sleep/sleepDays';
import {SYMPTOM_IDS, type SymptomId} from '../../models/catalogue/symptoms';
import {INTENSITY} from '../../models/categories';
import type {DaySeries} from '../../models/days';
import type {StageInterval} from '../../models/lifeStage';
import type {SleepDay} from '../../models/sleep';
import {loadStageIntervals} from '../cycle/lifeStage';
import {loadSymptomDays} from '../symptoms/symptoms';
import type {ReportReader} from './reader';

/** Reading all symptom types concurrently over years would exceed one time slice. */
const SYMPTOM_BATCH_SIZE = 8;

export function readNights(reader: ReportReader): Promise<DaySeries<SleepDay>> {
  return reader.reduceDays(SLEEP_DAYS);
}

export function readStageIntervals({
  core,
}: ReportReader): Promise<StageInterval[]> {
  return loadStageIntervals(core);
}

/** On the last day of the reader's range. */
export async function readIsPregnant(reader: ReportReader): Promise<boolean> {
  const intervals = await reader.loadShared(readStageIntervals);
  return getLifeStageOn(intervals, reader.scope.range.to).stage === 'pregnancy';
}

/** The days on which each of `symptoms` was present, in date order. */
export async function readSymptoms(
  {core, scope, runRead}: ReportReader,
  symptoms: readonly SymptomId[] = SYMPTOM_IDS,
): Promise<SymptomOccurrence[]> {
  const occurrences: SymptomOccurrence[][] = [];
  for (const batch of chunk(symptoms, SYMPTOM_BATCH_SIZE)) {
    const days = await runRead(() => loadSymptomDays(core, scope.range, batch));
    occurrences.push([...days.values()].flat());
  }
  return occurrences
    .flat()
    .filter(({intensity}) => intensity > INTENSITY.notPresent)
    .sort((a, b) => compareText(a.date, b.date));
}
