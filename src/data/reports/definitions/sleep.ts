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
  type LastNight,
} from '../../../lib/reports/sections/sleepStages';
import {createTimingSection} from '../../../lib/reports/sections/sleepTiming';
import {createWeekdaySection} from '../../../lib/reports/sections/weekdays';
import {defineSection, type ReportDefinition} from '../definition';
import {loadDetailedNight} from '../lastNight';
import type {ReportReader} from '../reader';
import {readNights} from '../sharedReads';

async function readLastNight(
  reader: ReportReader,
): Promise<LastNight | undefined> {
  const {core, scope} = reader;
  const {days} = await reader.loadShared(readNights);
  const day = [...selectDays(days, scope.range).values()].findLast(
    ({main}) => main,
  );
  const episode = day?.main && (await loadDetailedNight(core, day.main));
  const totalWithNapsMin = day?.naps.length ? day.asleepMin : undefined;
  return episode && {episode, totalWithNapsMin};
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
