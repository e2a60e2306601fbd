import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../../components/Chip';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useFormat, useToday} from '../../../contexts/CoreContext';
import {weekdayOf} from '../../../lib/calendar/dates';
import {
  describeSession,
  getSessionTitle,
  listSessionChanges,
} from '../../../lib/plan/sessionText';
import type {ScheduledSession} from '../../../models/planSchedule';
import {STATE_STYLES} from './sessionStyles';

interface SessionProps {
  session: ScheduledSession;
}

export function StateBadge({session}: SessionProps): ReactElement {
  const {t} = useTranslation('plan');
  const isToday = session.date === useToday();
  const {state} = session;
  return state === 'planned' ? (
    <Badge label={t(isToday ? 'state.today' : 'state.planned')} />
  ) : (
    <Badge label={t(`state.${state}`)} {...STATE_STYLES[state]} />
  );
}

interface SummaryProps extends SessionProps {
  details: readonly string[];
  trailing?: ReactNode;
}

/** A weekday, a title and its details. `trailing` wraps below them where the title needs the width. */
export function SessionSummary({
  session,
  details,
  trailing,
}: SummaryProps): ReactElement {
  const format = useFormat();
  return (
    <View className="min-h-14 flex-row items-center gap-2 py-1.5">
      <Text variant="small" className="min-w-[12%]">
        {format.weekday(weekdayOf(session.date))}
      </Text>
      <View className="flex-1 flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
        <View className="max-w-full grow">
          <Text variant="cardTitle">{getSessionTitle(session, format)}</Text>
          {details.map(detail => (
            <View key={detail} className="flex-row">
              <Text variant="small" className="w-0 grow">
                {detail}
              </Text>
            </View>
          ))}
        </View>
        {trailing}
      </View>
    </View>
  );
}

export function SessionRow({
  session,
  onPress,
}: SessionProps & {onPress(): void}): ReactElement {
  const format = useFormat();
  const today = useToday();
  const changes = listSessionChanges(session, format).join(' · ');
  const isUpcoming = session.state === 'planned' && session.date > today;
  return (
    <Touchable onPress={onPress}>
      <SessionSummary
        session={session}
        details={[describeSession(session, format), changes].filter(Boolean)}
        trailing={
          isUpcoming ? (
            <Icon icon={ChevronRight} color="muted" size={18} />
          ) : (
            <StateBadge session={session} />
          )
        }
      />
    </Touchable>
  );
}
