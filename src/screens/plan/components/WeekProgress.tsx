import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon, IconDisc} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useFormat, useToday} from '../../../contexts/CoreContext';
import {dayOfMonth, weekdayOf} from '../../../lib/calendar/dates';
import {datesIn} from '../../../lib/calendar/ranges';
import type {
  ScheduledSession,
  ScheduledWeek,
} from '../../../models/planSchedule';
import type {LocalDate} from '../../../models/time';
import {STATE_STYLES} from './sessionStyles';

const DISC_SIZE = 32;
const DISC_CLASSES = 'h-8 w-8 items-center justify-center rounded-full';

interface DayProps {
  date: LocalDate;
  state?: ScheduledSession['state'];
}

function DayDisc({date, state}: DayProps): ReactElement {
  if (state === 'done') {
    return (
      <View className={`${DISC_CLASSES} bg-good`}>
        <Icon icon={STATE_STYLES.done.icon} color="card" size={18} />
      </View>
    );
  }
  if (state && state !== 'planned') {
    return <IconDisc {...STATE_STYLES[state]} size={DISC_SIZE} />;
  }
  return (
    <View
      className={`${DISC_CLASSES} border-2 ${state ? 'border-accent' : 'border-accent/0'}`}>
      <Text
        variant={state ? 'smallLabel' : 'small'}
        maxFontSizeMultiplier={1.3}>
        {dayOfMonth(date)}
      </Text>
    </View>
  );
}

/** The week at a glance. Hidden from screen readers, as the session list says the same. */
export function WeekProgress({week}: {week: ScheduledWeek}): ReactElement {
  const format = useFormat();
  const today = useToday();
  return (
    <View aria-hidden className="-mx-2 mb-1 flex-row">
      {datesIn(week.range).map(date => (
        <View
          key={date}
          className={`flex-1 items-center gap-1 rounded-lg py-1.5 ${date === today ? 'bg-tint' : 'bg-tint/0'}`}>
          <Text
            variant="caption"
            color={date === today ? 'accent' : 'muted'}
            maxFontSizeMultiplier={1.4}>
            {format.weekday(weekdayOf(date), 'letter')}
          </Text>
          <DayDisc
            date={date}
            state={week.sessions.find(session => session.date === date)?.state}
          />
        </View>
      ))}
    </View>
  );
}
