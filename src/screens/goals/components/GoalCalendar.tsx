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

interface DayProps {
  card: GoalCard;
  date: LocalDate;
}

function DayMark({
  card,
  date,
  status,
}: DayProps & {status?: PeriodStatus}): ReactElement | null {
  const {colors} = useLook();
  if (status === 'met') {
    return <Icon icon={Check} color={card.color} size={14} />;
  }
  if (status === 'paused') {
    return <Icon icon={Pause} color="accent" size={12} />;
  }
  const {timeInBed, days} = card.series;
  return card.goal.period !== 'day' && (timeInBed ?? days).has(date) ? (
    <View
      className="mt-1 h-1.5 w-1.5 rounded-full"
      style={{backgroundColor: colors[card.color]}}
    />
  ) : null;
}

/** The days of one week or month join into a band, which carries one mark at its end. */
function DayCell({card, date}: DayProps): ReactElement {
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
        className={date === today ? 'underline' : ''}
        maxFontSizeMultiplier={1.5}>
        {dayOfMonth(date)}
      </Text>
      <DayMark card={card} date={date} status={hasMark ? status : undefined} />
    </View>
  );
}

export function GoalCalendar({card}: {card: GoalCard}): ReactElement {
  const today = useToday();
  const {t} = useTranslation('goals');
  const [month, setMonth] = useState(today);
  const renderDay = (date: LocalDate): ReactElement => (
    <DayCell card={card} date={date} />
  );
  return (
    <Card>
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        first={getStartDate(card.goal)}
        last={today}
        drawDay={renderDay}
      />
      {card.goal.period !== 'day' && (
        <Text variant="caption">{t('detail.dotLegend')}</Text>
      )}
    </Card>
  );
}
