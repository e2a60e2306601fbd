import {addMonths} from '../../lib/calendar/dates';
import {getLifeStageOn} from '../../lib/cycle/lifeStage';
import {getPregnancyContext, type HelpContext} from '../../lib/help/helpRules';
import {
  isAfterMenopause,
  MENOPAUSE_MONTHS,
} from '../../lib/menopause/menopause';
import type {LocalDate} from '../../models/time';
import type {Core} from '../core';
import {loadCycleSince} from '../cycle/cycle';
import {loadAboutYou} from '../focus/aboutYou';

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
  return {
    ...getPregnancyContext(getLifeStageOn(intervals, date)),
    isPostMenopausal: isAfterMenopause(input, date),
  };
}
