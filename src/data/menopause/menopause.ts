import type {MenopauseInput} from '../../lib/menopause/menopause';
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
