import {getLifeStageOn} from '../../lib/cycle/lifeStage';
import {
  isAfterMenopause,
  type MenopauseInput,
} from '../../lib/menopause/menopause';
import type {LocalDate} from '../../models/time';
import type {Core} from '../core';
import {loadCycle} from '../cycle/cycle';
import {loadAboutYou} from '../focus/aboutYou';

export async function loadMenopauseInput(core: Core): Promise<MenopauseInput> {
  const [{flowDays, intervals}, {ageYears}] = await Promise.all([
    loadCycle(core),
    loadAboutYou(core),
  ]);
  return {flowDates: [...flowDays.keys()], intervals, ageYears};
}

/** The life stage on `date`, as the get-help rules take it. */
export async function loadHelpContext(
  core: Core,
  date: LocalDate,
): Promise<{isPregnant: boolean; isPostMenopausal: boolean}> {
  const input = await loadMenopauseInput(core);
  return {
    isPregnant: getLifeStageOn(input.intervals, date).stage === 'pregnancy',
    isPostMenopausal: isAfterMenopause(input, date),
  };
}
