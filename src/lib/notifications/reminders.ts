import {textOf} from '../../i18n';
import type {NotificationCandidate} from '../../models/notification';
import type {ScheduledSession} from '../../models/planSchedule';
import type {LocalDate} from '../../models/time';
import type {Formatter} from '../format/formatter';
import {createLink} from '../links/links';
import {explainReadiness} from '../plan/readinessText';
import {describeTarget, getSessionTitle} from '../plan/sessionText';
import type {Readiness} from '../readiness/readiness';

const t = textOf('notifications');
const tPlan = textOf('plan');

const TRAINING_MINUTE = 8 * 60;
const CHECK_IN_MINUTE = 10 * 60;

export function createCheckInReminder(date: LocalDate): NotificationCandidate {
  return {
    id: `checkIn/${date}`,
    kind: 'checkIn',
    date,
    minute: CHECK_IN_MINUTE,
    title: t('checkIn.title'),
    body: t('checkIn.body'),
    link: createLink('focus'),
  };
}

/** A session `isProvisional` while its week can still be adapted, so its reminder has no figures. */
export function createTrainingReminder(
  session: ScheduledSession,
  isProvisional: boolean,
  format: Formatter,
): NotificationCandidate {
  const {date} = session;
  return {
    id: `training/${date}`,
    kind: 'training',
    date,
    minute: TRAINING_MINUTE,
    title: t('training.title'),
    body: isProvisional
      ? t('training.provisional')
      : t('training.session', {
          title: getSessionTitle(session, format),
          target: describeTarget(session, format),
        }),
    link: `${createLink('plan')}?date=${date}`,
  };
}

export function createReadinessNotification(
  readiness: Readiness,
  today: LocalDate,
  format: Formatter,
): NotificationCandidate | undefined {
  if (readiness.level === 'learning') {
    return undefined;
  }
  return {
    id: `readiness/${today}`,
    kind: 'readiness',
    date: today,
    title: t('readiness.title', {
      score: readiness.score,
      level: tPlan(`readiness.level.${readiness.level}`),
    }),
    body: explainReadiness(readiness, format),
    link: createLink('today'),
  };
}
