import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {MonthCalendar} from '../../../components/MonthCalendar';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useFormat, useToday} from '../../../contexts/CoreContext';
import type {CycleOverview} from '../../../data/cycle/cycle';
import {useMonthEntries} from '../../../hooks/cycle';
import {dayOfMonth, startOfMonth} from '../../../lib/calendar/dates';
import {datesIn} from '../../../lib/calendar/ranges';
import {
  DAY_MARKS,
  getDayMark,
  getMonthPageRange,
  type DayMark,
} from '../../../lib/cycle/calendarMarks';
import type {LocalDate} from '../../../models/time';

const MARK_CLASSES: Record<DayMark, string> = {
  period: 'bg-cycle',
  bleeding: 'border-2 border-cycle bg-cycle/20',
  spotting: 'bg-cycle/20',
  fertile: 'border border-accent/40 bg-tint',
  predicted: 'border-[1.5px] border-dashed border-cycle',
};

interface DayCellProps {
  date: LocalDate;
  today: LocalDate;
  isInMonth: boolean;
  mark?: DayMark;
  hasEntries: boolean;
  label: string;
  onPress(): void;
}

function DayCell({
  date,
  today,
  isInMonth,
  mark,
  hasEntries,
  label,
  onPress,
}: DayCellProps): ReactElement {
  const isToday = date === today;
  const isFilled = mark === 'period';
  const textColor = isInMonth || mark ? 'ink' : 'muted';
  const cellClasses = 'h-11 w-full items-center justify-center';
  const content = (
    <View
      className={`rounded-full border-2 p-px ${isToday ? 'border-accent' : 'border-accent/0'}`}>
      <View
        className={`h-[34px] w-[34px] items-center justify-center rounded-full ${mark ? MARK_CLASSES[mark] : 'bg-card'}`}>
        <Text
          variant={isToday || isFilled ? 'label' : 'body'}
          color={isFilled ? 'card' : textColor}
          maxFontSizeMultiplier={1.3}>
          {dayOfMonth(date)}
        </Text>
      </View>
      {hasEntries && (
        <View
          className={`absolute bottom-1 h-1 w-1 self-center rounded-full ${isFilled ? 'bg-card' : 'bg-muted'}`}
        />
      )}
    </View>
  );
  return date > today ? (
    <View accessible role="img" aria-label={label} className={cellClasses}>
      {content}
    </View>
  ) : (
    <Touchable aria-label={label} className={cellClasses} onPress={onPress}>
      {content}
    </Touchable>
  );
}

function LegendKey({
  label,
  className,
}: {
  label: string;
  className: string;
}): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={`rounded-full ${className}`} />
      <Text variant="caption">{label}</Text>
    </View>
  );
}

export function CycleCalendar({cycle}: {cycle: CycleOverview}): ReactElement {
  const {t} = useTranslation(['cycle', 'common']);
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const [month, setMonth] = useState(startOfMonth(today));
  const entries = useMonthEntries(month).data;
  const marks = new Map(
    datesIn(getMonthPageRange(month, format.calendar)).map(date => [
      date,
      getDayMark(cycle, entries, date),
    ]),
  );
  const visibleMarks = new Set(marks.values());
  const legendMarks = DAY_MARKS.filter(mark => visibleMarks.has(mark));
  const hasAnyEntries =
    entries !== undefined && entries.otherEntryDates.size > 0;

  function renderDay(date: LocalDate): ReactElement {
    const mark = marks.get(date);
    const hasEntries = entries?.otherEntryDates.has(date) ?? false;
    const labelParts = [
      format.date(date, 'spoken'),
      date === today && t('common:date.today'),
      mark && t(`calendar.${mark}`),
      hasEntries && t('calendar.entries'),
    ];
    return (
      <DayCell
        date={date}
        today={today}
        isInMonth={startOfMonth(date) === month}
        mark={mark}
        hasEntries={hasEntries}
        label={labelParts.filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('CycleDay', {date})}
      />
    );
  }

  return (
    <Card>
      <MonthCalendar
        showsAdjacentDays
        month={month}
        onMonthChange={setMonth}
        drawDay={renderDay}
      />
      <View className="flex-row flex-wrap gap-x-4 gap-y-1.5">
        {legendMarks.map(mark => (
          <LegendKey
            key={mark}
            label={t(`calendar.${mark}`)}
            className={`h-3.5 w-3.5 ${MARK_CLASSES[mark]}`}
          />
        ))}
        {hasAnyEntries && (
          <LegendKey
            label={t('calendar.entries')}
            className="mx-1 h-1.5 w-1.5 bg-muted"
          />
        )}
        {legendMarks.length === 0 && !hasAnyEntries && (
          <Text variant="caption">{t('calendar.empty')}</Text>
        )}
      </View>
      {visibleMarks.has('fertile') && (
        <Text variant="caption">{t('prediction.fertileNote')}</Text>
      )}
    </Card>
  );
}
