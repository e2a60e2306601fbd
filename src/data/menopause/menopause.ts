import {addMonths} from '../../lib/calendar/dates';
import {getLifeStageOn} from '../../lib/cycle/lifeStage';
import type {HelpContext} from '../../lib/help/helpRules';
import {
  isAfterMenopause,
  MENOPAUSE_MONTHS,
  type MenopauseInput,
} from '../../lib/menopause/menopause';
import type {LocalDate} from '../../models/time';
import type {Core} from '../core';
import {loadCycle, loadCycleSince} from '../cycle/cycle';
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
): Promise<HelpContext> {
  // Of flow before `from` the rule needs only to know that there was some.
  const from = addMonths(date, -2 * MENOPAUSE_MONTHS);
  const [{flowDays, intervals}, {ageYears}, firstFlowDate] = await Promise.all([
    loadCycleSince(core, from),
    loadAboutYou(core),
    core.health.firstDate(['menstrualFlow', 'menstrualPeriod']),
  ]);
  const earlierDates =
    firstFlowDate && firstFlowDate < from ? [firstFlowDate] : [];
  const input = {
    flowDates: [...earlierDates, ...flowDays.keys()],
    intervals,
    ageYears,
  };
  const {stage, isAfterPregnancy} = getLifeStageOn(intervals, date);
  return {
    isPregnant: stage === 'pregnancy',
    isAfterPregnancy,
    isPostMenopausal: isAfterMenopause(input, date),
  };
}
