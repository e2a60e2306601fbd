import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Calendar, type DateData} from 'react-native-calendars';
import {useFormat} from '../contexts/CoreContext';
import {addMonths, startOfMonth, weekdaysFrom} from '../lib/calendar/dates';
import type {LocalDate} from '../models/time';
import {IconButton} from './IconButton';
import {Text} from './Text';

type DrawDay = (date: LocalDate) => ReactNode;

// The library keeps its days from drawing again, so they take their drawing from a context.
const DrawDayContext = createContext<DrawDay>(() => null);
const styles = StyleSheet.create({grid: {paddingLeft: 0, paddingRight: 0}});
const THEME = {
  calendarBackground: 'transparent',
  'stylesheet.calendar.main': {week: {flexDirection: 'row'}},
};

function Day({date}: {date?: DateData}): ReactNode {
  const drawDay = useContext(DrawDayContext);
  return date && drawDay(date.dateString);
}

const NoHeader = (): null => null;

interface Props {
  /** Any day of the month shown. */
  month: LocalDate;
  onMonthChange(month: LocalDate): void;
  first?: LocalDate;
  last?: LocalDate;
  /** Fills the first and last week with days of the neighbouring months. */
  showsAdjacentDays?: boolean;
  drawDay: DrawDay;
}

export function MonthCalendar({
  month,
  onMonthChange,
  first,
  last,
  showsAdjacentDays = false,
  drawDay,
}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {weekStart} = format.calendar;
  const shown = startOfMonth(month);
  return (
    <View>
      <View className="-mr-3 -mt-2 flex-row items-center">
        <Text
          variant="cardTitle"
          role="heading"
          aria-level={2}
          className="flex-1">
          {format.date(shown, 'month')}
        </Text>
        <IconButton
          icon={ChevronLeft}
          ground="none"
          label={t('date.previousMonth')}
          disabled={first !== undefined && shown <= first}
          onPress={() => onMonthChange(addMonths(shown, -1))}
        />
        <IconButton
          icon={ChevronRight}
          ground="none"
          label={t('date.nextMonth')}
          disabled={last !== undefined && shown >= startOfMonth(last)}
          onPress={() => onMonthChange(addMonths(shown, 1))}
        />
      </View>
      <View aria-hidden className="flex-row pb-1">
        {weekdaysFrom(weekStart).map(weekday => (
          <Text key={weekday} variant="small" className="flex-1 text-center">
            {format.weekday(weekday, 'letter')}
          </Text>
        ))}
      </View>
      <DrawDayContext value={drawDay}>
        <Calendar
          key={shown}
          current={shown}
          firstDay={weekStart}
          hideExtraDays={!showsAdjacentDays}
          customHeader={NoHeader}
          dayComponent={Day}
          theme={THEME}
          style={styles.grid}
        />
      </DrawDayContext>
    </View>
  );
}
