import {textOf} from '../../i18n';
import type {TrainingPlan} from '../../models/plan';
import type {ScheduledWeek} from '../../models/planSchedule';
import type {LocalDate} from '../../models/time';
import {addDays} from '../calendar/dates';
import {includesDate} from '../calendar/ranges';
import type {Formatter} from '../format/formatter';
import {figureText} from '../format/numbers';
import {MIN_ACTIVE_WEEKS} from './fitTraining';
import type {PlanProposal, TrainingProfile} from './planProposal';
import {getSportNoun} from './sessionText';
import {getWeekTotals, MIN_MINUTES_PER_SESSION} from './volume';
import {BLOCK_WEEKS} from './weeks';

const t = textOf('plan');

/** "this week", "last week", "next week", else the week's dates. */
export function getWeekName(
  {range}: ScheduledWeek,
  today: LocalDate,
  format: Formatter,
): string {
  if (includesDate(range, today)) {
    return t('block.thisWeek');
  }
  if (includesDate(range, addDays(today, -7))) {
    return t('block.lastWeek');
  }
  return includesDate(range, addDays(today, 7))
    ? t('block.nextWeek')
    : format.range(range, 'short');
}

/** "Week 3 of 8", with the block's number after the first block. */
export function describeWeekPosition({index}: ScheduledWeek): string {
  return t(index < BLOCK_WEEKS ? 'block.week' : 'block.laterWeek', {
    block: Math.floor(index / BLOCK_WEEKS) + 1,
    number: (index % BLOCK_WEEKS) + 1,
    total: BLOCK_WEEKS,
  });
}

export function describeWeekProgress(
  {range, sessions}: ScheduledWeek,
  today: LocalDate,
): string {
  const {sessionCount: count, doneCount} = getWeekTotals(sessions);
  if (count === 0) {
    return t('week.empty');
  }
  return range.from > today
    ? t('week.ahead', {count})
    : t('week.progress', {count, doneCount});
}

function getPreviousWeekName({range}: ScheduledWeek, today: LocalDate): string {
  if (includesDate(range, today)) {
    return t('block.lastWeek');
  }
  return includesDate(range, addDays(today, 7))
    ? t('block.thisWeek')
    : t('block.weekBefore');
}

/** Why the week has its volume, and what a full week holds if this one differs. */
export function explainVolume(
  plan: TrainingPlan,
  week: ScheduledWeek,
  today: LocalDate,
  format: Formatter,
): string {
  const {reason, ...figures} = week.change;
  const sentences: string[] = [
    reason === 'firstWeek' && plan.isStarter
      ? t('volume.starter')
      : t(`volume.${reason}`, {
          ...figures,
          week: getPreviousWeekName(week, today),
        }),
  ];
  const hasNewDays = plan.trainingDays.some(
    ({from}) => from === week.range.from,
  );
  if (week.index > 0 && hasNewDays) {
    sentences.push(t('volume.newDays'));
  }
  if (getWeekTotals(week.sessions).plannedMin !== week.volumeMin) {
    const volume = format.amount('minutes', week.volumeMin);
    sentences.unshift(t('volume.fullWeek', {volume}));
  }
  return sentences.join(' ');
}

/** Why a proposed plan has its size. */
export function explainProposal(
  {fit, days, volumeMin}: PlanProposal,
  format: Formatter,
): string {
  if (fit.isStarter) {
    return t('setup.why.starter', {
      count: fit.activeWeekCount,
      sport: getSportNoun(fit.sport),
      neededCount: MIN_ACTIVE_WEEKS,
    });
  }
  const usual = t('setup.why.usual', {
    usual: format.amount('minutes', fit.usualMin),
    weekCount: fit.weeks.filter(({exclusion}) => !exclusion).length,
  });
  if (volumeMin > fit.usualMin) {
    return `${usual} ${t('setup.why.minimum', {minutes: MIN_MINUTES_PER_SESSION})}`;
  }
  if (volumeMin === fit.usualMin) {
    return `${usual} ${t('setup.why.same')}`;
  }
  const hasFewerDays = days.weekdays.length < fit.days.weekdays.length;
  return `${usual} ${t(hasFewerDays ? 'setup.why.fewerDays' : 'setup.why.maximum')}`;
}

/** Where the targets come from, or `undefined` while that is unknown. */
export function explainTargets(
  {referencePaceS, maxHeartRate}: TrainingProfile,
  {targetType}: PlanProposal,
  format: Formatter,
): string | undefined {
  if (targetType === 'pace') {
    return t('setup.basis.pace', {
      pace: figureText(format.pace(referencePaceS)),
    });
  }
  return (
    maxHeartRate &&
    t(`setup.basis.${maxHeartRate.isEstimated ? 'estimated' : 'entered'}`, {
      rate: format.amount('heartRate', maxHeartRate.bpm),
    })
  );
}
