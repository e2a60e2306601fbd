import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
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

/** On a narrower window, a badge with an icon does not fit beside a session's title. */
const MIN_BADGE_ICON_WIDTH = 350;

interface SessionProps {
  session: ScheduledSession;
}

export function StateBadge({session}: SessionProps): ReactElement {
  const {t} = useTranslation('plan');
  const isToday = session.date === useToday();
  const hasIcon = useWindowDimensions().width >= MIN_BADGE_ICON_WIDTH;
  const {state} = session;
  if (state === 'planned') {
    return <Badge label={t(isToday ? 'state.today' : 'state.planned')} />;
  }
  const {icon, color} = STATE_STYLES[state];
  return (
    <Badge
      label={t(`state.${state}`)}
      color={color}
      icon={hasIcon ? icon : undefined}
    />
  );
}

interface SummaryProps extends SessionProps {
  details: readonly string[];
  /** Wraps below the details where the title needs the width. */
  badge?: ReactNode;
  hasChevron?: boolean;
}

export function SessionSummary({
  session,
  details,
  badge,
  hasChevron,
}: SummaryProps): ReactElement {
  const format = useFormat();
  return (
    <View className="min-h-14 flex-row items-center gap-2 py-1.5">
      <Text variant="small" maxFontSizeMultiplier={1.4} className="min-w-[12%]">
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
        {badge}
      </View>
      {hasChevron && <Icon icon={ChevronRight} color="muted" size={18} />}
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
        badge={!isUpcoming && <StateBadge session={session} />}
        hasChevron={isUpcoming}
      />
    </Touchable>
  );
}
