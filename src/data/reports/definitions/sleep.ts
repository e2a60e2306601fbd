import {oneDay, widen} from '../../../lib/calendar/ranges';
import {selectDays} from '../../../lib/reports/scope';
import {
  createDurationSection,
  createInBedSection,
  createNapSection,
  createSleepFigure,
} from '../../../lib/reports/sections/sleepDuration';
import {createQualitySection} from '../../../lib/reports/sections/sleepQuality';
import {
  createLastNightSection,
  createStagesSection,
} from '../../../lib/reports/sections/sleepStages';
import {createTimingSection} from '../../../lib/reports/sections/sleepTiming';
import {createWeekdaySection} from '../../../lib/reports/sections/weekdays';
import {sleepEpisodes} from '../../../lib/sleep/episodes';
import type {DetailedEpisode} from '../../../models/sleep';
import {defineSection, type ReportDefinition} from '../definition';
import type {ReportReader} from '../reader';
import {readNights} from '../sharedReads';

/** The range's last main sleep with its segments, which the day cache does not hold. */
async function readLastNight(
  reader: ReportReader,
): Promise<DetailedEpisode | undefined> {
  const {core, scope} = reader;
  const {days} = await reader.loadShared(readNights);
  const last = [...selectDays(days, scope.range)].findLast(
    ([, {main}]) => main,
  );
  if (!last) {
    return undefined;
  }
  const [date, {main}] = last;
  const {samples} = await core.health.samples(
    'sleep',
    core.calendar.spanOf(widen(oneDay(date), 1)),
  );
  return sleepEpisodes(samples).find(({end}) => end === main?.end);
}

export const SLEEP_DURATION = defineSection(readNights, createDurationSection);

export const SLEEP_REPORT: ReportDefinition = {
  kinds: ['sleep'],
  sections: [
    SLEEP_DURATION,
    defineSection(readNights, createInBedSection),
    defineSection(readNights, createQualitySection),
    defineSection(readLastNight, createLastNightSection),
    defineSection(readNights, createTimingSection),
    defineSection(readNights, createStagesSection),
    defineSection(readNights, (nights, scope) =>
      createWeekdaySection(createSleepFigure(nights, scope.range), scope),
    ),
    defineSection(readNights, createNapSection),
  ],
};
