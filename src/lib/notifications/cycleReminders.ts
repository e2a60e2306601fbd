import {textOf} from '../../i18n';
import type {PeriodEstimate} from '../../models/cycle';
import type {PregnancyProgress} from '../../models/lifeStage';
import type {NotificationCandidate} from '../../models/notification';
import type {LocalDate} from '../../models/time';
import {addDays} from '../calendar/dates';
import type {Formatter} from '../format/formatter';
import {createLink} from '../links/links';
import {getGestationStart} from '../pregnancy/progress';

const t = textOf('notifications');

const CYCLE_MINUTE = 9 * 60;
const NOTICE_DAYS = 2;

/** The ids contain `cycleStart`, so an estimate that moves repeats no reminder. */
export function createPeriodReminders(
  {date}: PeriodEstimate,
  cycleStart: LocalDate,
  format: Formatter,
): NotificationCandidate[] {
  const dates = {soon: addDays(date, -NOTICE_DAYS), due: date};
  return (['soon', 'due'] as const).map(stage => ({
    id: `cycle/${stage}/${cycleStart}`,
    kind: 'cycle',
    date: dates[stage],
    minute: CYCLE_MINUTE,
    title: t(`cycle.${stage}.title`),
    body: t(`cycle.${stage}.body`, {date: format.date(date, 'spoken')}),
    link: createLink('cycle'),
  }));
}

/** For the first day of the current and the next week of gestation, up to the due date. */
export function createPregnancyReminders({
  interval,
  dueDate,
  week: currentWeek,
}: PregnancyProgress): NotificationCandidate[] {
  const start = getGestationStart(interval);
  return [currentWeek, currentWeek + 1]
    .map((week): NotificationCandidate => ({
      id: `cycle/${interval.id}/${week}`,
      kind: 'cycle',
      date: addDays(start, 7 * week),
      minute: CYCLE_MINUTE,
      title: t('cycle.pregnancy.title', {week}),
      body: t('cycle.pregnancy.body'),
      link: createLink('pregnancy'),
    }))
    .filter(
      ({date}) =>
        date <= dueDate && (interval.end === undefined || date < interval.end),
    );
}

export function makeDiscreet(
  candidate: NotificationCandidate,
): NotificationCandidate {
  return {
    ...candidate,
    title: t('cycle.discreet.title'),
    body: t('cycle.discreet.body'),
  };
}
