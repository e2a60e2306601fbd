import {useNavigation} from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {SPORT_ICONS} from '../../../components/sportIcons';
import {useFormat, useToday} from '../../../contexts/CoreContext';
import {useTrainingPlan} from '../../../hooks/plan';
import {getSessionTitle} from '../../../lib/plan/sessionText';
import type {ScheduledSession} from '../../../models/planSchedule';

function usePlanSessions(): ScheduledSession[] {
  const overview = useTrainingPlan().data;
  return overview?.status === 'active'
    ? overview.weeks.flatMap(({sessions}) => sessions)
    : [];
}

interface SessionLinkProps {
  session: ScheduledSession;
  subtitle: string;
}

export function SessionLink({
  session,
  subtitle,
}: SessionLinkProps): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const isDone = session.state === 'done';
  return (
    <Row
      icon={isDone ? CalendarCheck : SPORT_ICONS[session.sport]}
      color={isDone ? 'good' : 'workout'}
      title={getSessionTitle(session, format)}
      subtitle={subtitle}
      onPress={() => navigation.navigate('Plan', {date: session.date})}
    />
  );
}

/** Links a workout to the session that it completed. Nothing if there is none. */
export function MatchedSessionCard({
  workoutId,
}: {
  workoutId: string;
}): ReactElement | null {
  const {t} = useTranslation('plan');
  const session = usePlanSessions().find(
    ({matchedWorkout}) => matchedWorkout?.id === workoutId,
  );
  return session ? (
    <Card padding="rows">
      <SessionLink session={session} subtitle={t('link.completed')} />
    </Card>
  ) : null;
}

/** Leads to the training plan, naming its next session if there is one. */
export function TrainingPlanCard(): ReactElement {
  const {t} = useTranslation('plan');
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const next = usePlanSessions().find(({state}) => state === 'planned');
  const subtitle = next
    ? t('link.next', {
        day: format.day(next.date, today),
        session: getSessionTitle(next, format),
      })
    : t('link.invitation');
  return (
    <Card padding="rows">
      <Row
        icon={CalendarCheck}
        color="workout"
        title={t('link.title')}
        subtitle={subtitle}
        onPress={() => navigation.navigate('Plan')}
      />
    </Card>
  );
}
