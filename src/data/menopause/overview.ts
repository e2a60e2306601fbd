import {addMonths} from '../../lib/calendar/dates';
import {daysEnding, includesDate, oneDay} from '../../lib/calendar/ranges';
import {groupBy} from '../../lib/collections';
import {getLifeStageOn} from '../../lib/cycle/lifeStage';
import {
  groupBleedingEpisodes,
  type BleedingEpisode,
} from '../../lib/menopause/bleedingEpisodes';
import {
  computePeriodGap,
  isAfterMenopause,
  MENOPAUSE_MONTHS,
  MENOPAUSE_SYMPTOMS,
  type PeriodGap,
} from '../../lib/menopause/menopause';
import {createSymptomReading} from '../../lib/symptoms/symptoms';
import type {SymptomId} from '../../models/catalogue/symptoms';
import {INTENSITY} from '../../models/categories';
import type {ReadState} from '../../models/days';
import type {MenopauseInterval, StageInterval} from '../../models/lifeStage';
import {MINUTE_MS} from '../../models/time';
import type {Core} from '../core';
import {applyEntryChanges, type Undo} from '../cycle/entryChanges';
import {removeInterval, saveInterval} from '../cycle/intervals';
import {loadLifeStage} from '../cycle/lifeStage';
import {loadSymptomDays} from '../symptoms/symptoms';
import {createQueue} from '../tasks';
import {loadMenopauseInput} from './menopause';

const SYMPTOM_WINDOW_DAYS = 28;
/** How long the get-help message stays after a bleed that follows menopause. */
const HELP_WINDOW_DAYS = 90;

export interface SymptomSummary {
  windowDays: number;
  /** Most frequent first. */
  frequencies: {symptom: SymptomId; dayCount: number}[];
  /** `undefined` if no symptom was logged in the window, since that says nothing. */
  freeDayCount?: number;
  hotFlashCountToday: number;
  readState: ReadState;
}

export interface MenopauseOverview {
  interval?: MenopauseInterval;
  intervals: readonly StageInterval[];
  gap?: PeriodGap;
  /** Of the last 12 months, newest first. */
  episodes: BleedingEpisode[];
  hasBleedingAfterMenopause: boolean;
}

export async function loadMenopauseSymptoms(
  core: Core,
): Promise<SymptomSummary> {
  const today = core.today();
  const [symptomDays, {samples, ...readState}] = await Promise.all([
    loadSymptomDays(
      core,
      daysEnding(today, SYMPTOM_WINDOW_DAYS),
      MENOPAUSE_SYMPTOMS,
    ),
    core.health.samples('hotFlashes', core.calendar.spanOf(oneDay(today))),
  ]);
  const present = [...symptomDays.values()]
    .flat()
    .filter(({intensity}) => intensity > INTENSITY.notPresent);
  return {
    windowDays: SYMPTOM_WINDOW_DAYS,
    frequencies: [...groupBy(present, ({symptom}) => symptom)]
      .map(([symptom, days]) => ({symptom, dayCount: days.length}))
      .sort((a, b) => b.dayCount - a.dayCount),
    freeDayCount:
      symptomDays.size > 0
        ? SYMPTOM_WINDOW_DAYS - new Set(present.map(({date}) => date)).size
        : undefined,
    hotFlashCountToday: samples.filter(
      ({value}) => value > INTENSITY.notPresent,
    ).length,
    readState,
  };
}

export async function loadMenopause(core: Core): Promise<MenopauseOverview> {
  const today = core.today();
  const lastYear = {from: addMonths(today, -MENOPAUSE_MONTHS), to: today};
  const [input, spotting] = await Promise.all([
    loadMenopauseInput(core),
    core.health.days('spotting', lastYear),
  ]);
  const episodes = groupBleedingEpisodes(
    input.flowDates.filter(date => includesDate(lastYear, date)),
    [...spotting.days.keys()],
  ).reverse();
  return {
    interval: getLifeStageOn(input.intervals, today).menopause,
    intervals: input.intervals,
    gap: computePeriodGap(input, today),
    episodes,
    hasBleedingAfterMenopause: episodes.some(
      ({to}) =>
        includesDate(daysEnding(today, HELP_WINDOW_DAYS), to) &&
        isAfterMenopause(input, to),
    ),
  };
}

const enqueueStageChange = createQueue();

/** Ends the running menopause stage and starts `kind` today. `undefined` only ends it. */
export function setMenopauseStage(
  core: Core,
  kind: MenopauseInterval['kind'] | undefined,
): Promise<void> {
  return enqueueStageChange(async () => {
    const today = core.today();
    const {menopause: current} = await loadLifeStage(core);
    if (current?.kind === kind) {
      return;
    }
    if (current?.start === today) {
      await removeInterval(core, current);
    } else if (current) {
      await saveInterval(core, {...current, end: today});
    }
    if (kind) {
      await saveInterval(core, {
        id: core.newId(),
        kind,
        start: today,
        hasHormoneTherapy: current?.hasHormoneTherapy,
      });
    }
  });
}

/** The entry id is the current minute, so a double tap saves one hot flash. */
export function logHotFlash(core: Core, intensity: number): Promise<Undo> {
  const start = Math.floor(core.now() / MINUTE_MS) * MINUTE_MS;
  const reading = createSymptomReading({
    symptom: 'hotFlashes',
    intensity,
    start,
  });
  return applyEntryChanges(core, [
    {after: {id: `hotFlashes-${start}`, readings: [reading]}},
  ]);
}
