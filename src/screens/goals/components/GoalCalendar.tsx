import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {MonthCalendar} from '../../../components/MonthCalendar';
import {Text} from '../../../components/Text';
import {useFormat, useToday} from '../../../contexts/CoreContext';
import {useLook} from '../../../contexts/ThemeContext';
import {
  dayOfMonth,
  endOfMonth,
  startOfMonth,
} from '../../../lib/calendar/dates';
import {findPeriod, type GoalCard} from '../../../lib/goals/goalCard';
import type {PeriodStatus} from '../../../lib/goals/periods';
import {getStartDate} from '../../../lib/goals/targets';
import type {LocalDate} from '../../../models/time';

const MET_ALPHA = '33';
const OPEN_ALPHA = '12';

/** The days of one week or month join into a band, which carries one mark at its end. */
function DayCell({
  card,
  date,
}: {
  card: GoalCard;
  date: LocalDate;
}): ReactElement {
  const {t} = useTranslation('goals');
  const {colors} = useLook();
  const format = useFormat();
  const today = useToday();
  const period = findPeriod(card, date);
  const status = period?.status ?? 'inactive';
  const week = format.calendar.periodOf(date, 'week');
  const startsBand = [
    period?.range.from,
    week.from,
    startOfMonth(date),
  ].includes(date);
  const hasMark = [period?.range.to, endOfMonth(date)].includes(date);
  const endsBand = hasMark || date === week.to;
  const backgrounds: Partial<Record<PeriodStatus, string>> = {
    met: colors[card.color] + MET_ALPHA,
    open: colors[card.color] + OPEN_ALPHA,
    missed: colors.inset,
    paused: colors.tint,
  };
  return (
    <View
      accessible
      role="img"
      aria-label={`${format.date(date, 'spoken')}: ${t(`status.${status}`)}`}
      className={`my-0.5 min-h-10 items-center self-stretch pt-1 ${startsBand ? 'ml-0.5 rounded-l-lg' : ''} ${endsBand ? 'mr-0.5 rounded-r-lg' : ''}`}
      style={{backgroundColor: backgrounds[status]}}>
      <Text
        variant={date === today ? 'smallLabel' : 'small'}
        color={backgrounds[status] || date === today ? 'ink' : 'muted'}
        maxFontSizeMultiplier={1.5}>
        {dayOfMonth(date)}
      </Text>
      {hasMark && status === 'met' && (
        <Icon icon={Check} color={card.color} size={14} />
      )}
      {hasMark && status === 'paused' && (
        <Icon icon={Pause} color="accent" size={12} />
      )}
      {date === today && status === 'open' && (
        <View className="mt-1 h-1.5 w-1.5 rounded-full bg-accent" />
      )}
    </View>
  );
}

export function GoalCalendar({card}: {card: GoalCard}): ReactElement {
  const today = useToday();
  const [month, setMonth] = useState(today);
  return (
    <Card>
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        first={getStartDate(card.goal)}
        last={today}
        drawDay={date => <DayCell card={card} date={date} />}
      />
    </Card>
  );
}
